import FirstSyncScreen from './screens/FirstSyncScreen';

export const syncStatusRoutes = [{ name: 'FirstSync', component: FirstSyncScreen, stages: ['syncing'] }];
