// The loops here run per debt and month on every slider step. They use indexes, because without a JIT
// compiler an iterator or a month string costs more than the arithmetic.

import { compareStrings } from '../arrays';
import { countMonthsBetween } from '../dates';
import { calculateMonthlyInterest, getAprInForce } from '../interest';

function compareAccounts(left, right) {
  return (
    left.rank - right.rank ||
    right.aprInForce - left.aprInForce ||
    left.openingBalance - right.openingBalance ||
    compareStrings(left.debt.id, right.debt.id)
  );
}

/**
 * Returns the mutable state of each debt that has a balance, in the order in which `strategy` targets them
 * in `startMonth`. The lowest `rank` is the target. `rank`, `openingBalance`, `aprInForce` and `payment`
 * describe the month that was simulated last.
 */
export function createAccounts(debts, strategy, startMonth) {
  function createAccount(debt) {
    const { balance, minimum, promotion } = debt;
    const aprInForce = getAprInForce(debt, startMonth);
    const promotionMonthCount = promotion ? countMonthsBetween(startMonth, promotion.endMonth) + 1 : 0;
    const rank = strategy === 'snowball' ? balance : -aprInForce;
    return {
      debt,
      balance,
      minimum,
      aprInForce,
      promotionMonthCount,
      rank,
      openingBalance: balance,
      payment: 0,
    };
  }
  return debts
    .filter((debt) => debt.balance > 0)
    .map(createAccount)
    .sort(compareAccounts);
}

/** Lists the debts that have a balance in the order in which `strategy` targets them in `month`. */
export function rankDebts(debts, strategy, month) {
  return createAccounts(debts, strategy, month).map((account) => account.debt);
}

// A month rarely reaches a second target, so a scan is cheaper than sorting the accounts again.
function findTarget(accounts) {
  let target = null;
  let lowestRank = Infinity;
  for (let index = 0; index < accounts.length; index += 1) {
    const account = accounts[index];
    if (account.rank > lowestRank || account.balance === 0) continue;
    if (target === null || compareAccounts(account, target) < 0) {
      target = account;
      lowestRank = account.rank;
    }
  }
  return target;
}

/**
 * Advances `accounts` through the month at `monthIndex`: adds interest, pays each minimum, then pays the rest
 * of `budget` down the ranking of the opening balances. Returns the month's total `interest` and `payment`,
 * and `hasPayoff`: whether an account reached 0.
 */
export function simulateMonth(accounts, strategy, monthIndex, budget) {
  const isSnowball = strategy === 'snowball';
  let totalInterest = 0;
  let totalPayment = 0;
  let hasPayoff = false;

  for (let index = 0; index < accounts.length; index += 1) {
    const account = accounts[index];
    if (monthIndex === account.promotionMonthCount) account.aprInForce = account.debt.aprMilliPercent;

    const { balance, minimum, aprInForce } = account;
    const interest = calculateMonthlyInterest(balance, aprInForce);
    const amountOwed = balance + interest;
    const payment = amountOwed < minimum ? amountOwed : minimum;
    account.rank = isSnowball ? balance : -aprInForce;
    account.openingBalance = balance;
    account.payment = payment;
    account.balance = amountOwed - payment;
    totalInterest += interest;
    totalPayment += payment;
    if (payment === amountOwed) hasPayoff = true;
  }

  while (strategy !== 'minimumsOnly' && totalPayment < budget) {
    const target = findTarget(accounts);
    if (target === null) break;

    const payment = Math.min(budget - totalPayment, target.balance);
    target.balance -= payment;
    target.payment += payment;
    totalPayment += payment;
    if (target.balance === 0) hasPayoff = true;
  }
  return { interest: totalInterest, payment: totalPayment, hasPayoff };
}
