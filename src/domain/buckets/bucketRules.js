/** An Essential bill is protected in every plan, so it takes no recurring amount. */
export function canRecur({ kind, essential }) {
  return kind !== 'bill' || !essential;
}

/** Returns what the summary of a bucket with a `target` still lacks. */
export function getRemainingAmount({ target, savedAmount }) {
  return Math.max(0, target - savedAmount);
}
