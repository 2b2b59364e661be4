// The loops here run for each month on every slider step. They use indexes, because without a JIT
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

function sortAccounts(accounts, strategy) {
  return accounts.sort(strategy === 'snowball' ? compareForSnowball : compareForAvalanche);
}

/**
 * Returns the mutable state of each debt that has a balance. `openingBalance` and `aprInForce` describe the
 * month that was simulated last.
 */
export function createAccounts(debts, startMonth) {
  function createAccount(debt) {
    const { balance, minimum, promotion } = debt;
    const aprInForce = getAprInForce(debt, startMonth);
    const promotionMonthCount = promotion ? countMonthsBetween(startMonth, promotion.endMonth) + 1 : 0;
    return { debt, balance, openingBalance: balance, minimum, aprInForce, promotionMonthCount };
  }
  return debts.filter((debt) => debt.balance > 0).map(createAccount);
}

/** Lists the debts that have a balance in the order in which `strategy` targets them in `month`. */
export function rankDebts(debts, strategy, month) {
  return sortAccounts(createAccounts(debts, month), strategy).map((account) => account.debt);
}

/** Pays up to `amount` down `rankedAccounts`, and returns what was paid. */
function payInOrder(rankedAccounts, amount) {
  let paidAmount = 0;
  for (let index = 0; index < rankedAccounts.length && paidAmount < amount; index += 1) {
    const account = rankedAccounts[index];
    const payment = Math.min(amount - paidAmount, account.balance);
    account.balance -= payment;
    paidAmount += payment;
  }
  return paidAmount;
}

/**
 * Advances `accounts` through the month at `monthIndex`: adds interest, pays each minimum, then pays the rest
 * of `budget` down the ranking of the opening balances. Returns the month's total `interest` and `payment`,
 * and `mayHavePayoff`, which is false when no account can have reached 0.
 */
export function simulateMonth(accounts, strategy, monthIndex, budget) {
  const isSnowball = strategy === 'snowball';
  const previousTarget = accounts[0];
  let targetCandidateCount = 0;
  let totalInterest = 0;
  let minimumTotal = 0;
  let mayHavePayoff = false;

  for (let index = 0; index < accounts.length; index += 1) {
    const account = accounts[index];
    if (monthIndex === account.promotionMonthCount) account.aprInForce = account.debt.aprMilliPercent;

    const { balance, minimum, aprInForce } = account;
    const interest = calculateMonthlyInterest(balance, aprInForce);
    const amountOwed = balance + interest;
    const payment = amountOwed < minimum ? amountOwed : minimum;
    account.openingBalance = balance;
    account.balance = amountOwed - payment;
    totalInterest += interest;
    minimumTotal += payment;

    if (payment === amountOwed) mayHavePayoff = true;
    if (isSnowball ? balance <= previousTarget.openingBalance : aprInForce >= previousTarget.aprInForce) {
      targetCandidateCount += 1;
    }
  }

  const extra = strategy === 'minimumsOnly' ? 0 : budget - minimumTotal;
  // In most months the target is unchanged and takes the whole extra, which needs no sort.
  if (extra === 0 || (targetCandidateCount === 1 && previousTarget.balance > extra)) {
    previousTarget.balance -= extra;
    return { interest: totalInterest, payment: minimumTotal + extra, mayHavePayoff };
  }
  const paidExtra = payInOrder(sortAccounts(accounts, strategy), extra);
  return { interest: totalInterest, payment: minimumTotal + paidExtra, mayHavePayoff: true };
}

/** Removes the accounts that have reached 0 from `accounts`, and returns the ids of their debts. */
export function removePaidAccounts(accounts) {
  const debtIds = [];
  for (let index = accounts.length - 1; index >= 0; index -= 1) {
    if (accounts[index].balance > 0) continue;
    debtIds.push(accounts[index].debt.id);
    accounts.splice(index, 1);
  }
  return debtIds;
}
