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
