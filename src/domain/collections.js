/** Collections whose records either member can edit, each through their own document. */
export const EDITABLE_COLLECTIONS = [
  'settings',
  'profiles',
  'debts',
  'buckets',
  'paychecks',
  'assignments',
  'obligationAdjustments',
  'meetings',
  'nextMoves',
  'questions',
  'scenarios',
];

/** Collections whose records are immutable. A correction is a new record. */
export const CREATE_ONLY_COLLECTIONS = [
  'confirmations',
  'balanceUpdates',
  'rescueOverrides',
  'agreements',
  'agreementResponses',
];

export const RECORD_COLLECTIONS = [...EDITABLE_COLLECTIONS, ...CREATE_ONLY_COLLECTIONS];

/** Id of the only record in `settings`. */
export const SETTINGS_RECORD_ID = 'plan';

export function createEmptyRecords() {
  return Object.fromEntries(RECORD_COLLECTIONS.map((collection) => [collection, []]));
}
