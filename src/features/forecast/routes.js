import PayoffScheduleScreen from './screens/PayoffScheduleScreen';
import ScenarioEditorScreen from './screens/ScenarioEditorScreen';
import ScenariosScreen from './screens/ScenariosScreen';
import StrategyCompareScreen from './screens/StrategyCompareScreen';

export const forecastRoutes = [
  { name: 'StrategyCompare', component: StrategyCompareScreen },
  { name: 'PayoffSchedule', component: PayoffScheduleScreen },
  { name: 'Scenarios', component: ScenariosScreen },
  { name: 'ScenarioEditor', component: ScenarioEditorScreen, presentation: 'sheet' },
];
