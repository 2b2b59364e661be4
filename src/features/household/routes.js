import HouseholdSetupScreen from './screens/HouseholdSetupScreen';
import InvitePartnerScreen from './screens/InvitePartnerScreen';
import JoinPlanScreen from './screens/JoinPlanScreen';
import RecoveryKeyScreen from './screens/RecoveryKeyScreen';
import UnlockCodeScreen from './screens/UnlockCodeScreen';
import UnlockScreen from './screens/UnlockScreen';
import UnlockWithCodeScreen from './screens/UnlockWithCodeScreen';
import UnlockWithKeyScreen from './screens/UnlockWithKeyScreen';

export const householdRoutes = [
  { name: 'HouseholdSetup', component: HouseholdSetupScreen, stages: ['noHousehold'] },
  { name: 'JoinPlan', component: JoinPlanScreen, stages: ['noHousehold', 'ready'] },
  { name: 'InvitePartner', component: InvitePartnerScreen, presentation: 'flow' },
  { name: 'RecoveryKey', component: RecoveryKeyScreen },
  { name: 'UnlockCode', component: UnlockCodeScreen },
  { name: 'Unlock', component: UnlockScreen, stages: ['locked'] },
  { name: 'UnlockWithCode', component: UnlockWithCodeScreen, stages: ['locked'] },
  { name: 'UnlockWithKey', component: UnlockWithKeyScreen, stages: ['locked'] },
];
