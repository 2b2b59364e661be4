import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import EstimateDisclaimer from '../../../components/EstimateDisclaimer';
import EmptyState from '../../../components/feedback/EmptyState';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import LapseBanner from '../../../components/pro/LapseBanner';
import { usePlan } from '../../../hooks/usePlan';
import { selectScenarioForecasts } from '../../../store/selectors/forecast';
import ForecastGuard from '../components/ForecastGuard';
import ScenarioChartCard from '../components/ScenarioChartCard';
import ScenarioRow from '../components/ScenarioRow';

const MAX_COMPARED_COUNT = 2;

/** Lists both partners' scenarios, and compares two of them: the newest, until others are selected. */
export default function ScenariosScreen({ navigation }) {
  const { t } = useTranslation();
  const scenarios = usePlan(selectScenarioForecasts);
  const [selectedIds, setSelectedIds] = useState([]);
  const listRef = useRef(null);

  const getSelectionIndex = (scenario) => selectedIds.lastIndexOf(scenario.id);
  const comparedScenarios = [...scenarios]
    .sort((left, right) => getSelectionIndex(left) - getSelectionIndex(right))
    .slice(-MAX_COMPARED_COUNT);
  const header = <ScreenHeader title={t('forecast.scenarios.title')} />;

  function compareScenario(scenario) {
    setSelectedIds([...selectedIds, scenario.id]);
    listRef.current.scrollToOffset({ offset: 0 });
  }

  function renderRow(scenario) {
    return (
      <ScenarioRow
        scenario={scenario}
        onCompare={comparedScenarios.includes(scenario) ? undefined : () => compareScenario(scenario)}
      />
    );
  }

  return (
    <ForecastGuard header={header}>
      <ListScreen
        ref={listRef}
        header={header}
        data={[...scenarios].reverse()}
        renderRow={renderRow}
        ListHeaderComponent={
          <>
            <LapseBanner feature="forecast" />
            {scenarios.length > 0 && <ScenarioChartCard scenarios={comparedScenarios} />}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="chart"
            title={t('forecast.scenarios.empty.title')}
            message={t('forecast.scenarios.empty.message')}
            action={{ label: t('forecast.scenarios.empty.action'), onPress: () => navigation.goBack() }}
          />
        }
        ListFooterComponent={<EstimateDisclaimer />}
      />
    </ForecastGuard>
  );
}
