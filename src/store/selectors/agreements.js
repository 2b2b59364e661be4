// src/domain/agreements/agreementStatus.js documents the shapes of an agreement and of a debt's summary.

import { createSelector } from 'reselect';

import { resolveAgreements, summarizeDebtAgreements } from '../../domain/agreements/agreementStatus';
import { selectAllDebts } from './debts';
import { selectUserId } from './members';

/** Every proposal ever made, oldest first, with its `status` and `response`. */
export const selectAgreements = createSelector(
  [
    (state) => state.records.agreements,
    (state) => state.records.agreementResponses,
    (state) => state.household?.memberIds,
    (state) => state.today,
  ],
  (agreements, responses, memberIds = [], today) =>
    resolveAgreements(agreements, responses, { memberIds, today }),
);

const selectAllSummaries = createSelector(
  [selectAllDebts, selectAgreements, selectUserId],
  summarizeDebtAgreements,
);

/** The summaries of the debts that are neither deleted nor paid off. */
export const selectAgreementSummaries = createSelector([selectAllSummaries], (summaries) =>
  summaries.filter(({ debt }) => !debt.archived && !debt.isPaidOff),
);

export function selectAgreementSummary(state, debtId) {
  return selectAllSummaries(state).find((summary) => summary.id === debtId) ?? null;
}

/** The summaries of agreements past review (`isStale`) and of new debts without one (`isNewDebt`). */
export const selectStaleAgreements = createSelector([selectAgreementSummaries], (summaries) =>
  summaries.filter((summary) => summary.isStale || summary.isNewDebt),
);

/** The summaries whose `proposal` the user has yet to accept or decline. */
export const selectAgreementsAwaitingUser = createSelector([selectAgreementSummaries], (summaries) =>
  summaries.filter((summary) => summary.isAwaitingUser),
);
