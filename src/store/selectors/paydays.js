import { createSelector } from 'reselect';

import { addDays } from '../../domain/dates';
import { getNextHouseholdPayday, listDuePaydays } from '../../domain/paydays';
import { selectPlanIndex } from './ledger';
import { selectMembers } from './members';

const paydayInputs = [
  selectMembers,
  (state) => selectPlanIndex(state).plannedPaychecks,
  (state) => state.today,
];

/** `{ date, earnerIds, expectedAmount }` of the first unrecorded payday from today on, or `null`. */
export const selectNextPayday = createSelector(paydayInputs, (members, paychecks, today) =>
  getNextHouseholdPayday(members, paychecks, addDays(today, -1)),
);

/** `{ date, earnerId, expectedAmount }` for each payday of the past week that is still to be recorded. */
export const selectDuePaydays = createSelector(paydayInputs, listDuePaydays);
