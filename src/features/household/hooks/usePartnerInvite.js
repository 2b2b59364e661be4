import { useEffect, useEffectEvent } from 'react';

import { buildInviteChanges } from '../../../domain/householdChanges';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePlan } from '../../../hooks/usePlan';
import { useSession } from '../../../hooks/useSession';
import { selectActiveInvite, selectInvite } from '../../../store/selectors/invite';

/**
 * Returns the plan's stored `invite`, and creates one on mount only if there is none, because a new code
 * revokes the one already sent. `creation` is the `useAsyncAction` that replaces it.
 */
export function usePartnerInvite() {
  const createInvite = useSession((state) => state.createInvite);
  const saveChanges = usePlan((state) => state.saveChanges);
  const storedInvite = usePlan(selectInvite);
  const activeInvite = usePlan(selectActiveInvite);

  const creation = useAsyncAction(async () => {
    const newInvite = await createInvite();
    await saveChanges(buildInviteChanges(newInvite));
  });

  const createMissingInvite = useEffectEvent(() => {
    if (!storedInvite) creation.run();
  });
  useEffect(() => {
    createMissingInvite();
  }, []);

  const invite = creation.isRunning ? null : storedInvite;
  return { invite, isExpired: invite !== null && activeInvite === null, creation };
}
