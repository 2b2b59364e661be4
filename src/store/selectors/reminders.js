// src/domain/reminders/reminders.js documents the shape of a reminder.

import { createSelector, createStructuredSelector } from 'reselect';

import { addDays } from '../../domain/dates';
import { listExpectedPaydays } from '../../domain/paydays';
import { isShownOnHome, listReminders } from '../../domain/reminders/reminders';
import { selectAgreementSummaries } from './agreements';
import { OBLIGATION_HORIZON_DAYS, selectNextDebtDue, selectObligations } from './commitments';
import { selectDebts } from './debts';
import { selectIsPro } from './entitlement';
import { selectPlanIndex } from './ledger';
import { selectMembers, selectUserId } from './members';
import { selectOpenNextMoves } from './nextMoves';
import { selectDuePaydays } from './paydays';

const selectToday = (state) => state.today;

const selectUnrecordedPaydays = createSelector(
  [selectDuePaydays, selectMembers, (state) => selectPlanIndex(state).plannedPaychecks, selectToday],
  (duePaydays, members, paychecks, today) => [
    ...duePaydays,
    ...listExpectedPaydays(members, paychecks, addDays(today, 1), addDays(today, OBLIGATION_HORIZON_DAYS)),
  ],
);

// Agreements are read-only without Pro, so a review could not be completed.
const selectReviewableAgreements = createSelector(
  [selectAgreementSummaries, selectIsPro],
  (summaries, isPro) => (isPro ? summaries : []),
);

const selectReminderSources = createStructuredSelector({
  paydays: selectUnrecordedPaydays,
  obligations: selectObligations,
  debts: selectDebts,
  agreementSummaries: selectReviewableAgreements,
  openNextMoves: selectOpenNextMoves,
  userId: selectUserId,
});

export const selectReminders = createSelector([selectReminderSources], listReminders);

/** The current reminders whose subject no other part of Home shows. */
export const selectHomeReminders = createSelector(
  [selectReminders, selectNextDebtDue, selectToday],
  (reminders, nextDebtDue, today) =>
    reminders.filter((reminder) => reminder.startDate <= today && !isShownOnHome(reminder, nextDebtDue)),
);
