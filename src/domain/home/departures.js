import { buildFieldChanges } from '../recordChanges';

/**
 * Lists the former members of a plan in which `userId` is alone. Deleting an account removes its profile, so
 * the earners of `paychecks` count too.
 */
export function listFormerMemberIds(profiles, paychecks, userId) {
  const memberIds = new Set([...profiles.map(({ id }) => id), ...paychecks.map(({ earnerId }) => earnerId)]);
  return [...memberIds].filter((id) => id !== userId);
}

/** Whether `formerMemberIds` holds a member whose departure the owner of `profile` has not acknowledged. */
export function hasUnacknowledgedDeparture(formerMemberIds, profile) {
  const acknowledgedIds = profile?.acknowledgedFormerMemberIds ?? [];
  return formerMemberIds.some((id) => !acknowledgedIds.includes(id));
}

export function buildAcknowledgeDepartureChanges(userId, formerMemberIds) {
  return buildFieldChanges('profiles', userId, { acknowledgedFormerMemberIds: formerMemberIds });
}
