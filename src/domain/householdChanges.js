import { SETTINGS_RECORD_ID } from './collections';
import { buildFieldChanges, pickChangedFields } from './recordChanges';

/**
 * Writes `settings.invite`: `{ code, expiresAt (ms) }` of the outstanding partner invite, or `null`. The server
 * keeps only a hash of the code, so this encrypted copy is what lets a phone show the same code again.
 */
export function buildInviteChanges(invite) {
  return buildFieldChanges('settings', SETTINGS_RECORD_ID, { invite });
}

export function buildRecoveryKeySavedChanges(userId, savedAt) {
  return buildFieldChanges('profiles', userId, { recoveryKeySavedAt: savedAt });
}

/** Writes the `values` that differ from `initialValues`. Both are `{ displayName, name, currency }`. */
export function buildPlanDetailsChanges(userId, initialValues, values) {
  const { displayName, ...settings } = values;
  return [
    ...buildFieldChanges('profiles', userId, pickChangedFields(initialValues, { displayName })),
    ...buildFieldChanges('settings', SETTINGS_RECORD_ID, pickChangedFields(initialValues, settings)),
  ];
}
