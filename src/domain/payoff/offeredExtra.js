import { sumBy } from '../arrays';
import { getMonth } from '../dates';
import { findCommitment } from '../ledger/commitments';
import { summarizePaycheck } from '../ledger/paycheckSummary';
import { getTargetType } from '../ledger/targets';
import { listTargetEntries } from '../payments/paymentIndex';
import { calculateUnassignedBalance } from '../planner/unassignedBalance';
import { listFreedMinimums } from './payoffPlan';
import { rankDebts } from './simulation';

// In the month of a debt's payoff, only the part of its minimum that was not paid to it is free.
function calculateMonthlyExtra(ledger, payoffPlan, debts, month) {
  const lumpSums = payoffPlan.lumpSums.filter((lumpSum) => lumpSum.month === month);
  let total = payoffPlan.extraMonthly + sumBy(lumpSums, 'amount');

  for (const { id, minimum } of listFreedMinimums(payoffPlan, debts)) {
    const payments = listTargetEntries(ledger.paymentIndex, id).filter((entry) => entry.dueMonth === month);
    total += Math.max(0, minimum - sumBy(payments, 'amount'));
  }
  return total;
}

/** Sums what the other paychecks of `month` have paid or still assign to debts beyond their minimums. */
function sumAssignedExtra(ledger, month, paycheckId) {
  return ledger.planIndex.plannedPaychecks
    .filter((paycheck) => getMonth(paycheck.date) === month && paycheck.id !== paycheckId)
    .flatMap((paycheck) => summarizePaycheck(ledger, paycheck.id).lines)
    .filter((line) => line.targetType === 'debt')
    .reduce((total, line) => total + Math.max(0, line.actual + line.openAmount - line.requiredAmount), 0);
}

// An unplanned obligation's amount is subtracted once, however many payments served it.
function getUnplannedExtra(ledger, payment) {
  if (!payment.dueMonth) return payment.amount;

  const obligation = findCommitment(ledger, payment);
  const isLatestPayment = obligation?.entries.at(-1) === payment;
  return isLatestPayment ? Math.max(0, obligation.paidAmount - obligation.amount) : 0;
}

/** Sums what was paid to debts in `month` beyond their minimums, with no paycheck or a deleted one. */
function sumExtraWithoutPaycheck(ledger, month) {
  return ledger.paymentIndex.countedEntries
    .filter((entry) => entry.targetType === 'debt' && getMonth(entry.date) === month)
    .filter((entry) => !ledger.planIndex.assignmentsByCommitmentId.has(entry.commitmentId))
    .reduce((total, payment) => total + getUnplannedExtra(ledger, payment), 0);
}

/**
 * Returns the `{ debtId, amount }` that `payoffPlan` asks of one paycheck, or `null`. `plan` is the result of
 * `preparePlan`. `amount` is what is left of the month's extra, divided by the paychecks still expected in
 * that month, this one included, and at most what the debt still needs.
 */
export function getOfferedExtra(ledger, payoffPlan, plan) {
  const month = getMonth(plan.date);
  const debts = ledger.targets.filter((target) => getTargetType(target) === 'debt');
  const remainingExtra =
    calculateMonthlyExtra(ledger, payoffPlan, debts, month) -
    sumAssignedExtra(ledger, month, plan.paycheckId) -
    sumExtraWithoutPaycheck(ledger, month);
  if (remainingExtra <= 0) return null;

  const laterPaydays = plan.expectedPaydays.filter((payday) => getMonth(payday.date) === month);
  const share = Math.ceil(remainingExtra / (laterPaydays.length + 1));
  const activeDebts = debts.filter((debt) => !debt.archived);

  for (const debt of rankDebts(activeDebts, payoffPlan.strategy, month)) {
    const amount = Math.min(share, calculateUnassignedBalance(ledger, plan, debt));
    if (amount > 0) return { debtId: debt.id, amount };
  }
  return null;
}
