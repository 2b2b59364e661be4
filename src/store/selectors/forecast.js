// src/domain/forecast.js documents the shape of a forecast, and payoff/payoffPlan.js that of a plan.

import { createSelector } from 'reselect';

import { forecastPayoff } from '../../domain/forecast';
import { getOfferedExtra } from '../../domain/payoff/offeredExtra';
import { getChoices, getCurrentChoices, getForecastStartMonth } from '../../domain/payoff/payoffPlan';
import { preparePlan } from '../../domain/planner/preparePlan';
import { selectAllDebts, selectDebts } from './debts';
import { selectIsPro } from './entitlement';
import { selectPlannerContext } from './paychecks';
import { selectSettings } from './settings';

/** The summaries of the debts that have a balance: the `debts` of `forecastPayoff`. */
export const selectForecastDebts = createSelector([selectDebts], (debts) =>
  debts.filter((debt) => debt.balance > 0),
);

export const selectForecastStartMonth = (state) => getForecastStartMonth(state.today);

/** The plan that the couple chose, as stored, or `null`. */
export const selectPayoffPlan = (state) => selectSettings(state)?.payoffPlan ?? null;

/** The chosen plan's `{ strategy, extraMonthly, lumpSums }` with freed minimums rolled in, or `null`. */
export const selectPlanChoices = createSelector(
  [selectPayoffPlan, selectAllDebts, selectForecastStartMonth],
  (payoffPlan, debts, startMonth) => payoffPlan && getCurrentChoices(payoffPlan, debts, startMonth),
);

/** The chosen plan's forecast from today's balances, or `null`. */
export const selectPlanForecast = createSelector(
  [selectPlanChoices, selectForecastDebts, selectForecastStartMonth],
  (choices, debts, startMonth) => choices && forecastPayoff({ ...choices, debts, startMonth }),
);

/** The forecast as of the day on which the plan was chosen, whose total is `balances[0]`, or `null`. */
export const selectPlanBaseline = createSelector(
  [selectPayoffPlan],
  (payoffPlan) => payoffPlan && forecastPayoff(payoffPlan),
);

/**
 * `(state, { paycheckId, earnerId, date, nextPaydayOverride? })`: the `{ debtId, amount }` that the planner
 * offers on that paycheck. `null` without Pro, without a chosen plan, or once the month's extra is assigned.
 */
export const selectOfferedExtra = createSelector(
  [
    selectPlannerContext,
    (state) => (selectIsPro(state) ? selectPayoffPlan(state) : null),
    (state, values) => values.paycheckId,
    (state, values) => values.earnerId,
    (state, values) => values.date,
    (state, values) => values.nextPaydayOverride,
  ],
  (context, payoffPlan, paycheckId, earnerId, date, nextPaydayOverride) => {
    if (!payoffPlan) return null;
    const plan = preparePlan(context, { paycheckId, earnerId, date, nextPaydayOverride });
    return getOfferedExtra(context, payoffPlan, plan);
  },
);

/** The saved scenarios, oldest first, each with its `choices` from next month on. */
export const selectScenarios = createSelector(
  [(state) => state.records.scenarios, selectForecastStartMonth],
  (scenarios, startMonth) =>
    scenarios
      .filter((scenario) => !scenario.deleted)
      .map((scenario) => ({ ...scenario, choices: getChoices(scenario, startMonth) })),
);

export function selectScenario(state, scenarioId) {
  return selectScenarios(state).find(({ id }) => id === scenarioId) ?? null;
}

/** The scenarios, each with its `forecast` from today's balances. */
export const selectScenarioForecasts = createSelector(
  [selectScenarios, selectForecastDebts, selectForecastStartMonth],
  (scenarios, debts, startMonth) =>
    scenarios.map((scenario) => ({
      ...scenario,
      forecast: forecastPayoff({ ...scenario.choices, debts, startMonth }),
    })),
);
