/** When the current member confirmed saving the recovery key (ms), or `null` if they have not. */
export function selectRecoveryKeySavedAt(state) {
  return state.records.profiles.find(({ id }) => id === state.userId)?.recoveryKeySavedAt ?? null;
}
