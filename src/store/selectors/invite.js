import { selectSettings } from './settings';

/** `{ code, expiresAt }` of the latest partner invite that nobody has used, expired or not, or `null`. */
export const selectInvite = (state) => selectSettings(state)?.invite ?? null;

/** The invite of `selectInvite` until it expires, then `null`. */
export function selectActiveInvite(state) {
  const invite = selectInvite(state);
  return invite && invite.expiresAt > state.currentTime ? invite : null;
}
