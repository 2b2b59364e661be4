/** Returns what a savings or goal `bucket` would hold after a deposit of `amount`. */
export function previewDeposit(bucket, amount) {
  return Math.max(0, bucket.depositedAmount + amount - bucket.withdrawnAmount);
}
