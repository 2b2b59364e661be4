import DebtProgressScreen from './screens/DebtProgressScreen';
import InsightsScreen from './screens/InsightsScreen';

export const progressRoutes = [
  { name: 'DebtProgress', component: DebtProgressScreen },
  { name: 'Insights', component: InsightsScreen },
];
