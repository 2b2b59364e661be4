import { addDays } from '../../src/domain/dates';
import { buildConfirmAsPlannedChanges } from '../../src/domain/payments/paymentChanges';
import {
  acceptSetAside,
  balanceOnLine,
  buildPlanChangesFromEdits,
  resolveRegularInput,
  setLineAmount,
} from '../../src/domain/planner/plannerEdits';
import { suggestSetAside } from '../../src/domain/planner/setAside';
import { selectConfirmableCommitments } from '../../src/store/selectors/commitments';
import { selectOfferedExtra } from '../../src/store/selectors/forecast';
import { selectPaycheckSummary } from '../../src/store/selectors/paychecks';
import { selectDuePaydays } from '../../src/store/selectors/paydays';
import { selectInitialPlannerState, selectPlannerPlan } from '../../src/store/selectors/planner';

/** The last day of every scenario. */
export const END_DATE = '2027-05-31';

/**
 * Returns the planner's `{ plan, edits }` for its route `params`. `amount` replaces the default amount. A new
 * paycheck's id is `<earnerId>-<date>`.
 */
export function openPlanner(builder, { amount, ...params } = {}) {
  const { values, edits, openedPaycheck } = selectInitialPlannerState(builder.state, params, 'new');
  const paycheckId = openedPaycheck?.id ?? `${values.earnerId}-${values.date}`;
  return {
    plan: selectPlannerPlan(builder.state, { ...values, paycheckId }),
    edits: { ...edits, paycheckAmount: amount ?? edits.paycheckAmount },
  };
}

/**
 * Saves a plan through the planner's edits: accepts the set-aside and the payoff plan's extra, enters
 * `amountsByTargetId`, and puts the rest in 'groceries'. `params` are those of `openPlanner`.
 */
export function planPaycheck(builder, { amountsByTargetId, ...params }) {
  const { plan, edits: initialEdits } = openPlanner(builder, params);
  const findLine = (targetId) => plan.flexibleLines.find((line) => line.targetId === targetId);
  const hasSetAside = suggestSetAside(plan, resolveRegularInput(plan, initialEdits)) !== null;
  const offer = selectOfferedExtra(builder.state, plan);
  const offeredAmounts = offer && { [offer.debtId]: offer.amount };

  let edits = hasSetAside ? acceptSetAside(plan, initialEdits) : initialEdits;
  for (const [targetId, amount] of Object.entries({ ...offeredAmounts, ...amountsByTargetId })) {
    edits = setLineAmount(plan, edits, findLine(targetId), amount);
  }
  edits = balanceOnLine(plan, edits, findLine('groceries'));
  builder.applyChanges(buildPlanChangesFromEdits(plan, edits, builder.changeOptions));
}

function planDuePaydays(builder, amountsByTargetId) {
  for (const { earnerId, date } of selectDuePaydays(builder.state)) {
    planPaycheck(builder, { earnerId, date, amountsByTargetId });
  }
}

/** Confirms as planned every open line that has no due date after today. */
function confirmDueLines(builder) {
  const isDue = ({ dueDate }) => dueDate === null || dueDate <= builder.state.today;
  const commitments = selectConfirmableCommitments(builder.state).filter(isDue);
  builder.applyChanges(buildConfirmAsPlannedChanges(commitments, builder.changeOptions));
}

function isInPeriod(date, { startDate, endDate }) {
  return date >= startDate && date <= endDate;
}

/**
 * Advances `builder` through `END_DATE`, and returns the state at the end of each day, by date. Each day runs
 * its function in `eventsByDate`, plans its paydays with `amountsByTargetId`, and confirms what is due, except
 * in `unconfirmedPeriods`, which lists `{ startDate, endDate }`.
 */
export function simulateHousehold(builder, { eventsByDate, amountsByTargetId, unconfirmedPeriods = [] }) {
  const statesByDate = {};
  for (let date = builder.state.today; date <= END_DATE; date = addDays(date, 1)) {
    builder.setToday(date);
    eventsByDate[date]?.(builder);
    planDuePaydays(builder, amountsByTargetId);
    if (!unconfirmedPeriods.some((period) => isInPeriod(date, period))) confirmDueLines(builder);
    statesByDate[date] = builder.state;
  }
  return statesByDate;
}

/** Returns `[targetId, amount]` for each of `items`, where `amountKey` names the amount. */
export function listAmounts(items, amountKey) {
  return items.map((item) => [item.targetId, item[amountKey]]);
}

export function listPlannedAmounts(state, paycheckId) {
  return listAmounts(selectPaycheckSummary(state, paycheckId).lines, 'planned');
}
