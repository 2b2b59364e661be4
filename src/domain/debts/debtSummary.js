import { compareStrings, getRecordingTime, groupBy, sumBy } from '../arrays';
import { addMonths, countDaysBetween, getDayOfMonth, getMonth, listMonths } from '../dates';
import { getDueDate } from '../dueDates';
import { calculateMonthlyInterest, getAprInForce } from '../interest';
import { listTargetEntries } from '../payments/paymentIndex';

export const STALE_BALANCE_DAYS = 45;

// Negative when `record`, which is dated `date`, precedes `balanceUpdate`.
function compareWithUpdate(record, date, balanceUpdate) {
  return (
    compareStrings(date, balanceUpdate.asOfDate) || getRecordingTime(record) - getRecordingTime(balanceUpdate)
  );
}

// A payment that was saved together with a lender balance shares its recording time, and is included in it.
function isPaymentAfter(entry, balanceUpdate) {
  return entry.kind === 'payment' && compareWithUpdate(entry, entry.date, balanceUpdate) > 0;
}

function findLatestUpdate(balanceUpdates) {
  return balanceUpdates.reduce((latest, update) =>
    compareWithUpdate(update, update.asOfDate, latest) >= 0 ? update : latest,
  );
}

function getNextRecordingTime(records) {
  return records.reduce((time, record) => Math.max(time, getRecordingTime(record) + 1), 0);
}

// As in the forecast, each whole month adds interest on the balance with which that month began.
function estimateInterest(debt, { balance, asOfDate }, payments, today) {
  if (balance === 0) return 0;

  const unappliedPayments = [...payments].sort((left, right) => compareStrings(right.date, left.date));
  let paidAmount = 0;
  let interest = 0;
  let periodStartDate = asOfDate;

  for (const month of listMonths(addMonths(getMonth(asOfDate), 1), getMonth(today))) {
    const periodEndDate = getDueDate(month, getDayOfMonth(asOfDate));
    if (periodEndDate > today) break;

    while (unappliedPayments.length > 0 && unappliedPayments.at(-1).date <= periodStartDate) {
      paidAmount += unappliedPayments.pop().amount;
    }
    const runningBalance = Math.max(0, balance + interest - paidAmount);
    interest += calculateMonthlyInterest(runningBalance, getAprInForce(debt, month));
    periodStartDate = periodEndDate;
  }
  return interest;
}

function getPayoffProgress(highestBalance, balance) {
  const paidOffAmount = highestBalance - balance;
  const paidOffRatio = highestBalance === 0 ? 0 : paidOffAmount / highestBalance;
  return { balance, highestBalance, paidOffAmount, paidOffRatio };
}

function summarizeDebt(debt, balanceUpdates, entries, today) {
  const latestUpdate = findLatestUpdate(balanceUpdates);
  const recentEntries = entries.filter((entry) => entry.date >= latestUpdate.asOfDate);
  const payments = recentEntries.filter((entry) => isPaymentAfter(entry, latestUpdate));
  const balance = Math.max(0, latestUpdate.balance - sumBy(payments, 'amount'));
  const highestBalance = Math.max(...balanceUpdates.map((update) => update.balance));
  const estimatedInterest = estimateInterest(debt, latestUpdate, payments, today);
  const isPaidOff = latestUpdate.balance === 0;

  return {
    ...debt,
    ...getPayoffProgress(highestBalance, balance),
    lenderBalance: latestUpdate.balance,
    balanceUpdateId: latestUpdate.id,
    asOfDate: latestUpdate.asOfDate,
    nextRecordingTime: getNextRecordingTime([latestUpdate, ...recentEntries]),
    estimatedInterest,
    amountDue: Math.min(debt.minimum, balance + estimatedInterest),
    isPaidOff,
    needsLenderBalance: balance === 0 && !isPaidOff,
    isStale: !isPaidOff && countDaysBetween(latestUpdate.asOfDate, today) > STALE_BALANCE_DAYS,
    isPending: [debt, latestUpdate, ...payments].some((record) => record.isPending),
  };
}

/**
 * Returns each debt's record with:
 * - `lenderBalance`, `asOfDate`, `balanceUpdateId`: the latest lender balance. `isStale`: it is more than 45
 *   days old.
 * - `nextRecordingTime`: the `minRecordingTime` of the next payment or lender balance.
 * - `balance`: `lenderBalance` minus the payments after it. `estimatedInterest` is not included.
 * - `amountDue`: the smaller of `minimum` and `balance + estimatedInterest`.
 * - `highestBalance`, `paidOffAmount`, `paidOffRatio` (0 to 1).
 * - `needsLenderBalance`: payments reached 0 but no lender balance confirms it. `isPaidOff`: one does.
 * - `isPending`: the debt, or a record that its balance depends on, is unsent.
 *
 * Collections sync separately, so a debt is omitted until its first lender balance has arrived.
 */
export function summarizeDebts(debts, balanceUpdates, paymentIndex, today) {
  const updatesByDebtId = groupBy(balanceUpdates, (update) => update.debtId);
  return debts
    .filter((debt) => updatesByDebtId.has(debt.id))
    .map((debt) =>
      summarizeDebt(debt, updatesByDebtId.get(debt.id), listTargetEntries(paymentIndex, debt.id), today),
    );
}

/**
 * Totals debt summaries as `{ balance, highestBalance, paidOffAmount, paidOffRatio, minimumTotal,
 * openDebtCount }`. `minimumTotal` is the amount due each month.
 */
export function calculateDebtTotals(debts) {
  return {
    ...getPayoffProgress(sumBy(debts, 'highestBalance'), sumBy(debts, 'balance')),
    minimumTotal: sumBy(debts, 'amountDue'),
    openDebtCount: debts.filter((debt) => !debt.isPaidOff).length,
  };
}
