import { compareStrings, getRecordingTime } from '../arrays';
import { listTargetEntries } from '../payments/paymentIndex';

export function omitRemovedUpdates(balanceUpdates, debts) {
  const removedIds = new Set(debts.flatMap((debt) => debt.removedUpdateIds ?? []));
  return balanceUpdates.filter((update) => !removedIds.has(update.id));
}

function createEvent(record, kind, date) {
  return { record, kind, date, recordingTime: getRecordingTime(record), balanceAfter: null };
}

/**
 * Lists `{ record, kind, date, balanceAfter }` for the `balanceUpdates` of one debt and the payments among its
 * `entries`, oldest first. `balanceAfter` is `null` before the first lender balance.
 */
export function listBalanceEvents(balanceUpdates, entries) {
  const payments = entries.filter((entry) => entry.kind === 'payment');
  // The sort is stable, so a lender balance follows the payments that were saved together with it.
  const events = [
    ...payments.map((payment) => createEvent(payment, 'payment', payment.date)),
    ...balanceUpdates.map((update) => createEvent(update, 'balanceUpdate', update.asOfDate)),
  ].sort((left, right) => compareStrings(left.date, right.date) || left.recordingTime - right.recordingTime);

  let balance = null;
  for (const event of events) {
    if (event.kind === 'balanceUpdate') balance = event.record.balance;
    else if (balance !== null) balance = Math.max(0, balance - event.record.amount);
    event.balanceAfter = balance;
  }
  return events;
}

/**
 * Lists the records of a debt's lender balances and payments, newest first, each with the `kind`, `date` and
 * `balanceAfter` of `listBalanceEvents`. A lender balance also has:
 * - `change`: its difference from the running balance, or `null` for the first.
 * - `isRemovable`: false for a debt's only lender balance.
 */
export function listDebtHistory(balanceUpdates, paymentIndex, debtId) {
  const debtUpdates = balanceUpdates.filter((update) => update.debtId === debtId);
  const events = listBalanceEvents(debtUpdates, listTargetEntries(paymentIndex, debtId));

  const rows = events.map(({ record, kind, date, balanceAfter }, index) => {
    if (kind === 'payment') return { ...record, balanceAfter };

    const balanceBefore = events[index - 1]?.balanceAfter ?? null;
    const change = balanceBefore === null ? null : balanceAfter - balanceBefore;
    return { ...record, kind, date, balanceAfter, change, isRemovable: debtUpdates.length > 1 };
  });
  return rows.reverse();
}
