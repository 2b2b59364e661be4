import { forecastPayoff } from '../forecast';
import { buildFieldChanges } from '../recordChanges';

/**
 * Saves the choices of a forecast's `input` as `{ name, strategy, extraMonthly, lumpSums, result, deleted }`.
 * `result` is `{ outcome, debtFreeMonth, totalInterest }` at the time of saving.
 */
export function buildCreateScenarioChanges(name, input, { createId }) {
  const { strategy, extraMonthly, lumpSums } = input;
  const { outcome, debtFreeMonth, totalInterest } = forecastPayoff(input);
  const result = { outcome, debtFreeMonth, totalInterest };
  return buildFieldChanges('scenarios', createId(), {
    name,
    strategy,
    extraMonthly,
    lumpSums,
    result,
    deleted: false,
  });
}

/** `fields` holds a new `name` or `deleted`. */
export function buildEditScenarioChanges(scenarioId, fields) {
  return buildFieldChanges('scenarios', scenarioId, fields);
}
