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

function confirmDueCommitments(builder, { shouldConfirm, getPayerId }) {
  const isDue = ({ dueDate }) => dueDate === null || dueDate <= builder.state.today;
  for (const commitment of selectOpenCommitments(builder.state).filter(isDue).filter(shouldConfirm)) {
    const payerId = getPayerId(commitment);
    builder.setUser(payerId);
    builder.applyChanges(
      buildConfirmAsPlannedChanges([{ ...commitment, earnerId: payerId }], builder.changeOptions),
    );
  }
}

/**
 * Advances the `PlanBuilder` day by day from its current date through `endDate`. Each earner plans their
 * scheduled paychecks, and confirms obligations on their due dates and other lines on payday.
 * - `getPaycheckValues(payday)` returns further arguments for `recordPaycheck`.
 * - `shouldConfirm(commitment)` returns false to leave a commitment open.
 * - `getPayerId(commitment)` returns the uid of the member who pays it. The default is its earner.
 */
export function simulatePaydays(
  builder,
  {
    endDate,
    getPaycheckValues = () => ({}),
    shouldConfirm = () => true,
    getPayerId = ({ earnerId }) => earnerId,
  },
) {
  const { userId } = builder.state;
  for (let date = builder.state.today; date <= endDate; date = addDays(date, 1)) {
    builder.setToday(date);
    recordTodaysPaychecks(builder, getPaycheckValues);
    confirmDueCommitments(builder, { shouldConfirm, getPayerId });
  }
  builder.setUser(userId);
}
