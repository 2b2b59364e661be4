import { useState } from 'react';

import {
  buildDraftChanges,
  buildSaveMeetingChanges,
  getNextHeldAt,
  MEETING_STEPS,
  mergeMeetingItems,
} from '../../../domain/meetings/meetings';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useChangeOptions } from '../../../hooks/useChangeOptions';
import { usePlan } from '../../../hooks/usePlan';
import { useServices } from '../../../hooks/useServices';
import { playSuccessHaptic } from '../../../services/haptics';
import { selectIsPro } from '../../../store/selectors/entitlement';
import {
  selectAgendaItems,
  selectLatestMeeting,
  selectMeetingDraft,
} from '../../../store/selectors/meetings';
import { selectUserId } from '../../../store/selectors/members';
import { selectCurrentNextMoves } from '../../../store/selectors/nextMoves';

/**
 * Runs a meeting from its draft, or from the first step. Each change of step saves the draft. The step on
 * screen is local, so a partner on another phone cannot move it. `savedMeeting` is `null` until either saves.
 */
export function useMeetingFlow() {
  const { clock } = useServices();
  const changeOptions = useChangeOptions();
  const saveChanges = usePlan((state) => state.saveChanges);
  const userId = usePlan(selectUserId);
  const isPro = usePlan(selectIsPro);
  const draft = usePlan(selectMeetingDraft);
  const latestMeeting = usePlan(selectLatestMeeting);
  const agendaItems = usePlan(selectAgendaItems);
  const nextMoves = usePlan(selectCurrentNextMoves);
  const [stepIndex, setStepIndex] = useState(draft?.stepIndex ?? 0);
  const [previousMeetingId] = useState(latestMeeting?.id ?? null);
  const [initialItems] = useState(agendaItems);
  const items = mergeMeetingItems([...(draft?.draftItems ?? []), ...initialItems], agendaItems);

  function changeStep(newStepIndex) {
    setStepIndex(newStepIndex);
    const values = { stepIndex: newStepIndex, items, previousMeetingId };
    return saveChanges(buildDraftChanges(draft, values, changeOptions));
  }

  async function saveMeeting() {
    const nextMoveIds = nextMoves.map(({ id }) => id);
    const heldAt = getNextHeldAt(latestMeeting, clock.now());
    const values = { items, nextMoveIds, heldAt, savedBy: userId, wasHeldOnPro: isPro };
    await saveChanges(buildSaveMeetingChanges(draft, values, changeOptions));
    playSuccessHaptic();
  }

  const transition = useAsyncAction((newStepIndex) =>
    newStepIndex < MEETING_STEPS.length ? changeStep(newStepIndex) : saveMeeting(),
  );

  return {
    stepIndex,
    items,
    nextMoves,
    savedMeeting: latestMeeting?.id === previousMeetingId ? null : latestMeeting,
    isSaving: transition.isRunning,
    error: transition.error,
    goBack: () => transition.run(stepIndex - 1),
    goForward: () => transition.run(stepIndex + 1),
  };
}
