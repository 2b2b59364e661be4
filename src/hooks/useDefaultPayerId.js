import { getDefaultPayerId } from '../domain/payments/payers';
import { usePlan } from './usePlan';
import { selectMembers, selectUserId } from '../store/selectors/members';

/** Returns `getPayerId(commitment)`: who a payment is recorded for, unless the user says otherwise. */
export function useDefaultPayerId() {
  const memberIds = usePlan(selectMembers).map((member) => member.id);
  const userId = usePlan(selectUserId);
  return (commitment) => getDefaultPayerId(commitment, { memberIds, userId });
}
