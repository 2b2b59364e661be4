import CommitmentsScreen from './screens/CommitmentsScreen';
import HomeCardsScreen from './screens/HomeCardsScreen';
import HomeScreen from './screens/HomeScreen';
import UpcomingScreen from './screens/UpcomingScreen';

export const homeRoutes = [
  { name: 'Home', component: HomeScreen, tab: true },
  { name: 'Commitments', component: CommitmentsScreen },
  { name: 'Upcoming', component: UpcomingScreen },
  { name: 'HomeCards', component: HomeCardsScreen },
];
