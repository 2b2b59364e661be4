import { useMemo } from 'react';

import { getMinorUnitScale } from '../../../domain/currencies';
import { findWorkingExtra } from '../../../domain/payoff/solver';
import { usePlan } from '../../../hooks/usePlan';
import { selectCurrency } from '../../../store/selectors/settings';

/** Returns the result of `findWorkingExtra` for `input`, or `null` when its `forecast` already pays off. */
export function useWorkingExtra({ debts, strategy, startMonth, lumpSums }, forecast) {
  const unit = getMinorUnitScale(usePlan(selectCurrency));
  const isPaidOff = forecast.outcome === 'paidOff';

  // The result does not depend on `extraMonthly`, so a slider step does not repeat the search.
  return useMemo(
    () => (isPaidOff ? null : findWorkingExtra({ debts, strategy, startMonth, lumpSums }, unit)),
    [isPaidOff, debts, strategy, startMonth, lumpSums, unit],
  );
}
