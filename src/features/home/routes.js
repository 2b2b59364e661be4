import HomeScreen from './screens/HomeScreen';

export const homeRoutes = [{ name: 'Home', component: HomeScreen, tab: true }];
