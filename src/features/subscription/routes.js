import PaywallScreen from './screens/PaywallScreen';
import PrivacyScreen from './screens/PrivacyScreen';
import SubscriptionScreen from './screens/SubscriptionScreen';
import TermsScreen from './screens/TermsScreen';

const LEGAL_STAGES = ['signedOut', 'ready'];

export const subscriptionRoutes = [
  { name: 'Paywall', component: PaywallScreen, presentation: 'flow' },
  { name: 'Subscription', component: SubscriptionScreen },
  { name: 'Terms', component: TermsScreen, stages: LEGAL_STAGES },
  { name: 'Privacy', component: PrivacyScreen, stages: LEGAL_STAGES },
];
