import { buildFieldChanges, pickChangedFields } from '../recordChanges';
import { pickKindFields } from './bucketKinds';

const STARTER_BUCKETS = [
  { id: 'starter-1', nameKey: 'groceries', kind: 'spending', icon: 'groceries' },
  { id: 'starter-2', nameKey: 'everydaySpending', kind: 'spending', icon: 'spending' },
  { id: 'starter-3', nameKey: 'emergencyFund', kind: 'savings', icon: 'emergency' },
];

function pickBucketFields(values) {
  const { name, kind, icon } = values;
  return { name, kind, icon, ...pickKindFields(values) };
}

function buildNewBucketChanges(bucketId, values, { today, isStarter }) {
  const fields = { ...pickBucketFields(values), isStarter, createdOn: today, archived: false };
  return buildFieldChanges('buckets', bucketId, fields);
}

/**
 * `values` is `{ name, kind, icon, essential?, amount?, dueDay?, target?, recurring? }`; a bill requires
 * `amount` and `dueDay`. Pass `bucketId` to choose the new bucket's id.
 */
export function buildCreateBucketChanges(values, { today, createId, bucketId = createId() }) {
  return buildNewBucketChanges(bucketId, values, { today, isStarter: false });
}

/**
 * `names` is `{ groceries, everydaySpending, emergencyFund }` in the user's language. The ids are fixed, so
 * a repeated call creates no duplicates.
 */
export function buildStarterBucketChanges(names, { today }) {
  return STARTER_BUCKETS.flatMap(({ id, nameKey, kind, icon }) =>
    buildNewBucketChanges(id, { name: names[nameKey], kind, icon }, { today, isStarter: true }),
  );
}

/**
 * Writes the `values` that differ from `bucket`, the record with which the editor opened. Returns no change
 * when nothing differs.
 */
export function buildEditBucketChanges(bucket, values, { today }) {
  const fields = pickChangedFields(bucket, pickBucketFields({ ...bucket, ...values }));
  // A bill that becomes Essential has no obligations before `today`.
  return buildFieldChanges('buckets', bucket.id, fields.essential ? { ...fields, resumedOn: today } : fields);
}

/** Deletes a bucket. Its open lines are released on read, so no assignment is written. */
export function buildArchiveBucketChanges(bucketId) {
  return buildFieldChanges('buckets', bucketId, { archived: true });
}

export function buildRestoreBucketChanges(bucketId) {
  return buildFieldChanges('buckets', bucketId, { archived: false });
}
