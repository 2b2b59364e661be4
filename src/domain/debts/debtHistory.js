import { compareChronologically } from '../arrays';
import { listTargetEntries } from '../payments/paymentIndex';

export function omitRemovedUpdates(balanceUpdates, debts) {
  const removedIds = new Set(debts.flatMap((debt) => debt.removedUpdateIds ?? []));
  return balanceUpdates.filter((update) => !removedIds.has(update.id));
}

/**
 * Lists a debt's lender balances and payments, newest first. Every row has `id`, `kind`, `date`,
 * `createdBy`, `isPending` and `balanceAfter`:
 * - kind 'balanceUpdate' adds `change`, its difference from the running balance (`null` for the first),
 *   and `isRemovable`, which is false for a debt's only lender balance.
 * - kind 'payment' adds the fields of an entry. `balanceAfter` is `null` before the first lender balance.
 */
export function listDebtHistory(balanceUpdates, paymentIndex, debtId) {
  const updates = balanceUpdates
    .filter((update) => update.debtId === debtId)
    .map((update) => ({ ...update, kind: 'balanceUpdate', date: update.asOfDate }));
  const payments = listTargetEntries(paymentIndex, debtId).filter((entry) => entry.kind === 'payment');

  // A payoff and the payments that it confirms share one recording time, and the sort keeps it after them.
  const events = [
    ...updates.filter((update) => update.balance > 0),
    ...payments,
    ...updates.filter((update) => update.balance === 0),
  ];

  const rows = [];
  let balance = null;
  for (const event of events.sort(compareChronologically)) {
    if (event.kind === 'balanceUpdate') {
      const change = balance === null ? null : event.balance - balance;
      balance = event.balance;
      rows.push({ ...event, change, balanceAfter: balance, isRemovable: updates.length > 1 });
    } else {
      balance = balance === null ? null : Math.max(0, balance - event.amount);
      rows.push({ ...event, balanceAfter: balance });
    }
  }
  return rows.reverse();
}
