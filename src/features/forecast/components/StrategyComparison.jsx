import { useDeferredValue, useMemo } from 'react';

import EstimateDisclaimer from '../../../components/EstimateDisclaimer';
import LapseBanner from '../../../components/pro/LapseBanner';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { sumBy } from '../../../domain/arrays';
import { compareStrategies } from '../../../domain/payoff/comparison';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useProAccess } from '../../../hooks/useProAccess';
import { useForecastInput } from '../hooks/useForecastInput';
import { useWhatIf } from '../hooks/useWhatIf';
import { useWorkingExtra } from '../hooks/useWorkingExtra';
import AssumptionsNote from './AssumptionsNote';
import DebtFreeHero from './DebtFreeHero';
import ExtraPaymentCard from './ExtraPaymentCard';
import ForecastLinks from './ForecastLinks';
import PayoffOrderSection from './PayoffOrderSection';
import PlanControls from './PlanControls';
import StrategyChartCard from './StrategyChartCard';
import StrategyPicker from './StrategyPicker';
import WhatIfSection from './WhatIfSection';
import WorkingExtraBanner from './WorkingExtraBanner';

/** The content of Strategy Compare. It requires a debt with a balance. */
export default function StrategyComparison({ initialChoices }) {
  const { isPro } = useProAccess();
  const { choices, updateChoices, hasUnsavedLumpSums } = useWhatIf(initialChoices);
  const { promptProps } = useDiscardPrompt(hasUnsavedLumpSums);
  // Deferring lets React skip the forecasts of slider steps that a fast drag has already passed.
  const input = useForecastInput(useDeferredValue(choices));
  const comparison = useMemo(() => compareStrategies(input), [input]);
  const forecast = comparison.forecasts[input.strategy];
  const workingExtra = useWorkingExtra(input, forecast);
  const changeExtra = (extraMonthly) => updateChoices({ extraMonthly });

  return (
    <>
      <LapseBanner feature="forecast" />
      <DebtFreeHero
        forecast={forecast}
        workingExtra={workingExtra}
        minimumsForecast={comparison.forecasts.minimumsOnly}
      />
      <StrategyChartCard input={input} comparison={comparison} />
      <StrategyPicker
        input={input}
        comparison={comparison}
        onChange={(strategy) => updateChoices({ strategy })}
      />
      <ExtraPaymentCard
        amount={choices.extraMonthly}
        minimumTotal={sumBy(input.debts, 'minimum')}
        isReadOnly={!isPro}
        onChange={changeExtra}
      />
      {workingExtra && (
        <WorkingExtraBanner
          outcome={forecast.outcome}
          suggestedExtra={workingExtra.suggestedExtra}
          isReadOnly={!isPro}
          onChangeExtra={changeExtra}
        />
      )}
      <EstimateDisclaimer />
      <PlanControls choices={choices} onChange={updateChoices} />
      <WhatIfSection
        input={input}
        choices={choices}
        debtFreeMonth={forecast.debtFreeMonth}
        isReadOnly={!isPro}
        onChange={updateChoices}
      />
      {input.debts.length > 1 && <PayoffOrderSection debts={input.debts} forecasts={comparison.forecasts} />}
      <ForecastLinks choices={choices} />
      <AssumptionsNote startMonth={input.startMonth} />
      <ConfirmSheet {...promptProps} />
    </>
  );
}
