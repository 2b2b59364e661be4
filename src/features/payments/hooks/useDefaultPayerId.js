import { getDefaultPayerId } from '../../../domain/payments/payers';
import { usePlan } from '../../../hooks/usePlan';
import { selectMembers, selectUserId } from '../../../store/selectors/members';

export function useDefaultPayerId(commitment) {
  const members = usePlan(selectMembers);
  const userId = usePlan(selectUserId);
  return getDefaultPayerId(commitment, { memberIds: members.map((member) => member.id), userId });
}
