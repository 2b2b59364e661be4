import { getDefaultPayerId } from '../domain/payments/payers';
import { selectMembers, selectUserId } from '../store/selectors/members';
import { usePlan } from './usePlan';

/** Returns `getPayerId(commitment)`: who a payment is recorded for, unless the user says otherwise. */
export function useDefaultPayerId() {
  const memberIds = usePlan(selectMembers).map((member) => member.id);
  const userId = usePlan(selectUserId);
  return (commitment) => getDefaultPayerId(commitment, { memberIds, userId });
}
