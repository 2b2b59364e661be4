/**
 * Describes what a payment of `amount` on `date` would do to `commitment`:
 * - `remainder`, `excess`: how far `amount` is below or above `commitment.suggestedAmount`.
 * - `isIncludedInBalance`: the payment is dated before the lender balance, so it will not lower the balance.
 * - `balanceAfter`: the debt's balance with the payment, or `null` for a bucket.
 */
export function previewPayment(commitment, { amount, date }) {
  const { suggestedAmount, target, targetType } = commitment;
  const difference = suggestedAmount === null ? 0 : amount - suggestedAmount;
  const comparison = { remainder: Math.max(0, -difference), excess: Math.max(0, difference) };
  if (targetType === 'bucket') return { ...comparison, isIncludedInBalance: false, balanceAfter: null };

  const isIncludedInBalance = date < target.asOfDate;
  const balanceAfter = isIncludedInBalance ? target.balance : Math.max(0, target.balance - amount);
  return { ...comparison, isIncludedInBalance, balanceAfter };
}
