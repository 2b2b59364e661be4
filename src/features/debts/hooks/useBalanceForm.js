import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { getLaterDate } from '../../../domain/dates';
import { getBalanceQuestion, listUnconfirmedCommitments } from '../../../domain/debts/balanceQuestions';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { selectConfirmableCommitments } from '../../../store/selectors/commitments';

const DEFAULT_ANSWERS = { correction: true, paidOffByPlan: true, includesPlan: false };

/**
 * Returns the `form` for a lender balance of `debt`, which submits `{ balance, asOfDate, answers }`, and:
 * - `typedBalance`: the amount in its field, or `null` while that is invalid.
 * - `question`: the result of `getBalanceQuestion`, a key of `answers`, and its `unconfirmedCommitments`.
 * - `dateRange`: the `min` and `max` of `asOfDate`.
 */
export function useBalanceForm(debt, initialBalance) {
  const format = useFormat();
  const today = usePlan((state) => state.today);
  const unconfirmedCommitments = listUnconfirmedCommitments(debt, usePlan(selectConfirmableCommitments));

  // An earlier figure would not change the balance. `asOfDate` can be tomorrow in the partner's time zone.
  const dateRange = { min: debt.asOfDate, max: getLaterDate(today, debt.asOfDate) };
  const form = useSchemaForm(
    (fields) =>
      z.object({
        balance: fields.amount(),
        asOfDate: fields.date(dateRange),
        answers: z.record(z.boolean()),
      }),
    { balance: format.formatAmountInput(initialBalance), asOfDate: dateRange.max, answers: DEFAULT_ANSWERS },
  );

  const [balanceText, asOfDate] = useWatch({ control: form.control, name: ['balance', 'asOfDate'] });
  const { amount: balance = null } = format.parseAmountInput(balanceText);
  const question =
    balance === null
      ? null
      : getBalanceQuestion(debt, { balance, asOfDate }, { unconfirmedCommitments, today });

  return { form, typedBalance: balance, question, unconfirmedCommitments, dateRange };
}
