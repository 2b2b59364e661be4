import { buildFieldChanges } from '../recordChanges';

/**
 * Returns `{ key, status }` for each first-run step. `status` is 'done', 'current' (the first step that the
 * user can finish alone) or 'later'. An active invite waits for the partner, so it does not block the rest.
 */
export function listChecklistSteps({ hasPartner, hasActiveInvite, hasDebts }) {
  const steps = [
    { key: 'partner', isDone: hasPartner, isWaiting: hasActiveInvite },
    { key: 'debts', isDone: hasDebts },
    // Planning a paycheck ends the first run, so the checklist never shows this step as done.
    { key: 'paycheck', isDone: false },
  ];
  const currentStep = steps.find((step) => !step.isDone && !step.isWaiting);

  function getStatus(step) {
    if (step.isDone) return 'done';
    return step === currentStep ? 'current' : 'later';
  }
  return steps.map((step) => ({ key: step.key, status: getStatus(step) }));
}

/** Sets `isChecklistSkipped` in the profile of `userId`. The partner's checklist is unaffected. */
export function buildSkipChecklistChanges(userId) {
  return buildFieldChanges('profiles', userId, { isChecklistSkipped: true });
}
