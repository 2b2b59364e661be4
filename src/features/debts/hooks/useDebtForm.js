import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { DEBT_TYPES, getMinimumError } from '../../../domain/debts/debtChanges';
import { useFormat } from '../../../hooks/useFormat';
import { usePlan } from '../../../hooks/usePlan';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { selectUserId } from '../../../store/selectors/members';

/** Returns the form for `debt`, or for a new debt when it is `null`. It submits the values of a debt. */
export function useDebtForm(debt) {
  const { t } = useTranslation();
  const format = useFormat();
  const userId = usePlan(selectUserId);

  function buildMinimumSchema(fields, balanceText) {
    const { amount: balance, error } = format.parseAmountInput(balanceText);
    if (error) return fields.amount();

    const isUnchanged = (minimum) => minimum === debt?.minimum;
    return fields
      .amount()
      .refine(
        (minimum) => getMinimumError(minimum, balance) !== 'notPositive',
        t('forms.errors.amountZero', { zero: format.formatUnmaskedAmount(0) }),
      )
      .refine(
        (minimum) => isUnchanged(minimum) || getMinimumError(minimum, balance) !== 'exceedsBalance',
        t('debts.editor.minimumAboveBalance', { balance: format.formatAmount(balance) }),
      );
  }

  function buildSchema(fields, inputs) {
    return z.object({
      name: fields.name(),
      type: z.enum(DEBT_TYPES),
      balance: fields.amount(),
      aprMilliPercent: fields.apr(),
      minimum: buildMinimumSchema(fields, inputs.balance),
      dueDay: fields.dueDay(),
      borrowerId: z.string().nullable(),
      promotion: inputs.hasPromotion
        ? z.object({ aprMilliPercent: fields.apr(), endMonth: fields.month() })
        : z.any().transform(() => null),
    });
  }

  return useSchemaForm(buildSchema, {
    name: debt?.name ?? '',
    type: debt?.type ?? 'card',
    balance: format.formatAmountInput(debt?.balance),
    aprMilliPercent: format.formatPercentInput(debt?.aprMilliPercent),
    minimum: format.formatAmountInput(debt?.minimum),
    dueDay: debt?.dueDay ?? null,
    borrowerId: debt ? debt.borrowerId : userId,
    hasPromotion: Boolean(debt?.promotion),
    promotion: {
      aprMilliPercent: format.formatPercentInput(debt?.promotion?.aprMilliPercent ?? 0),
      endMonth: debt?.promotion?.endMonth ?? null,
    },
  });
}
