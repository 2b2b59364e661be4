import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

import Screen from '../../../components/layout/Screen';
import { usePlan } from '../../../hooks/usePlan';
import { selectIsFirstRun } from '../../../store/selectors/home';
import FirstRun from '../components/firstRun/FirstRun';
import HomeHeader from '../components/HomeHeader';
import HomeOverview from '../components/HomeOverview';

export default function HomeScreen() {
  const isFirstRun = usePlan(selectIsFirstRun);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  // The key resets the scroll offset when the overview replaces the checklist.
  return (
    <Screen key={String(isFirstRun)} ref={scrollViewRef} header={<HomeHeader isFirstRun={isFirstRun} />}>
      {isFirstRun ? <FirstRun /> : <HomeOverview />}
    </Screen>
  );
}
