import { useTranslation } from 'react-i18next';

import { PAID_BY_BOTH } from '../domain/payments/paymentIndex';
import { useMemberName } from './useMemberName';

/** Returns `getPayerName(paidBy)`: a member's name, or "Both of you". */
export function usePayerName() {
  const { t } = useTranslation();
  const getMemberName = useMemberName();

  return function getPayerName(paidBy) {
    return paidBy === PAID_BY_BOTH ? t('common.members.both') : getMemberName(paidBy);
  };
}
