import AboutScreen from './screens/AboutScreen';
import SettingsScreen from './screens/SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'About', component: AboutScreen },
];
