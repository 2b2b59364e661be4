// 12 months × 100 percent × 1,000 milli-percent.
const MONTHLY_RATE_DIVISOR = 1_200_000;

// A forecast calls `calculateMonthlyInterest` per debt and month. An interpreter repeats each global lookup.
const { floor, round } = Math;
const { MAX_SAFE_INTEGER } = Number;

/** Returns one month's interest on `balance` in minor units, rounded half up. */
export function calculateMonthlyInterest(balance, aprMilliPercent) {
  const product = balance * aprMilliPercent;
  if (product <= MAX_SAFE_INTEGER) return round(product / MONTHLY_RATE_DIVISOR);

  // Above 2^53 `product` is inexact, so `balance` is split at the divisor.
  const quotient = floor(balance / MONTHLY_RATE_DIVISOR);
  const remainder = balance % MONTHLY_RATE_DIVISOR;
  return quotient * aprMilliPercent + round((remainder * aprMilliPercent) / MONTHLY_RATE_DIVISOR);
}

/** Returns the APR of `debt` in `month`, in milli-percent. A promotion applies through its `endMonth`. */
export function getAprInForce(debt, month) {
  const isPromotionActive = Boolean(debt.promotion) && month <= debt.promotion.endMonth;
  return isPromotionActive ? debt.promotion.aprMilliPercent : debt.aprMilliPercent;
}

/** Lists `{ debt, interest }` for one month on the balance of each of `debts`, the highest first. */
export function listInterestCosts(debts, month) {
  return debts
    .map((debt) => ({ debt, interest: calculateMonthlyInterest(debt.balance, getAprInForce(debt, month)) }))
    .sort((left, right) => right.interest - left.interest);
}
