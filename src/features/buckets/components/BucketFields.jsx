import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import AmountField from '../../../components/form/AmountField';
import DueDayField from '../../../components/form/DueDayField';
import SwitchField from '../../../components/form/SwitchField';
import TextField from '../../../components/form/TextField';
import { spacing } from '../../../constants/theme';
import { canRecur, isSavingsKind } from '../../../domain/buckets/bucketKinds';
import { KIND_TEXT_KEYS } from '../kindTextKeys';
import IconField from './IconField';
import RecurringFields from './RecurringFields';

// The amount field that follows the name. A spending bucket has none.
const AMOUNT_FIELD_NAMES_BY_KIND = { bill: 'amount', savings: 'target', goal: 'target' };

/** The fields that apply to the chosen kind. `form` comes from `useBucketForm`. */
export default function BucketFields({ form }) {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const [kind, icon, essential] = useWatch({ control, name: ['kind', 'icon', 'essential'] });
  const amountFieldName = AMOUNT_FIELD_NAMES_BY_KIND[kind];

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('buckets.editor.name')}
        placeholder={t(KIND_TEXT_KEYS[kind].examples)}
        returnKeyType={amountFieldName ? 'next' : 'done'}
        onSubmitEditing={() => amountFieldName && setFocus(amountFieldName)}
      />
      {kind === 'bill' && (
        <>
          <AmountField control={control} name="amount" label={t('buckets.editor.amount')} />
          <DueDayField control={control} name="dueDay" label={t('buckets.editor.dueDay')} />
        </>
      )}
      {isSavingsKind(kind) && (
        <AmountField
          control={control}
          name="target"
          label={kind === 'goal' ? t('buckets.editor.target') : t('buckets.editor.optionalTarget')}
        />
      )}
      <IconField control={control} icon={icon} kind={kind} />
      {kind === 'bill' && (
        <Card style={styles.switchCard}>
          <SwitchField
            control={control}
            name="essential"
            label={t('buckets.editor.essential')}
            hint={t('buckets.editor.essentialHint')}
          />
        </Card>
      )}
      {canRecur({ kind, essential }) && <RecurringFields control={control} />}
    </>
  );
}

const styles = StyleSheet.create({
  switchCard: { paddingVertical: spacing.sm },
});
