import { createSelector } from 'reselect';

import { listMembers } from '../../domain/members';

export const selectUserId = (state) => state.userId;

/** Current members, ordered by colour so that both phones list them identically. */
export const selectMembers = createSelector(
  [(state) => state.household?.memberIds, (state) => state.records.profiles],
  (memberIds = [], profiles) => listMembers(memberIds, profiles),
);

export function selectCurrentMember(state) {
  return selectMembers(state).find((member) => member.id === state.userId) ?? null;
}

/** The other current member, or `null` in a household of one. */
export function selectPartner(state) {
  return selectMembers(state).find((member) => member.id !== state.userId) ?? null;
}
