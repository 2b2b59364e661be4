// The modules in src/domain/meetings document the shapes of agenda items and meetings.

import { createSelector, createStructuredSelector } from 'reselect';

import { indexById } from '../../domain/arrays';
import { getLockedMeetingIds } from '../../domain/entitlements';
import { buildAgenda, listAgendaItems } from '../../domain/meetings/agenda';
import { findDraft, listHeldMeetings } from '../../domain/meetings/meetings';
import { suggestTopic } from '../../domain/meetings/suggestion';
import { selectStaleAgreements } from './agreements';
import { selectPastDueObligations, selectUnfundedObligations } from './commitments';
import { selectDebts } from './debts';
import { selectTier } from './entitlement';
import { selectForecastDebts, selectPayoffPlan } from './forecast';
import { selectNextMoves } from './nextMoves';
import { selectUnbalancedPaychecks } from './paychecks';

const selectToday = (state) => state.today;
const selectMeetingRecords = (state) => state.records.meetings;
const selectHeldMeetings = createSelector([selectMeetingRecords], listHeldMeetings);

const selectAgendaSources = createStructuredSelector({
  unfundedObligations: selectUnfundedObligations,
  unbalancedPaychecks: selectUnbalancedPaychecks,
  pastDueObligations: selectPastDueObligations,
  debts: selectDebts,
  staleAgreements: selectStaleAgreements,
});

export const selectAgenda = createSelector([selectAgendaSources], buildAgenda);

export const selectAgendaItems = createSelector([selectAgenda], listAgendaItems);

const selectSuggestionSources = createStructuredSelector({
  agendaItems: selectAgendaItems,
  debts: selectForecastDebts,
  strategy: (state) => selectPayoffPlan(state)?.strategy ?? 'avalanche',
  nextMoves: selectNextMoves,
  today: selectToday,
});

export const selectSuggestedTopic = createSelector([selectSuggestionSources], suggestTopic);

export const selectLatestMeeting = (state) => selectHeldMeetings(state).at(-1) ?? null;

const selectLatestMeetingId = (state) => selectLatestMeeting(state)?.id ?? null;

export const selectMeetingDraft = createSelector(
  [selectMeetingRecords, selectLatestMeetingId, selectToday],
  findDraft,
);

/** The finished meetings, newest first, each with `isLocked` and the current state of its `nextMoves`. */
export const selectMeetingHistory = createSelector(
  [selectHeldMeetings, selectNextMoves, selectTier],
  (meetings, nextMoves, tier) => {
    const lockedIds = getLockedMeetingIds(meetings, tier);
    const nextMovesById = indexById(nextMoves);
    const addDetails = (meeting) => ({
      ...meeting,
      isLocked: lockedIds.has(meeting.id),
      nextMoves: meeting.nextMoveIds.map((id) => nextMovesById.get(id)).filter(Boolean),
    });
    return meetings.map(addDetails).reverse();
  },
);

export function selectMeeting(state, meetingId) {
  return selectMeetingHistory(state).find(({ id }) => id === meetingId) ?? null;
}
