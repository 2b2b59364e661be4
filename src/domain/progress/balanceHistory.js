import { groupBy } from '../arrays';
import { addMonths, getMonth, listMonths } from '../dates';
import { listBalanceEvents } from '../debts/debtHistory';
import { listTargetEntries } from '../payments/paymentIndex';

/**
 * Returns `{ startMonth, amounts }`: the total of `debts` at the end of each month from `startMonth` through
 * the month of `today`. `amounts[0]` is the opening total, so `startMonth` precedes every lender balance.
 * Before its first lender balance a debt counts at that balance: entering an old debt is not new borrowing.
 */
export function buildBalanceHistory(debts, balanceUpdates, paymentIndex, today) {
  const updatesByDebtId = groupBy(balanceUpdates, (update) => update.debtId);
  const histories = debts.map(({ id }) => {
    const events = listBalanceEvents(updatesByDebtId.get(id), listTargetEntries(paymentIndex, id));
    return events.slice(events.findIndex((event) => event.kind === 'balanceUpdate'));
  });
  const [firstDate] = [today, ...histories.map((events) => events[0].date)].sort();
  const months = listMonths(addMonths(getMonth(firstDate), -1), getMonth(today));
  const amounts = months.map(() => 0);

  for (const events of histories) {
    const closingBalancesByMonth = new Map(events.map((event) => [getMonth(event.date), event.balanceAfter]));
    let balance = events[0].balanceAfter;
    months.forEach((month, index) => {
      balance = closingBalancesByMonth.get(month) ?? balance;
      amounts[index] += balance;
    });
  }
  return { startMonth: months[0], amounts };
}
