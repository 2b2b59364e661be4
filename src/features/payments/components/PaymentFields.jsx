import { useTranslation } from 'react-i18next';

import DateField from '../../../components/form/DateField';
import MemberField from '../../../components/form/MemberField';
import TextField from '../../../components/form/TextField';
import { PAID_BY_BOTH } from '../../../domain/payments/paymentIndex';
import { usePlan } from '../../../hooks/usePlan';
import { selectPartner } from '../../../store/selectors/members';

/** The form's `date`, `paidBy` and `note`. `paidBy` is asked only if `hasPayer` and there are two members. */
export default function PaymentFields({ control, dateLabel, hasPayer = true }) {
  const { t } = useTranslation();
  const today = usePlan((state) => state.today);
  const partner = usePlan(selectPartner);

  return (
    <>
      <DateField control={control} name="date" label={dateLabel} max={today} />
      {hasPayer && partner && (
        <MemberField
          control={control}
          name="paidBy"
          label={t('payments.fields.paidBy')}
          sharedLabel={t('payments.fields.both')}
          sharedValue={PAID_BY_BOTH}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('payments.fields.note')}
        placeholder={
          partner?.displayName
            ? t('payments.fields.notePlaceholder', { name: partner.displayName })
            : t('payments.fields.noteSoloPlaceholder')
        }
      />
    </>
  );
}
