export const VISA_CARD = { name: 'Visa card', balance: 3000_00, aprMilliPercent: 25_000, minimum: 90_00 };
export const SMALL_LOAN = {
  name: 'Small loan',
  type: 'loan',
  balance: 500_00,
  aprMilliPercent: 10_000,
  minimum: 25_00,
};

/** Returns the seed options of a Pro plan with `debts`, whose forecasts start in February 2027. */
export function buildForecastSeed(debts) {
  return {
    isPro: true,
    today: '2027-01-19',
    buildPlan: (builder) => debts.forEach((debt) => builder.addDebt(debt)),
  };
}
