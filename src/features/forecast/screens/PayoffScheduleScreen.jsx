import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import EstimateDisclaimer from '../../../components/EstimateDisclaimer';
import SegmentedControl from '../../../components/form/SegmentedControl';
import ListScreen from '../../../components/layout/ListScreen';
import ScreenHeader from '../../../components/layout/ScreenHeader';
import { groupBy } from '../../../domain/arrays';
import { STRATEGIES } from '../../../domain/forecast';
import { buildPayoffSchedule } from '../../../domain/payoff/schedule';
import AssumptionsNote from '../components/AssumptionsNote';
import ForecastGuard from '../components/ForecastGuard';
import ScheduleRow from '../components/ScheduleRow';
import ScheduleSummary from '../components/ScheduleSummary';
import { useForecastInput } from '../hooks/useForecastInput';
import { useForecastText } from '../hooks/useForecastText';

/** Lists each month's payments for `route.params.choices`. */
export default function PayoffScheduleScreen({ route }) {
  const { t } = useTranslation();
  const { getStrategyName } = useForecastText();
  const [choices, setChoices] = useState(route.params.choices);
  const input = useForecastInput(choices);
  const [expandedMonth, setExpandedMonth] = useState(input.startMonth);
  const { forecast, months } = useMemo(() => buildPayoffSchedule(input), [input]);

  const monthsByYear = groupBy(months, ({ month }) => month.slice(0, 4));
  const sections = [...monthsByYear].map(([year, data]) => ({
    key: year,
    title: year,
    trailing: t('forecast.schedule.payment'),
    data,
  }));
  const strategyOptions = [
    ...STRATEGIES.map((strategy) => ({ value: strategy, label: getStrategyName(strategy) })),
    { value: 'minimumsOnly', label: t('forecast.schedule.minimums') },
  ];
  const header = <ScreenHeader title={t('forecast.schedule.title')} />;

  function renderRow(scheduleMonth) {
    const isExpanded = scheduleMonth.month === expandedMonth;
    return (
      <ScheduleRow
        scheduleMonth={scheduleMonth}
        isExpanded={isExpanded}
        onPress={() => setExpandedMonth(isExpanded ? null : scheduleMonth.month)}
      />
    );
  }

  return (
    <ForecastGuard header={header}>
      <ListScreen
        header={header}
        sections={sections}
        keyExtractor={({ month }) => month}
        renderRow={renderRow}
        ListHeaderComponent={
          <>
            <SegmentedControl
              label={t('forecast.strategies.label')}
              options={strategyOptions}
              value={choices.strategy}
              onChange={(strategy) => setChoices({ ...choices, strategy })}
            />
            <ScheduleSummary forecast={forecast} />
            <EstimateDisclaimer />
          </>
        }
        ListFooterComponent={<AssumptionsNote startMonth={input.startMonth} />}
      />
    </ForecastGuard>
  );
}
