import { compareStrings } from '../arrays';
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
 * Returns the mutable state of each debt that has a balance. `openingBalance`, `aprInForce`, `interest` and
 * `payment` describe the month that was simulated last.
 */
export function createAccounts(debts, month) {
  return debts
    .filter((debt) => debt.balance > 0)
    .map((debt) => ({
      debt,
      balance: debt.balance,
      openingBalance: debt.balance,
      aprInForce: getAprInForce(debt, month),
      interest: 0,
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
  for (const account of accounts) {
    if (account.balance > 0 && (target === null || compareAccounts(account, target) < 0)) target = account;
  }
  return target;
}

/** Pays up to `amount` down the ranking, and returns what was paid. */
function payTargets(accounts, strategy, amount) {
  let paidAmount = 0;
  while (paidAmount < amount) {
    const target = findTarget(accounts, strategy);
    if (target === null) break;

    const payment = Math.min(amount - paidAmount, target.balance);
    target.balance -= payment;
    target.payment += payment;
    paidAmount += payment;
  }
  return paidAmount;
}

/**
 * Advances `accounts` through `month`: adds interest, pays each minimum, then pays the rest of `budget` down
 * the ranking of the opening balances. Returns the month's totals as `{ interest, payment }`.
 */
export function simulateMonth(accounts, strategy, month, budget) {
  let interest = 0;
  let payment = 0;

  for (const account of accounts) {
    const { debt, balance } = account;
    if (debt.promotion) account.aprInForce = getAprInForce(debt, month);
    account.openingBalance = balance;
    account.interest = calculateMonthlyInterest(balance, account.aprInForce);
    account.payment = Math.min(debt.minimum, balance + account.interest);
    account.balance = balance + account.interest - account.payment;
    interest += account.interest;
    payment += account.payment;
  }

  if (strategy !== 'minimumsOnly') payment += payTargets(accounts, strategy, budget - payment);
  return { interest, payment };
}
