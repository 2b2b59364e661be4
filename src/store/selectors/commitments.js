// src/domain/ledger/commitments.js documents the shapes of commitments and obligations.

import { createSelector } from 'reselect';

import { sumBy } from '../../domain/arrays';
import { addDays } from '../../domain/dates';
import { findCommitment } from '../../domain/ledger/commitments';
import { listOpenCommitments } from '../../domain/ledger/ledger';
import {
  findNextDebtDue,
  listObligations,
  listPayableObligations,
  listUnfundedObligations,
} from '../../domain/ledger/obligations';
import { listUpcomingEvents } from '../../domain/ledger/upcoming';
import { selectLedger } from './ledger';
import { selectMembers } from './members';
import { selectNextPayday } from './paydays';

// Two months, so that an item whose next obligation was paid early still shows the one after it.
export const OBLIGATION_HORIZON_DAYS = 62;

const selectToday = (state) => state.today;
const selectTargetIdArgument = (state, targetId) => targetId;

export const selectObligations = createSelector([selectLedger], (ledger) =>
  listObligations(ledger, ledger.today, addDays(ledger.today, OBLIGATION_HORIZON_DAYS)),
);

/** Assigned but unconfirmed money: obligations by due date, then other lines, then set-asides. */
export const selectOpenCommitments = createSelector([selectLedger], listOpenCommitments);

/** The open commitments that are not only set aside. */
export const selectConfirmableCommitments = createSelector([selectOpenCommitments], (commitments) =>
  commitments.filter((commitment) => !commitment.isSetAside),
);

export const selectOpenTotal = (state) => sumBy(selectOpenCommitments(state), 'openAmount');

/** `(state, targetId)`: the open commitments that deleting that debt or bucket would release. */
export const selectTargetCommitments = createSelector(
  [selectOpenCommitments, selectTargetIdArgument],
  (commitments, targetId) => commitments.filter((commitment) => commitment.targetId === targetId),
);

/**
 * `(state, { assignmentId })`: the commitment of a line. `(state, { targetId, dueMonth })`: an obligation.
 * `(state, { targetId })`: an extra with no paycheck. `null` for an unknown id.
 */
export const selectCommitment = createSelector(
  [
    selectLedger,
    selectObligations,
    (state, query) => query.assignmentId,
    (state, query) => query.targetId,
    (state, query) => query.dueMonth,
  ],
  (ledger, obligations, assignmentId, targetId, dueMonth) =>
    // A listed obligation takes precedence, because near payoff its amount depends on the earlier ones.
    obligations.find((obligation) => obligation.targetId === targetId && obligation.dueMonth === dueMonth) ??
    findCommitment(ledger, { assignmentId, targetId, dueMonth }),
);

/** Every unpaid obligation past its due date, planned or not, oldest first. */
export const selectPastDueObligations = createSelector([selectObligations], (obligations) =>
  obligations.filter((obligation) => obligation.isPastDue),
);

/** Shortfalls, and obligations due before the next payday with an `unfundedAmount`. */
export const selectUnfundedObligations = createSelector(
  [selectObligations, selectNextPayday, selectToday],
  (obligations, nextPayday, today) => listUnfundedObligations(obligations, today, nextPayday?.date ?? null),
);

/** The next unpaid debt obligation within 7 days, or `null`. */
export const selectNextDebtDue = createSelector([selectObligations, selectToday], findNextDebtDue);

/** `(state, targetId)`: that debt's or bill's past-due obligations, then its next unpaid one. */
export const selectPayableObligations = createSelector(
  [selectObligations, selectTargetIdArgument],
  listPayableObligations,
);

/** The next unpaid obligation of `targetId` that is not past due, or `null`. */
export function selectNextObligation(state, targetId) {
  return selectPayableObligations(state, targetId).find((obligation) => !obligation.isPastDue) ?? null;
}

/** The next 35 days, as `listUpcomingEvents` returns them. */
export const selectUpcomingEvents = createSelector(
  [selectLedger, selectObligations, selectMembers],
  listUpcomingEvents,
);
