import { useScrollToTop } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import Screen from '../../../components/layout/Screen';
import TabHeader from '../../../components/layout/TabHeader';
import CoupleFeatures from '../components/CoupleFeatures';
import HistoryLinks from '../components/HistoryLinks';
import MeetingHero from '../components/MeetingHero';
import NextMoveList from '../components/NextMoveList';

export default function TogetherScreen({ navigation }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  const activityButton = (
    <IconButton
      icon={History}
      label={t('together.activity.title')}
      onPress={() => navigation.navigate('Activity')}
    />
  );

  return (
    <Screen
      ref={scrollRef}
      header={<TabHeader title={t('navigation.tabs.together')} trailing={activityButton} />}
    >
      <MeetingHero />
      <NextMoveList />
      <CoupleFeatures />
      <HistoryLinks />
    </Screen>
  );
}
