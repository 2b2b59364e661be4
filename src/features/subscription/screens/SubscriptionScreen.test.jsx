import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '../../../../test/support/renderApp';
import { pressButton } from '../../../../test/support/screenActions';
import { HOUSEHOLD_ID } from '../../../../test/support/testHousehold';

const route = { name: 'Subscription' };

async function renderActiveSubscription(fields) {
  const app = await renderApp({ isPro: true, route });
  const { server } = app.backend;
  const subscription = { ...server.getHousehold(HOUSEHOLD_ID).subscription, ...fields };
  await app.runAction(() => server.setHousehold(HOUSEHOLD_ID, { subscription }));
}

test.each([
  ['Get Zeroward Pro', {}],
  ['Renew Pro', { hasLapsed: true }],
])('%s opens the Paywall', async (name, options) => {
  const app = await renderApp({ route, ...options });

  await pressButton(app, name);

  expect(app.getCurrentRoute().name).toBe('Paywall');
});

test.each([
  ['Renews on', { willRenew: true }],
  ['First payment on', { willRenew: true, isTrial: true }],
  ['Ends on', { willRenew: false }],
])('labels the expiry "%s" for %j', async (label, fields) => {
  await renderActiveSubscription(fields);

  expect(screen.getByText(label)).toBeVisible();
  expect(screen.getByText('Jan 19, 2028')).toBeVisible();
});

test('opens the management page of the store that bills the subscriber', async () => {
  await renderActiveSubscription({ store: 'googlePlay' });

  fireEvent.press(screen.getByRole('link', { name: /Manage in Google Play/ }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});

test('tells the partner who manages the subscription', async () => {
  await renderActiveSubscription({ subscriberId: 'sam' });

  expect(screen.getByText(/Only Sam can change or cancel/)).toBeVisible();
  expect(screen.queryByRole('link', { name: /Manage/ })).toBeNull();
});
