import { createSelector } from 'reselect';

import { listChecklistSteps } from '../../domain/home/checklist';
import { groupCommitments } from '../../domain/home/commitmentGroups';
import { hasUnacknowledgedDeparture, listFormerMemberIds } from '../../domain/home/departures';
import { listPaycheckPrompts } from '../../domain/home/paycheckPrompts';
import { summarizeUpcoming } from '../../domain/home/payPeriods';
import { listUrgentObligations } from '../../domain/home/urgentObligations';
import { getNextHouseholdPayday } from '../../domain/paydays';
import {
  selectOpenCommitments,
  selectPastDueObligations,
  selectUnfundedObligations,
  selectUpcomingEvents,
} from './commitments';
import { selectDebts } from './debts';
import { selectActiveInvite } from './invite';
import { selectPlanIndex } from './ledger';
import { selectMembers, selectPartner, selectUserId } from './members';
import { selectDraftPaychecks, selectUnbalancedPaychecks } from './paychecks';
import { selectDuePaydays } from './paydays';

const selectToday = (state) => state.today;
const selectOwnProfile = ({ records, userId }) => records.profiles.find(({ id }) => id === userId);

/** True until the member skips the checklist or a paycheck is planned, even one that is deleted later. */
export function selectIsFirstRun(state) {
  const hasPlannedPaycheck = state.records.paychecks.some(({ status }) => status === 'planned');
  return !hasPlannedPaycheck && !selectOwnProfile(state)?.isChecklistSkipped;
}

/** Empty while the user has a partner. */
export const selectFormerMemberIds = createSelector(
  [selectPartner, (state) => state.records.profiles, (state) => state.records.paychecks, selectUserId],
  (partner, profiles, paychecks, userId) => (partner ? [] : listFormerMemberIds(profiles, paychecks, userId)),
);

export function selectHasNewDeparture(state) {
  return hasUnacknowledgedDeparture(selectFormerMemberIds(state), selectOwnProfile(state));
}

export const selectChecklistSteps = createSelector(
  [
    (state) => selectPartner(state) !== null,
    (state) => selectActiveInvite(state) !== null,
    (state) => selectDebts(state).length > 0,
  ],
  (hasPartner, hasActiveInvite, hasDebts) => listChecklistSteps({ hasPartner, hasActiveInvite, hasDebts }),
);

export const selectPaycheckPrompts = createSelector(
  [selectDuePaydays, selectDraftPaychecks, selectUnbalancedPaychecks],
  listPaycheckPrompts,
);

/** Like `selectNextPayday`, but after today, because today's payday is one of `selectPaycheckPrompts`. */
export const selectPaydayAfterToday = createSelector(
  [selectMembers, (state) => selectPlanIndex(state).plannedPaychecks, selectToday],
  getNextHouseholdPayday,
);

/** The past-due obligations that open commitments do not cover in full. */
export const selectUnfundedPastDue = createSelector([selectPastDueObligations], (obligations) =>
  obligations.filter((obligation) => obligation.unfundedAmount > 0),
);

export const selectUrgentObligations = createSelector(
  [selectUnfundedObligations, selectToday],
  listUrgentObligations,
);

export const selectCommitmentGroups = createSelector([selectOpenCommitments], groupCommitments);

export const selectUpcomingSummary = createSelector([selectUpcomingEvents, selectToday], summarizeUpcoming);
