import { i18n } from '../../i18n';
import { listConsequences } from './consequences';

test.each([
  ['pro', 'alex', true, 'Your subscription isn’t canceled'],
  ['pro', 'alex', false, 'Your subscription is already canceled'],
  ['pro', 'sam', true, 'Your partner’s subscription stays theirs'],
  ['free', 'alex', true, 'Your subscription isn’t canceled'],
  ['free', 'alex', false, 'Subscriptions don’t change'],
  ['free', 'sam', false, 'Subscriptions don’t change'],
])(
  'with entitlement %s, subscriber %s and willRenew %s, Alex reads "%s"',
  (entitlement, subscriberId, willRenew, expectedTitle) => {
    const household = { memberIds: ['alex', 'sam'], entitlement, subscription: { subscriberId, willRenew } };

    const consequences = listConsequences(i18n.t, { userId: 'alex', household, unsentCount: 0 });

    expect(consequences.map(({ title }) => title)).toContain(expectedTitle);
  },
);
