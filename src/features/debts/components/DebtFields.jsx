import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/feedback/Banner';
import AmountField from '../../../components/form/AmountField';
import DueDayField from '../../../components/form/DueDayField';
import FieldRow from '../../../components/form/FieldRow';
import MemberField from '../../../components/form/MemberField';
import PercentField from '../../../components/form/PercentField';
import SegmentedField from '../../../components/form/SegmentedField';
import TextField from '../../../components/form/TextField';

/** The fields that every debt has. `form` comes from `useDebtForm`. */
export default function DebtFields({ form, isNew }) {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const { dirtyFields, touchedFields } = useFormState({ control });
  const typeOptions = [
    { value: 'card', label: t('debts.types.card') },
    { value: 'loan', label: t('debts.types.loan') },
    { value: 'other', label: t('debts.types.other') },
  ];

  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('debts.editor.name')}
        placeholder={t('debts.editor.namePlaceholder')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('balance')}
      />
      <SegmentedField control={control} name="type" label={t('debts.editor.type')} options={typeOptions} />
      <FieldRow widthRatio={1.5}>
        <AmountField
          control={control}
          name="balance"
          label={t('debts.editor.balance')}
          deps={touchedFields.minimum ? ['minimum'] : undefined}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('aprMilliPercent')}
        />
        <PercentField
          control={control}
          name="aprMilliPercent"
          label={t('debts.editor.apr')}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('minimum')}
        />
      </FieldRow>
      {!isNew && dirtyFields.balance && <Banner message={t('debts.editor.lenderBalanceNotice')} />}
      <AmountField control={control} name="minimum" label={t('debts.editor.minimum')} />
      <DueDayField control={control} name="dueDay" label={t('debts.editor.dueDay')} />
      <MemberField
        control={control}
        name="borrowerId"
        label={t('debts.editor.owner')}
        sharedLabel={t('common.members.joint')}
      />
    </>
  );
}
