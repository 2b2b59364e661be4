import Screen from '../../../components/layout/Screen';
import { usePlan } from '../../../hooks/usePlan';
import { selectIsFirstRun } from '../../../store/selectors/home';
import Dashboard from '../components/Dashboard';
import FirstRun from '../components/firstRun/FirstRun';
import HomeHeader from '../components/HomeHeader';

export default function HomeScreen() {
  const isFirstRun = usePlan(selectIsFirstRun);

  // The key resets the scroll offset when the dashboard replaces the checklist.
  return (
    <Screen key={String(isFirstRun)} header={<HomeHeader isFirstRun={isFirstRun} />}>
      {isFirstRun ? <FirstRun /> : <Dashboard />}
    </Screen>
  );
}
