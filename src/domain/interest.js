// 12 months × 100 percent × 1,000 milli-percent.
const MONTHLY_RATE_DIVISOR = 1_200_000;

/** Returns one month's interest on `balance` in minor units, rounded half up. */
export function calculateMonthlyInterest(balance, aprMilliPercent) {
  // `balance` is split at the divisor because `balance * aprMilliPercent` can exceed 2^53.
  const quotient = Math.floor(balance / MONTHLY_RATE_DIVISOR);
  const remainder = balance % MONTHLY_RATE_DIVISOR;
  return quotient * aprMilliPercent + Math.round((remainder * aprMilliPercent) / MONTHLY_RATE_DIVISOR);
}

/** Returns the APR of `debt` in `month`, in milli-percent. A promotion applies through its `endMonth`. */
export function getAprInForce(debt, month) {
  const isPromotionActive = Boolean(debt.promotion) && month <= debt.promotion.endMonth;
  return isPromotionActive ? debt.promotion.aprMilliPercent : debt.aprMilliPercent;
}
