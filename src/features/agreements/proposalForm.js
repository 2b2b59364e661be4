import { z } from 'zod/v3';

import { getReviewDate } from '../../domain/agreements/agreementChanges';
import {
  calculateIncomeShare,
  estimateMonthlyIncome,
  EVEN_SHARE,
  parseShare,
  TOTAL_SHARE,
} from '../../domain/agreements/shares';
import { addDays } from '../../domain/dates';

/** Starts from the open proposal of `summary`, else from its agreement in force, else from an even split. */
export function getProposalDefaults(
  { debt, agreement, proposal, isAwaitingUser },
  { members, today, format },
) {
  const terms = proposal ?? agreement;
  const firstShare = terms?.shares[members[0].id] ?? EVEN_SHARE;
  const [firstIncome, secondIncome] = members.map((member) => estimateMonthlyIncome(member.paySchedule));
  // Incomes are not stored, so a split that the pay schedules no longer give opens as a custom one.
  const hasIncomeChanged =
    terms?.splitMethod === 'income' && calculateIncomeShare(firstIncome, secondIncome) !== firstShare;

  return {
    borrowerId: (proposal ?? debt).borrowerId,
    splitMethod: hasIncomeChanged ? 'custom' : (terms?.splitMethod ?? 'even'),
    firstIncome: format.formatAmountInput(firstIncome),
    secondIncome: format.formatAmountInput(secondIncome),
    firstShare: String(firstShare),
    secondShare: String(TOTAL_SHARE - firstShare),
    reviewBy: proposal?.reviewBy > today ? proposal.reviewBy : getReviewDate(today),
    note: proposal && !isAwaitingUser ? proposal.note : '',
  };
}

/** Returns the first member's share for the unparsed form `values`, or `null` while they are incomplete. */
export function getFirstShare(values, format) {
  if (values.splitMethod === 'even') return EVEN_SHARE;
  if (values.splitMethod === 'custom') return parseShare(values.firstShare);

  const parseIncome = (text) => format.parseAmountInput(text).amount ?? null;
  return calculateIncomeShare(parseIncome(values.firstIncome), parseIncome(values.secondIncome));
}

export function buildProposalSchema(fields, values, { t, today, format }) {
  const share = z.string().refine((text) => parseShare(text) !== null, t('agreements.editor.shareInvalid'));
  const isFirstIncomeZero = format.parseAmountInput(values.firstIncome).amount === 0;
  const fieldsBySplitMethod = {
    even: {},
    income: {
      firstIncome: fields.amount(),
      secondIncome: fields
        .amount()
        .refine((amount) => amount > 0 || !isFirstIncomeZero, t('agreements.editor.incomeZero')),
    },
    custom: { firstShare: share, secondShare: share },
  };

  return z.object({
    borrowerId: z.string().nullable(),
    splitMethod: z.string(),
    ...fieldsBySplitMethod[values.splitMethod],
    reviewBy: fields.date({ min: addDays(today, 1) }),
    note: fields.note(),
  });
}
