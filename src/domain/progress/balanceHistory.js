import { addMonths, getMonth, listMonths } from '../dates';
import { listDebtHistory } from '../debts/debtHistory';

function listBalanceChanges(balanceUpdates, paymentIndex, debtId) {
  return listDebtHistory(balanceUpdates, paymentIndex, debtId)
    .filter((row) => row.balanceAfter !== null)
    .reverse();
}

/**
 * Returns `{ startMonth, amounts }`: the total of `debts` at the end of each month from `startMonth` through
 * the month of `today`. `amounts[0]` is the opening total, so `startMonth` precedes every lender balance.
 * Before its first lender balance a debt counts at that balance: entering an old debt is not new borrowing.
 */
export function buildBalanceHistory(debts, balanceUpdates, paymentIndex, today) {
  const histories = debts.map((debt) => listBalanceChanges(balanceUpdates, paymentIndex, debt.id));
  const [firstDate] = [today, ...histories.map((rows) => rows[0].date)].sort();
  const months = listMonths(addMonths(getMonth(firstDate), -1), getMonth(today));
  const amounts = months.map(() => 0);

  for (const rows of histories) {
    const closingBalancesByMonth = new Map(rows.map((row) => [getMonth(row.date), row.balanceAfter]));
    let balance = rows[0].balanceAfter;
    months.forEach((month, index) => {
      balance = closingBalancesByMonth.get(month) ?? balance;
      amounts[index] += balance;
    });
  }
  return { startMonth: months[0], amounts };
}
