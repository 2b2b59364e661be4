import { useTranslation } from 'react-i18next';

import { selectMembers, selectUserId } from '../store/selectors/members';
import { usePlan } from './usePlan';

/**
 * Returns `getMemberName(memberId)`: the member's name, "Joint" for `null`, "Former partner" for someone who
 * has left, and "Your partner" or "New member" while a profile has not synced. Each is in the third
 * person, because sentences interpolate it as they would a name.
 */
export function useMemberName() {
  const { t } = useTranslation();
  const members = usePlan(selectMembers);
  const userId = usePlan(selectUserId);

  return function getMemberName(memberId) {
    if (memberId === null) return t('common.members.joint');

    const member = members.find(({ id }) => id === memberId);
    if (!member) return t('common.members.formerPartner');
    if (member.displayName) return member.displayName;
    return memberId === userId ? t('common.members.unnamed') : t('common.members.partner');
  };
}
