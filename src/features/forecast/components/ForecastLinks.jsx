import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';

import Icon from '../../../components/Icon';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import { usePlan } from '../../../hooks/usePlan';
import { useProAccess } from '../../../hooks/useProAccess';
import { selectScenarios } from '../../../store/selectors/forecast';

/** Links to the schedule of `choices`, the saved scenarios, progress and insights. */
export default function ForecastLinks({ choices }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openProRoute } = useProAccess();
  const scenarioCount = usePlan(selectScenarios).length;

  const links = [
    {
      icon: CalendarRange,
      title: t('forecast.schedule.title'),
      onPress: () => navigation.navigate('PayoffSchedule', { choices }),
    },
    {
      icon: Layers,
      title: t('forecast.scenarios.title'),
      trailing: scenarioCount > 0 && String(scenarioCount),
      onPress: () => navigation.navigate('Scenarios', undefined, { pop: true }),
    },
    {
      icon: TrendingDown,
      title: t('forecast.links.progress'),
      onPress: () => openProRoute('progress', 'DebtProgress'),
    },
    {
      icon: Lightbulb,
      title: t('forecast.links.insights'),
      onPress: () => openProRoute('insights', 'Insights'),
    },
  ];

  return (
    <Section title={t('forecast.links.title')}>
      <RowGroup>
        {links.map(({ icon, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            leading={<Icon icon={icon} color="primaryText" />}
            hasChevron
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
