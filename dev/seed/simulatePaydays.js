import { addDays } from '../../src/domain/dates';
import { buildConfirmAsPlannedChanges } from '../../src/domain/payments/paymentChanges';
import { selectOpenCommitments } from '../../src/store/selectors/commitments';
import { selectDuePaydays } from '../../src/store/selectors/paydays';

function recordTodaysPaychecks(builder, getPaycheckValues) {
  const paydays = selectDuePaydays(builder.state).filter((payday) => payday.date === builder.state.today);
  for (const payday of paydays) {
    builder.setUser(payday.earnerId);
    builder.recordPaycheck({ earnerId: payday.earnerId, date: payday.date, ...getPaycheckValues(payday) });
  }
}

function confirmDueCommitments(builder, shouldConfirm) {
  const isDue = ({ dueDate }) => dueDate === null || dueDate <= builder.state.today;
  for (const commitment of selectOpenCommitments(builder.state).filter(isDue).filter(shouldConfirm)) {
    builder.setUser(commitment.earnerId);
    builder.applyChanges(buildConfirmAsPlannedChanges([commitment], builder.changeOptions));
  }
}

/**
 * Advances the `PlanBuilder` day by day from its current date through `endDate`. Each earner plans their
 * scheduled paychecks, and confirms obligations on their due dates and other lines on payday.
 * - `getPaycheckValues(payday)` returns further arguments for `recordPaycheck`.
 * - `shouldConfirm(commitment)` returns false to leave a commitment open.
 */
export function simulatePaydays(
  builder,
  { endDate, getPaycheckValues = () => ({}), shouldConfirm = () => true },
) {
  const { userId } = builder.state;
  for (let date = builder.state.today; date <= endDate; date = addDays(date, 1)) {
    builder.setToday(date);
    recordTodaysPaychecks(builder, getPaycheckValues);
    confirmDueCommitments(builder, shouldConfirm);
  }
  builder.setUser(userId);
}
