import { useMemo } from 'react';

import EstimateDisclaimer from '../../../components/EstimateDisclaimer';
import LapseBanner from '../../../components/pro/LapseBanner';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { compareStrategies } from '../../../domain/payoff/comparison';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useProAccess } from '../../../hooks/useProAccess';
import { useForecastInput } from '../hooks/useForecastInput';
import { useWhatIf } from '../hooks/useWhatIf';
import AssumptionsNote from './AssumptionsNote';
import ForecastLinks from './ForecastLinks';
import ForecastOverview from './ForecastOverview';
import PayoffOrderSection from './PayoffOrderSection';
import PlanControls from './PlanControls';
import WhatIfSection from './WhatIfSection';

/** The content of Strategy Compare. It requires a debt with a balance. */
export default function StrategyComparison({ initialChoices }) {
  const { isPro } = useProAccess();
  const { choices, updateChoices, hasUnsavedLumpSums } = useWhatIf(initialChoices);
  const { promptProps } = useDiscardPrompt(hasUnsavedLumpSums);
  const input = useForecastInput(choices);
  const comparison = useMemo(() => compareStrategies(input), [input]);

  return (
    <>
      <LapseBanner feature="forecast" />
      <ForecastOverview input={input} comparison={comparison} isReadOnly={!isPro} onChange={updateChoices} />
      <EstimateDisclaimer />
      <PlanControls choices={choices} onChange={updateChoices} />
      <WhatIfSection
        input={input}
        choices={choices}
        debtFreeMonth={comparison.forecasts[input.strategy].debtFreeMonth}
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
