import { useMemo } from 'react';

import { usePlan } from '../../../hooks/usePlan';
import { selectForecastDebts, selectForecastStartMonth } from '../../../store/selectors/forecast';

/** Returns the input of `forecastPayoff` for `choices` and today's balances. */
export function useForecastInput(choices) {
  const debts = usePlan(selectForecastDebts);
  const startMonth = usePlan(selectForecastStartMonth);
  return useMemo(() => ({ ...choices, debts, startMonth }), [choices, debts, startMonth]);
}
