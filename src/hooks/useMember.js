import { selectMembers } from '../store/selectors/members';
import { usePlan } from './usePlan';

const FORMER_MEMBER = { displayName: null, colorKey: 'formerPartner' };

/** Returns `{ displayName, colorKey }` for `memberId`. Someone who has left is nameless and grey. */
export function useMember(memberId) {
  const members = usePlan(selectMembers);
  return members.find(({ id }) => id === memberId) ?? FORMER_MEMBER;
}
