import AgreementDetailScreen from './screens/AgreementDetailScreen';
import AgreementEditorScreen from './screens/AgreementEditorScreen';
import AgreementsScreen from './screens/AgreementsScreen';
import PartnerBalanceScreen from './screens/PartnerBalanceScreen';

export const agreementsRoutes = [
  { name: 'Agreements', component: AgreementsScreen },
  { name: 'AgreementDetail', component: AgreementDetailScreen },
  { name: 'AgreementEditor', component: AgreementEditorScreen, presentation: 'flow' },
  { name: 'PartnerBalance', component: PartnerBalanceScreen },
];
