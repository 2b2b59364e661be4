import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import IconTile from '../../../components/IconTile';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';

export default function HistoryLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('together.history.title')}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={CalendarCheck} />}
          title={t('meetings.history.title')}
          subtitle={t('together.history.meetingsHint')}
          hasChevron
          onPress={() => navigation.navigate('MeetingHistory')}
        />
        <ListRow
          leading={<IconTile icon={History} />}
          title={t('together.activity.title')}
          subtitle={t('together.history.activityHint')}
          hasChevron
          onPress={() => navigation.navigate('Activity')}
        />
      </RowGroup>
    </Section>
  );
}
