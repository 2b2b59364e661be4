import { selectAwaitingUserCount } from '../../store/selectors/activity';
import ActivityScreen from './screens/ActivityScreen';
import TogetherScreen from './screens/TogetherScreen';

export const togetherRoutes = [
  { name: 'Together', component: TogetherScreen, tab: true, selectBadgeCount: selectAwaitingUserCount },
  { name: 'Activity', component: ActivityScreen },
];
