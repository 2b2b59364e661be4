const COLOR_KEYS = ['partnerA', 'partnerB'];

function getOtherColorKey(colorKey) {
  return COLOR_KEYS.find((candidate) => candidate !== colorKey);
}

/**
 * Returns `{ id, displayName, colorKey, paySchedule }` for each of `memberIds`, ordered by `colorKey`.
 * `memberIds` is in join order. The first member keeps the colour stored in their profile and the second
 * gets the other, so a member's colour survives a change of partner. `displayName` is `null` until the
 * member's profile has synced.
 */
export function listMembers(memberIds, profiles) {
  const profilesById = new Map(profiles.map((profile) => [profile.id, profile]));
  const firstColorKey = profilesById.get(memberIds[0])?.colorKey ?? COLOR_KEYS[0];

  const members = memberIds.map((id, index) => ({
    id,
    displayName: profilesById.get(id)?.displayName ?? null,
    colorKey: index === 0 ? firstColorKey : getOtherColorKey(firstColorKey),
    paySchedule: profilesById.get(id)?.paySchedule ?? null,
  }));
  return members.sort(
    (left, right) => COLOR_KEYS.indexOf(left.colorKey) - COLOR_KEYS.indexOf(right.colorKey),
  );
}
