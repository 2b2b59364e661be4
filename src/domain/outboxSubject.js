// One action can write several collections. The first match describes it.
const SUBJECT_COLLECTIONS = [
  'paychecks',
  'settings',
  'debts',
  'buckets',
  'confirmations',
  'balanceUpdates',
  'obligationAdjustments',
  'meetings',
  'nextMoves',
  'agreements',
  'agreementResponses',
  'questions',
  'scenarios',
  'profiles',
];

/**
 * Returns what the action with `changes` is about, as `{ collection, targetName }`. `collection` is 'other'
 * if the action could not be read. `targetName` is the name of its debt or bucket, or `null`.
 */
export function getOutboxSubject(changes, { debts, buckets }) {
  const [change] = SUBJECT_COLLECTIONS.flatMap((name) =>
    changes.filter(({ collection }) => collection === name),
  );
  if (!change) return { collection: 'other', targetName: null };

  const targetId = change.fields.targetId ?? change.fields.debtId ?? change.recordId;
  const target = [...debts, ...buckets].find(({ id }) => id === targetId);
  return { collection: change.collection, targetName: target?.name ?? null };
}
