import { sumExpectedPay } from '../paydays';
import { allocateInOrder, sumLineAmounts } from './planAmounts';

// Returns the due date by which the unfunded obligations exceed the expected pay the most, and that excess.
function findLargestDeficit({ setAsideLines, expectedPaydays }) {
  let largestDeficit = { amount: 0, dueDate: null };
  let requiredTotal = 0;

  for (const { requiredAmount, dueDate } of setAsideLines) {
    requiredTotal += requiredAmount;
    const amount = requiredTotal - sumExpectedPay(expectedPaydays, dueDate);
    if (requiredAmount > 0 && amount > largestDeficit.amount) largestDeficit = { amount, dueDate };
  }
  return largestDeficit;
}

/**
 * Returns `null` unless later pay will not cover the obligations of the next 35 days. Otherwise returns:
 * - `amount`, and the set-aside `lines` that would get it, largest obligation first.
 * - `amounts`: `input.amounts` with the suggestion accepted.
 */
export function suggestSetAside(plan, input) {
  if (plan.nextPayday === null) return null;

  const deficit = findLargestDeficit(plan);
  const availableAmount = input.paycheckAmount - sumLineAmounts(plan.protectedLines, input.amounts);
  const amount = Math.min(deficit.amount, availableAmount);
  if (amount <= 0) return null;

  const candidateLines = plan.setAsideLines
    .filter((line) => line.dueDate <= deficit.dueDate)
    .sort((left, right) => right.requiredAmount - left.requiredAmount);
  const suggestedAmounts = allocateInOrder(candidateLines, amount, (line) => line.requiredAmount);

  return {
    amount,
    lines: candidateLines.filter((line) => suggestedAmounts[line.key] > 0),
    amounts: { ...input.amounts, ...suggestedAmounts },
  };
}
