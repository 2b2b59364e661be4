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

/**
 * Lists the kinds to which a bucket of `currentKind` with `entries` can change. A payment means money saved in
 * a savings kind and money spent in the others, so a bucket with a confirmed amount stays in its group.
 */
export function listAllowedKinds(currentKind, entries) {
  const hasConfirmedAmount = entries.some((entry) => entry.amount > 0);
  if (!hasConfirmedAmount) return BUCKET_KINDS;
  return BUCKET_KINDS.filter((kind) => isSavingsKind(kind) === isSavingsKind(currentKind));
}
