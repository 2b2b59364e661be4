/** In display order. */
export const BUCKET_KINDS = ['bill', 'spending', 'savings', 'goal'];

/** Whether buckets of `kind` accumulate money, and so have a target and withdrawals. */
export function isSavingsKind(kind) {
  return kind === 'savings' || kind === 'goal';
}

/** An Essential bill is protected in every plan, so it takes no recurring amount. */
export function canRecur({ kind, essential }) {
  return kind !== 'bill' || !essential;
}

/** Returns the fields of a bucket that depend on its `kind`, with those that do not apply cleared. */
export function pickKindFields({ kind, essential = true, amount, dueDay, target = null, recurring = null }) {
  const isBill = kind === 'bill';
  return {
    essential: isBill && essential,
    amount: isBill ? amount : null,
    dueDay: isBill ? dueDay : null,
    target: isSavingsKind(kind) ? target : null,
    recurring: canRecur({ kind, essential }) ? recurring : null,
  };
}

/** Returns the kind that `target` had for the author of `entry`, or `undefined` if `target` is a debt. */
export function getRecordedKind(entry, target) {
  return entry.bucketKind ?? target.kind;
}
