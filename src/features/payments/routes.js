import ConfirmActionScreen from './screens/ConfirmActionScreen';
import ConfirmSeveralScreen from './screens/ConfirmSeveralScreen';
import ObligationScreen from './screens/ObligationScreen';
import PaydayPromiseScreen from './screens/PaydayPromiseScreen';
import PaymentDetailScreen from './screens/PaymentDetailScreen';
import PaymentEditorScreen from './screens/PaymentEditorScreen';

export const paymentsRoutes = [
  { name: 'PaydayPromise', component: PaydayPromiseScreen },
  { name: 'ConfirmAction', component: ConfirmActionScreen, presentation: 'sheet' },
  { name: 'ConfirmSeveral', component: ConfirmSeveralScreen, presentation: 'sheet' },
  { name: 'PaymentDetail', component: PaymentDetailScreen },
  { name: 'PaymentEditor', component: PaymentEditorScreen, presentation: 'sheet' },
  { name: 'Obligation', component: ObligationScreen, presentation: 'sheet' },
];
