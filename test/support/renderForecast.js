import { renderPlan } from './renderPlan';

export const VISA_CARD = { name: 'Visa card', balance: 3000_00, aprMilliPercent: 25_000, minimum: 90_00 };
export const SMALL_LOAN = { name: 'Small loan', balance: 500_00, aprMilliPercent: 10_000, minimum: 25_00 };

/** Opens Strategy Compare on a Pro plan with `debts`. The other options are those of `renderApp`. */
export function renderForecast({ debts = [VISA_CARD, SMALL_LOAN], changes = [], ...options } = {}) {
  function buildPlan(builder) {
    for (const debt of debts) builder.addDebt(debt);
    for (const change of changes) builder.applyChanges([change]);
  }
  return renderPlan(buildPlan, { isPro: true, route: { name: 'StrategyCompare' }, ...options });
}
