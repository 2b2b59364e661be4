import { sumBy } from '../arrays';
import { addMonths, getMonth } from '../dates';
import { findCommitment, getCommitmentQuery } from '../ledger/commitments';
import { summarizePaycheck } from '../ledger/paycheckSummary';
import { getPayMonth } from '../paydays';
import { listTargetEntries } from '../payments/paymentIndex';
import { calculateUnassignedBalance } from '../planner/unassignedBalance';
import { listFreedMinimums } from './payoffPlan';
import { rankDebts } from './simulation';

// In the month of a debt's payoff, only the part of its minimum that was not paid to it is free.
function calculateMonthlyExtra(ledger, payoffPlan, month) {
  const lumpSums = payoffPlan.lumpSums.filter((lumpSum) => lumpSum.month === month);
  let total = payoffPlan.extraMonthly + sumBy(lumpSums, 'amount');

  for (const { id, minimum } of listFreedMinimums(payoffPlan, ledger.debts)) {
    const payments = listTargetEntries(ledger.paymentIndex, id).filter((entry) => entry.dueMonth === month);
    total += Math.max(0, minimum - sumBy(payments, 'amount'));
  }
  return total;
}

// Only the paychecks from the previous month on are worth the cost of `getPayMonth`.
function listMonthPaychecks({ ledger, members }, month) {
  const startDate = `${addMonths(month, -1)}-01`;
  return ledger.planIndex.plannedPaychecks.filter(
    (paycheck) => paycheck.date >= startDate && getPayMonth(members, paycheck) === month,
  );
}

/** Sums what the other paychecks of `month` have paid or still assign to debts beyond their minimums. */
function sumAssignedExtra(context, month, paycheckId) {
  return listMonthPaychecks(context, month)
    .filter((paycheck) => paycheck.id !== paycheckId)
    .flatMap((paycheck) => summarizePaycheck(context.ledger, paycheck.id).lines)
    .filter((line) => line.targetType === 'debt')
    .reduce((total, line) => total + Math.max(0, line.actual + line.openAmount - line.requiredAmount), 0);
}

function getUnplannedExtra(ledger, payment) {
  const commitment = findCommitment(ledger, getCommitmentQuery(payment));
  if (commitment?.lines.length > 0) return 0;
  if (!payment.dueMonth) return payment.amount;

  // An unplanned obligation's amount is subtracted once, however many payments served it.
  const isLatestPayment = commitment?.entries.at(-1) === payment;
  return isLatestPayment ? Math.max(0, commitment.paidAmount - commitment.amount) : 0;
}

/** Sums what was paid to debts in `month` beyond their minimums, with no paycheck or a deleted one. */
function sumExtraWithoutPaycheck(ledger, month) {
  return ledger.paymentIndex.countedEntries
    .filter((entry) => entry.targetType === 'debt' && getMonth(entry.date) === month)
    .reduce((total, payment) => total + getUnplannedExtra(ledger, payment), 0);
}

/** Whether the pay expected on `date` exceeds the Essentials that fall due before the following payday. */
function hasSurplus({ expectedPaydays, setAsideLines }, date) {
  const nextDate = expectedPaydays.find((payday) => payday.date > date)?.date;
  const dueLines = setAsideLines.filter(
    ({ dueDate }) => dueDate >= date && (!nextDate || dueDate < nextDate),
  );
  const paydays = expectedPaydays.filter((payday) => payday.date === date);
  return sumBy(paydays, 'expectedAmount') > sumBy(dueLines, 'requiredAmount');
}

/**
 * Returns the `{ debtId, amount }` that `payoffPlan` asks of one paycheck, or `null`. `plan` is the result of
 * `preparePlan` for `context`. `amount` is what is left of the month's extra, divided among this paycheck and
 * the month's later ones that have a surplus, and at most what the debt still needs.
 */
export function getOfferedExtra(context, payoffPlan, plan) {
  const { ledger, members } = context;
  const month = getPayMonth(members, plan);
  const remainingExtra =
    calculateMonthlyExtra(ledger, payoffPlan, month) -
    sumAssignedExtra(context, month, plan.paycheckId) -
    sumExtraWithoutPaycheck(ledger, month);
  if (remainingExtra <= 0) return null;

  const laterPaydays = plan.expectedPaydays.filter(
    (payday) => getPayMonth(members, payday) === month && hasSurplus(plan, payday.date),
  );
  const share = Math.ceil(remainingExtra / (laterPaydays.length + 1));
  const activeDebts = ledger.debts.filter((debt) => !debt.archived);

  for (const debt of rankDebts(activeDebts, payoffPlan.strategy, month)) {
    const amount = Math.min(share, calculateUnassignedBalance(ledger, plan, debt));
    if (amount > 0) return { debtId: debt.id, amount };
  }
  return null;
}
