import { PRO_FEATURES } from '../../domain/entitlements';
import { i18n } from '../../i18n';
import { listBenefits } from './benefits';

test('moves the benefit of the tapped feature first', () => {
  const benefitIds = listBenefits(i18n.t, 'questions').map((benefit) => benefit.id);

  expect(benefitIds).toEqual(['conversations', 'payoff', 'fairness', 'planning']);
});

test.each(Object.keys(PRO_FEATURES))('has a Paywall description for %s', (feature) => {
  expect(i18n.exists(`subscription.features.${feature}`)).toBe(true);
});
