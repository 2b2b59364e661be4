import { renderApp } from './renderApp';
import { createTestPlan } from './testPlan';

export const VISA_CARD = { name: 'Visa card', balance: 3000_00, aprMilliPercent: 25_000, minimum: 90_00 };
export const SMALL_LOAN = { name: 'Small loan', balance: 500_00, aprMilliPercent: 10_000, minimum: 25_00 };

/** Opens Strategy Compare on a Pro plan with `debts`. The other options are those of `renderApp`. */
export function renderForecast({ debts = [VISA_CARD, SMALL_LOAN], changes = [], ...options } = {}) {
  // The tab view and virtualized lists set state from timers, which would fire outside act().
  jest.useFakeTimers();
  const builder = createTestPlan({ today: '2027-01-19' });
  for (const debt of debts) builder.addDebt(debt);
  const debtChanges = builder.actions.flatMap((action) => action.changes);
  return renderApp({
    isPro: true,
    route: { name: 'StrategyCompare' },
    changes: [...debtChanges, ...changes],
    ...options,
  });
}
