import ArchivedDebtsScreen from './screens/ArchivedDebtsScreen';
import DebtDetailScreen from './screens/DebtDetailScreen';
import DebtEditorScreen from './screens/DebtEditorScreen';
import DebtHistoryScreen from './screens/DebtHistoryScreen';
import DebtPaidOffScreen from './screens/DebtPaidOffScreen';
import DebtsScreen from './screens/DebtsScreen';
import UpdateBalanceScreen from './screens/UpdateBalanceScreen';

export const debtsRoutes = [
  { name: 'Debts', component: DebtsScreen, tab: true },
  { name: 'DebtEditor', component: DebtEditorScreen, presentation: 'flow' },
  { name: 'DebtDetail', component: DebtDetailScreen },
  { name: 'DebtHistory', component: DebtHistoryScreen },
  { name: 'UpdateBalance', component: UpdateBalanceScreen, presentation: 'sheet' },
  { name: 'DebtPaidOff', component: DebtPaidOffScreen, presentation: 'flow' },
  { name: 'ArchivedDebts', component: ArchivedDebtsScreen },
];
