// The loops here run per debt and month on every slider step. They use indexes, because without a JIT
// compiler an iterator or a month string costs more than the arithmetic.

import { compareStrings } from '../arrays';
import { countMonthsBetween } from '../dates';
import { calculateMonthlyInterest, getAprInForce } from '../interest';

function compareForAvalanche(left, right) {
  return (
    right.aprInForce - left.aprInForce ||
    left.openingBalance - right.openingBalance ||
    compareStrings(left.debt.id, right.debt.id)
  );
}

function compareForSnowball(left, right) {
  return left.openingBalance - right.openingBalance || compareForAvalanche(left, right);
}

const COMPARATORS_BY_STRATEGY = { avalanche: compareForAvalanche, snowball: compareForSnowball };

/**
 * Returns the mutable state of each debt that has a balance. `openingBalance`, `aprInForce` and `payment`
 * describe the month that was simulated last.
 */
export function createAccounts(debts, startMonth) {
  return debts
    .filter((debt) => debt.balance > 0)
    .map((debt) => ({
      debt,
      balance: debt.balance,
      openingBalance: debt.balance,
      aprInForce: getAprInForce(debt, startMonth),
      promotionMonthCount: debt.promotion ? countMonthsBetween(startMonth, debt.promotion.endMonth) + 1 : 0,
      payment: 0,
    }));
}

/** Lists the debts that have a balance in the order in which `strategy` targets them in `month`. */
export function rankDebts(debts, strategy, month) {
  return createAccounts(debts, month)
    .sort(COMPARATORS_BY_STRATEGY[strategy])
    .map((account) => account.debt);
}

// A month rarely reaches a second target, so a scan is cheaper than sorting the accounts.
function findTarget(accounts, strategy) {
  const compareAccounts = COMPARATORS_BY_STRATEGY[strategy];
  let target = null;
  for (let index = 0; index < accounts.length; index += 1) {
    const account = accounts[index];
    if (account.balance > 0 && (target === null || compareAccounts(account, target) < 0)) target = account;
  }
  return target;
}

/**
 * Advances `accounts` through the month at `monthIndex`: adds interest, pays each minimum, then pays the rest
 * of `budget` down the ranking of the opening balances. Returns the month's total `interest` and `payment`,
 * and `hasPayoff`: whether an account reached 0.
 */
export function simulateMonth(accounts, strategy, monthIndex, budget) {
  let totalInterest = 0;
  let totalPayment = 0;
  let hasPayoff = false;

  for (let index = 0; index < accounts.length; index += 1) {
    const account = accounts[index];
    const { debt, balance } = account;
    if (monthIndex === account.promotionMonthCount) account.aprInForce = debt.aprMilliPercent;

    const interest = calculateMonthlyInterest(balance, account.aprInForce);
    const isLastPayment = balance + interest <= debt.minimum;
    const payment = isLastPayment ? balance + interest : debt.minimum;
    account.openingBalance = balance;
    account.payment = payment;
    account.balance = balance + interest - payment;
    totalInterest += interest;
    totalPayment += payment;
    if (isLastPayment) hasPayoff = true;
  }

  while (strategy !== 'minimumsOnly' && totalPayment < budget) {
    const target = findTarget(accounts, strategy);
    if (target === null) break;

    const payment = Math.min(budget - totalPayment, target.balance);
    target.balance -= payment;
    target.payment += payment;
    totalPayment += payment;
    if (target.balance === 0) hasPayoff = true;
  }
  return { interest: totalInterest, payment: totalPayment, hasPayoff };
}
