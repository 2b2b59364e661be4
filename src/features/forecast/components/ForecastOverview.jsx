import { useState } from 'react';

import { sumBy } from '../../../domain/arrays';
import { compareStrategies } from '../../../domain/payoff/comparison';
import { useWorkingExtra } from '../hooks/useWorkingExtra';
import DebtFreeHero from './DebtFreeHero';
import ExtraPaymentCard from './ExtraPaymentCard';
import StrategyChartCard from './StrategyChartCard';
import StrategyPicker from './StrategyPicker';
import WorkingExtraBanner from './WorkingExtraBanner';

/**
 * The part of Strategy Compare that follows the slider. `comparison` is that of `input`. A drag calls
 * `onChange(values)` only on release, so that its steps do not render the rest of the screen.
 */
export default function ForecastOverview({ input, comparison, isReadOnly, onChange }) {
  const [draggedExtra, setDraggedExtra] = useState(null);
  const { minimumsOnly } = comparison.forecasts;
  const extraMonthly = draggedExtra ?? input.extraMonthly;
  const shownComparison =
    draggedExtra === null ? comparison : compareStrategies({ ...input, extraMonthly }, minimumsOnly);
  const forecast = shownComparison.forecasts[input.strategy];
  const workingExtra = useWorkingExtra(input, forecast);

  function changeExtra(amount) {
    setDraggedExtra(null);
    onChange({ extraMonthly: amount });
  }

  return (
    <>
      <DebtFreeHero forecast={forecast} workingExtra={workingExtra} minimumsForecast={minimumsOnly} />
      <StrategyChartCard input={input} comparison={shownComparison} />
      <StrategyPicker
        input={input}
        comparison={shownComparison}
        onChange={(strategy) => onChange({ strategy })}
      />
      <ExtraPaymentCard
        amount={extraMonthly}
        minimumTotal={sumBy(input.debts, 'minimum')}
        isReadOnly={isReadOnly}
        onDrag={setDraggedExtra}
        onChange={changeExtra}
      />
      {workingExtra && (
        <WorkingExtraBanner
          outcome={forecast.outcome}
          suggestedExtra={workingExtra.suggestedExtra}
          isReadOnly={isReadOnly}
          onChangeExtra={changeExtra}
        />
      )}
    </>
  );
}
