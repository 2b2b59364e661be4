import { createSelector, createStructuredSelector } from 'reselect';

import { listUnbalancedPaychecks, summarizePaycheck } from '../../domain/ledger/paycheckSummary';
import { selectIsPro } from './entitlement';
import { selectLedger, selectPlanIndex } from './ledger';
import { selectMembers, selectUserId } from './members';

const selectPaycheckIdArgument = (state, paycheckId) => paycheckId;

/** Paycheck records, drafts included, newest first. Each visible row selects its own summary. */
export const selectPaychecks = createSelector([selectPlanIndex], (planIndex) =>
  [...planIndex.paychecks].reverse(),
);

/** The records of unfinished plans, oldest first. */
export const selectDraftPaychecks = (state) => selectPlanIndex(state).drafts;

/** `(state, paycheckId)`: the result of `summarizePaycheck`, or `null`. */
export const selectPaycheckSummary = createSelector(
  [selectLedger, selectPaycheckIdArgument],
  summarizePaycheck,
);

/** The record of the latest planned paycheck, or `null` before the first. */
export const selectLatestPaycheck = (state) => selectPlanIndex(state).plannedPaychecks.at(-1) ?? null;

/** Summaries of the saved plans that have money left to assign. */
export const selectUnbalancedPaychecks = createSelector([selectLedger], listUnbalancedPaychecks);

/** The `context` of `getPaycheckDefaults` and `preparePlan`. */
export const selectPlannerContext = createStructuredSelector({
  ledger: selectLedger,
  members: selectMembers,
  userId: selectUserId,
  isRecurringEnabled: selectIsPro,
});

/** The latest `rescueOverrides` record, for "Use our last order", or `null`. */
export const selectLastRescueOverride = (state) => state.records.rescueOverrides.at(-1) ?? null;

const selectOverridesByPaycheckId = createSelector(
  [(state) => state.records.rescueOverrides],
  (overrides) => new Map(overrides.map((override) => [override.paycheckId, override])),
);

/** The latest `rescueOverrides` record of one paycheck, or `null`. Its author is `createdBy`. */
export function selectPaycheckOverride(state, paycheckId) {
  return selectOverridesByPaycheckId(state).get(paycheckId) ?? null;
}
