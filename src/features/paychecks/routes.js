import PaycheckHistoryScreen from './screens/PaycheckHistoryScreen';
import PaycheckPlannerScreen from './screens/PaycheckPlannerScreen';
import PayScheduleScreen from './screens/PayScheduleScreen';

export const paychecksRoutes = [
  { name: 'PaycheckPlanner', component: PaycheckPlannerScreen, presentation: 'flow' },
  { name: 'PaycheckHistory', component: PaycheckHistoryScreen },
  { name: 'PaySchedule', component: PayScheduleScreen, presentation: 'flow' },
];
