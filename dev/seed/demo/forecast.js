import { addDays, addMonths } from '../../../src/domain/dates';
import { buildChoosePayoffPlanChanges } from '../../../src/domain/payoff/payoffPlan';
import { buildCreateScenarioChanges } from '../../../src/domain/payoff/scenarioChanges';
import { selectForecastDebts, selectForecastStartMonth } from '../../../src/store/selectors/forecast';

const PLAN_AGE_DAYS = 95;
const PLAN_CHOICES = { strategy: 'avalanche', extraMonthly: 500_00, lumpSums: [] };

/** Returns `state` without the balances and payments after `date`. */
function rewindState(state, date) {
  const { balanceUpdates, confirmations } = state.records;
  const records = {
    ...state.records,
    balanceUpdates: balanceUpdates.filter((update) => update.asOfDate <= date),
    confirmations: confirmations.filter((confirmation) => confirmation.date <= date),
  };
  return { ...state, records, today: date };
}

/** Adds a payoff plan that Sam chose three months ago, and scenarios of both partners. */
export function addDemoForecast(builder, { alex, sam, today }) {
  const chosenOn = addDays(today, -PLAN_AGE_DAYS);
  const earlierDebts = selectForecastDebts(rewindState(builder.state, chosenOn));
  builder.applyChanges(
    buildChoosePayoffPlanChanges(PLAN_CHOICES, earlierDebts, { today: chosenOn, userId: sam.id }),
    { userId: sam.id },
  );

  const debts = selectForecastDebts(builder.state);
  const startMonth = selectForecastStartMonth(builder.state);
  function addScenario(author, name, choices) {
    const input = { ...PLAN_CHOICES, ...choices, debts, startMonth };
    builder.applyChanges(buildCreateScenarioChanges(name, input, builder.changeOptions), {
      userId: author.id,
    });
  }

  addScenario(alex, 'If the raise comes', { extraMonthly: 800_00 });
  addScenario(sam, 'Quick wins first', { strategy: 'snowball', extraMonthly: 300_00 });
  addScenario(alex, 'Tax refund', { lumpSums: [{ month: addMonths(startMonth, 2), amount: 2400_00 }] });
}
