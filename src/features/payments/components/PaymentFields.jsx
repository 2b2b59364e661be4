import { useTranslation } from 'react-i18next';

import DateField from '../../../components/form/DateField';
import MemberField from '../../../components/form/MemberField';
import TextField from '../../../components/form/TextField';
import { PAID_BY_BOTH } from '../../../domain/payments/paymentIndex';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { usePlan } from '../../../hooks/usePlan';
import { selectPartner } from '../../../store/selectors/members';

// A placeholder does not wrap, so a longer name would be cut off.
const MAX_PLACEHOLDER_NAME_LENGTH = 9;

/** The form's `date`, `paidBy` and `note`. `paidBy` is asked only with a `payerLabel` and two members. */
export default function PaymentFields({ control, dateLabel, payerLabel }) {
  const { t } = useTranslation();
  const today = usePlan((state) => state.today);
  const partner = usePlan(selectPartner);
  const isLargeText = useIsLargeText();
  const name = partner?.displayName;
  const canNamePartner = name && name.length <= MAX_PLACEHOLDER_NAME_LENGTH && !isLargeText;

  return (
    <>
      <DateField control={control} name="date" label={dateLabel} max={today} />
      {payerLabel && partner && (
        <MemberField
          control={control}
          name="paidBy"
          label={payerLabel}
          sharedLabel={t('payments.fields.both')}
          sharedValue={PAID_BY_BOTH}
        />
      )}
      <TextField
        control={control}
        name="note"
        label={t('payments.fields.note')}
        placeholder={
          canNamePartner
            ? t('payments.fields.notePlaceholder', { name })
            : t('payments.fields.noteSoloPlaceholder')
        }
      />
    </>
  );
}
