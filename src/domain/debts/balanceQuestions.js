// A lower lender balance has several possible causes, and each leads to different figures.

import { sumBy } from '../arrays';

/**
 * Whether `balance` lowers the highest lender balance of `debt` on that balance's own date, with no payment
 * since. If the earlier figure was mistyped, the difference must not count as paid off.
 */
export function isLikelyCorrection(debt, { balance, asOfDate }) {
  const isUnchangedSinceEntry = asOfDate === debt.asOfDate && debt.balance === debt.highestBalance;
  return isUnchangedSinceEntry && balance > 0 && balance < debt.balance;
}

/**
 * Lists those of `confirmableCommitments` that may have been paid to `debt` without being confirmed. There are
 * none when its confirmed payments already reach 0.
 */
export function listUnconfirmedCommitments(debt, confirmableCommitments) {
  return debt.balance > 0 ? confirmableCommitments.filter(({ targetId }) => targetId === debt.id) : [];
}

/**
 * Returns what to ask before recording `balance` for `debt`, or `null`:
 * - 'correction': whether it replaces a mistyped figure.
 * - 'paidOffByPlan': whether `unconfirmedCommitments` were paid. If not, their money is released.
 * - 'includesPlan': whether it includes `unconfirmedCommitments`. Confirming them later would count them twice.
 */
export function getBalanceQuestion(debt, { balance, asOfDate }, { unconfirmedCommitments, today }) {
  const matchesPlan = debt.balance - balance === sumBy(unconfirmedCommitments, 'openAmount');
  if (!matchesPlan && isLikelyCorrection(debt, { balance, asOfDate })) return 'correction';
  if (unconfirmedCommitments.length === 0) return null;
  if (balance === 0) return 'paidOffByPlan';
  // An older statement can precede the payments, whose dates then decide whether it includes them.
  return balance < debt.balance && asOfDate >= today ? 'includesPlan' : null;
}
