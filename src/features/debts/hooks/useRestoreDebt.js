import { useTranslation } from 'react-i18next';

import { buildRestoreDebtChanges } from '../../../domain/debts/debtChanges';
import { MAX_DEBT_COUNT } from '../../../domain/limits';
import { usePlan } from '../../../hooks/usePlan';
import { useRestoreTarget } from '../../../hooks/useRestoreTarget';
import { useToast } from '../../../hooks/useToast';
import { selectIsDebtLimitReached } from '../../../store/selectors/limits';

/** Returns `restoreDebt(debt)`, which explains the limit instead when the plan is full. */
export function useRestoreDebt() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const restoreTarget = useRestoreTarget();
  const isLimitReached = usePlan(selectIsDebtLimitReached);

  return function restoreDebt(debt) {
    if (isLimitReached) {
      showToast(t('debts.limitReached', { max: MAX_DEBT_COUNT }), { tone: 'error' });
      return;
    }
    restoreTarget(debt, buildRestoreDebtChanges(debt.id));
  };
}
