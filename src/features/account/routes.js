import DeleteAccountScreen from './screens/DeleteAccountScreen';
import LeaveHouseholdScreen from './screens/LeaveHouseholdScreen';
import MembersScreen from './screens/MembersScreen';
import PlanDetailsScreen from './screens/PlanDetailsScreen';

export const accountRoutes = [
  { name: 'Members', component: MembersScreen },
  { name: 'PlanDetails', component: PlanDetailsScreen, presentation: 'sheet' },
  { name: 'LeaveHousehold', component: LeaveHouseholdScreen, stages: ['locked', 'ready'] },
  { name: 'DeleteAccount', component: DeleteAccountScreen, stages: ['noHousehold', 'locked', 'ready'] },
];
