import { sumBy } from '../arrays';

/** Returns the balance of `debt` beyond the open lines of other paychecks and the minimums of `plan`. */
export function calculateUnassignedBalance(ledger, plan, debt) {
  const otherLines = ledger.unsettledCommitments
    .filter((commitment) => commitment.targetId === debt.id)
    .flatMap((commitment) => commitment.lines)
    .filter((line) => line.paycheckId !== plan.paycheckId);
  const protectedLines = plan.protectedLines.filter((line) => line.targetId === debt.id);
  return Math.max(
    0,
    debt.balance - sumBy(otherLines, 'openAmount') - sumBy(protectedLines, 'requiredAmount'),
  );
}
