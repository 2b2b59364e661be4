import { useEffect } from 'react';

import { buildInviteChanges } from '../../../domain/householdChanges';
import { usePlan } from '../../../hooks/usePlan';
import { selectInvite } from '../../../store/selectors/invite';
import { selectPartner } from '../../../store/selectors/members';

/** Clears the stored invite once a partner has joined, so that its used code is not offered if they leave. */
export default function UsedInviteCleanup() {
  const isInviteUsed = usePlan((state) => selectInvite(state) !== null && selectPartner(state) !== null);
  const saveChanges = usePlan((state) => state.saveChanges);

  useEffect(() => {
    // After a failure, the partner's phone or the next launch clears it.
    if (isInviteUsed) saveChanges(buildInviteChanges(null)).catch(() => {});
  }, [isInviteUsed, saveChanges]);

  return null;
}
