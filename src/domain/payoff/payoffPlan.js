// `choices` are `{ strategy, extraMonthly, lumpSums }`: the part of a forecast's input that a couple decides.

import { compareStrings, indexById, sumBy } from '../arrays';
import { SETTINGS_RECORD_ID } from '../collections';
import { addMonths, getMonth } from '../dates';
import { buildFieldChanges } from '../recordChanges';

/** A forecast's first payment is in the month after `today`. */
export function getForecastStartMonth(today) {
  return addMonths(getMonth(today), 1);
}

/** Returns the choices of a plan or scenario, without the lump sums before `startMonth`. */
export function getChoices({ strategy, extraMonthly, lumpSums }, startMonth) {
  return { strategy, extraMonthly, lumpSums: lumpSums.filter(({ month }) => month >= startMonth) };
}

/** Returns `lumpSums` with one more, ordered by month and with one entry per month. */
export function addLumpSum(lumpSums, { month, amount }) {
  const earlierAmount = lumpSums.find((lumpSum) => lumpSum.month === month)?.amount ?? 0;
  const otherLumpSums = lumpSums.filter((lumpSum) => lumpSum.month !== month);
  return [...otherLumpSums, { month, amount: earlierAmount + amount }].sort((left, right) =>
    compareStrings(left.month, right.month),
  );
}

export function areLumpSumsEqual(left, right) {
  const isEqualAt = ({ month, amount }, index) =>
    month === right[index].month && amount === right[index].amount;
  return left.length === right.length && left.every(isEqualAt);
}

export function areChoicesEqual(left, right) {
  return (
    left.strategy === right.strategy &&
    left.extraMonthly === right.extraMonthly &&
    areLumpSumsEqual(left.lumpSums, right.lumpSums)
  );
}

/**
 * Lists `{ id, minimum }` for each debt that has reached 0 since `payoffPlan` was chosen. `debts` are debt
 * summaries, archived ones included, because deleting a paid-off debt leaves its minimum free.
 */
export function listFreedMinimums(payoffPlan, debts) {
  const plannedDebtsById = indexById(payoffPlan.debts);
  const wasAddedLater = (debt) => debt.createdOn > payoffPlan.chosenOn && debt.highestBalance > 0;

  return debts
    .filter((debt) => debt.balance === 0 && (plannedDebtsById.has(debt.id) || wasAddedLater(debt)))
    .map((debt) => ({ id: debt.id, minimum: (plannedDebtsById.get(debt.id) ?? debt).minimum }));
}

/** Returns the choices of `payoffPlan` from `startMonth` on, with freed minimums rolled into the extra. */
export function getCurrentChoices(payoffPlan, debts, startMonth) {
  const extraMonthly = payoffPlan.extraMonthly + sumBy(listFreedMinimums(payoffPlan, debts), 'minimum');
  return getChoices({ ...payoffPlan, extraMonthly }, startMonth);
}

function copyDebtTerms({ id, balance, aprMilliPercent, minimum, promotion = null }) {
  return { id, balance, aprMilliPercent, minimum, promotion };
}

/**
 * Sets `settings.payoffPlan` to `{ strategy, extraMonthly, lumpSums, debts, startMonth, chosenOn, chosenBy }`.
 * It is a complete input of `forecastPayoff`, so the forecast of the day `chosenOn` can be repeated later.
 * `choices` start next month, so a lump sum that `previousPlan` has in the current month is carried over.
 */
export function buildChoosePayoffPlanChanges(choices, debts, { today, userId, previousPlan }) {
  const currentLumpSums = (previousPlan?.lumpSums ?? []).filter(({ month }) => month === getMonth(today));
  const laterLumpSums = choices.lumpSums.filter(({ month }) => month > getMonth(today));
  const payoffPlan = {
    ...choices,
    lumpSums: [...currentLumpSums, ...laterLumpSums],
    debts: debts.map(copyDebtTerms),
    startMonth: getForecastStartMonth(today),
    chosenOn: today,
    chosenBy: userId,
  };
  return buildSetPayoffPlanChanges(payoffPlan);
}

/** A `payoffPlan` of `null` stops the plan. An earlier value restores it with its baseline. */
export function buildSetPayoffPlanChanges(payoffPlan) {
  return buildFieldChanges('settings', SETTINGS_RECORD_ID, { payoffPlan });
}
