import { useTranslation } from 'react-i18next';

import HideAmountsButton from '../../../components/amounts/HideAmountsButton';
import Screen from '../../../components/layout/Screen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { usePlan } from '../../../hooks/usePlan';
import { selectScenario } from '../../../store/selectors/forecast';
import ForecastGuard from '../components/ForecastGuard';
import StrategyComparison from '../components/StrategyComparison';

/** Starts from the scenario `route.params.scenarioId`, or else from the chosen plan. */
export default function StrategyCompareScreen({ route }) {
  const { t } = useTranslation();
  const scenario = usePlan((state) => selectScenario(state, route.params?.scenarioId));
  const title = scenario?.name ?? t('forecast.title');

  return (
    <ForecastGuard header={<ScreenHeader title={title} />}>
      <Screen header={<ScreenHeader title={title} trailing={<HideAmountsButton />} />}>
        <StrategyComparison initialChoices={scenario?.choices} />
      </Screen>
    </ForecastGuard>
  );
}
