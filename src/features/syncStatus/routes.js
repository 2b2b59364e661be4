import FirstSyncScreen from './screens/FirstSyncScreen';
import SyncStatusScreen from './screens/SyncStatusScreen';

export const syncStatusRoutes = [
  { name: 'FirstSync', component: FirstSyncScreen, stages: ['syncing'] },
  { name: 'SyncStatus', component: SyncStatusScreen },
];
