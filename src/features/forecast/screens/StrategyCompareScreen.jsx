import { useTranslation } from 'react-i18next';

import HideAmountsButton from '../../../components/HideAmountsButton';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { usePlan } from '../../../hooks/usePlan';
import { selectScenario } from '../../../store/selectors/forecast';
import ForecastGuard from '../components/ForecastGuard';
import StrategyComparison from '../components/StrategyComparison';

/** Starts from the scenario `route.params.scenarioId`, or else from the chosen plan. */
export default function StrategyCompareScreen({ route }) {
  const { t } = useTranslation();
  const scenario = usePlan((state) => selectScenario(state, route.params?.scenarioId));
  const header = (
    <ScreenHeader title={scenario?.name ?? t('forecast.title')} trailing={<HideAmountsButton />} />
  );

  return (
    <ForecastGuard header={header}>
      <Screen header={header}>
        <StrategyComparison initialChoices={scenario?.choices} />
      </Screen>
    </ForecastGuard>
  );
}
