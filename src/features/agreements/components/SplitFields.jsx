import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import AmountField from '../../../components/form/AmountField';
import FieldRow from '../../../components/form/FieldRow';
import PercentField from '../../../components/form/PercentField';
import SegmentedField from '../../../components/form/SegmentedField';
import { parseShare, TOTAL_SHARE } from '../../../domain/agreements/shares';
import { useFormat } from '../../../hooks/useFormat';
import { useMemberName } from '../../../hooks/useMemberName';
import { usePlan } from '../../../hooks/usePlan';
import { selectMembers } from '../../../store/selectors/members';
import { SPLIT_METHOD_KEYS } from '../agreementLabels';
import { getFirstShare } from '../proposalForm';
import ShareSplit from './ShareSplit';

/** The split method, the inputs that it needs, and a preview on the debt's `minimum`. */
export default function SplitFields({ form, minimum }) {
  const { t } = useTranslation();
  const format = useFormat();
  const getMemberName = useMemberName();
  const [firstName, secondName] = usePlan(selectMembers).map((member) => getMemberName(member.id));
  const { control } = form;
  const values = useWatch({ control });
  const firstShare = getFirstShare(values, format);
  const options = Object.entries(SPLIT_METHOD_KEYS).map(([value, key]) => ({ value, label: t(key) }));

  /** A valid share also sets the other field, so the two always total 100. */
  function changeShare(fieldName, otherFieldName, text) {
    form.setValue(fieldName, text, { shouldDirty: true, shouldValidate: text !== '' });
    const share = parseShare(text);
    if (share !== null) form.setValue(otherFieldName, String(TOTAL_SHARE - share), { shouldValidate: true });
  }

  return (
    <>
      <SegmentedField
        control={control}
        name="splitMethod"
        label={t('agreements.editor.split')}
        options={options}
      />
      {values.splitMethod === 'income' && (
        <>
          <AmountField
            control={control}
            name="firstIncome"
            label={t('agreements.editor.income', { name: firstName })}
          />
          <AmountField
            control={control}
            name="secondIncome"
            label={t('agreements.editor.income', { name: secondName })}
          />
        </>
      )}
      {values.splitMethod === 'custom' && (
        <FieldRow>
          <PercentField
            control={control}
            name="firstShare"
            label={t('agreements.editor.share', { name: firstName })}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(text) => changeShare('firstShare', 'secondShare', text)}
          />
          <PercentField
            control={control}
            name="secondShare"
            label={t('agreements.editor.share', { name: secondName })}
            inputMode="numeric"
            selectTextOnFocus
            onChangeText={(text) => changeShare('secondShare', 'firstShare', text)}
          />
        </FieldRow>
      )}
      {firstShare !== null && (
        <Card>
          <ShareSplit firstShare={firstShare} minimum={minimum} />
        </Card>
      )}
    </>
  );
}
