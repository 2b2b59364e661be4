import { buildChoosePayoffPlanChanges } from '../../src/domain/payoff/payoffPlan';
import { selectForecastDebts, selectPayoffPlan } from '../../src/store/selectors/forecast';

/** Has the `PlanBuilder` choose a payoff plan for its current debts. The default is avalanche with no extra. */
export function choosePayoffPlan(builder, overrides) {
  const choices = { strategy: 'avalanche', extraMonthly: 0, lumpSums: [], ...overrides };
  const { today, userId } = builder.state;
  const options = { today, userId, previousPlan: selectPayoffPlan(builder.state) };
  builder.applyChanges(buildChoosePayoffPlanChanges(choices, selectForecastDebts(builder.state), options));
}
