// src/domain/activity.js documents the shape of an event.

import { createSelector, createStructuredSelector } from 'reselect';

import { groupEventsByDay, listActivityEvents } from '../../domain/activity';
import { indexById } from '../../domain/arrays';
import { selectAgreements, selectAgreementsAwaitingUser } from './agreements';
import { selectIsPro } from './entitlement';
import { selectMeetingHistory } from './meetings';
import { selectNextMoves, selectOpenNextMoves } from './nextMoves';
import { selectQuestions, selectQuestionsAwaitingUser, selectUnreadQuestions } from './questions';

const selectActivitySources = createStructuredSelector({
  debts: (state) => state.records.debts,
  buckets: (state) => state.records.buckets,
  balanceUpdates: (state) => state.records.balanceUpdates,
  paychecks: (state) => state.records.paychecks,
  rescueOverrides: (state) => state.records.rescueOverrides,
  confirmations: (state) => state.records.confirmations,
  obligationAdjustments: (state) => state.records.obligationAdjustments,
  agreements: selectAgreements,
  questions: selectQuestions,
  nextMoves: selectNextMoves,
  meetings: selectMeetingHistory,
});

export const selectActivityDays = createSelector([selectActivitySources], (sources) =>
  groupEventsByDay(listActivityEvents(sources)),
);

/** A Map from id to the record of every debt and bucket, archived ones included. */
export const selectTargetRecordsById = createSelector(
  [(state) => state.records.debts, (state) => state.records.buckets],
  (debts, buckets) => indexById([...debts, ...buckets]),
);

/** Counts the user's due next moves and unread reveals and, while Pro allows a reply, proposals and questions. */
export function selectAwaitingUserCount(state) {
  const dueNextMoves = selectOpenNextMoves(state).filter(
    ({ assigneeId, dueDate }) => assigneeId === state.userId && dueDate <= state.today,
  );
  const baseCount = dueNextMoves.length + selectUnreadQuestions(state).length;
  if (!selectIsPro(state)) return baseCount;
  return baseCount + selectAgreementsAwaitingUser(state).length + selectQuestionsAwaitingUser(state).length;
}
