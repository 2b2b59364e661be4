import { buildFakePurchase } from '../../../../dev/fakePurchase';
import { DAY_MS } from '../../../../functions/shared/durations';
import { renderApp } from '../../../../test/support/renderApp';
import { CURRENT_TIME } from '../../../../test/support/testHousehold';
import { selectTier } from '../../../store/selectors/entitlement';

const countRechecks = (app) =>
  app.services.functions.calls.filter(({ name }) => name === 'setEntitlement').length;
const getTier = (app) => selectTier(app.planStore.getState());

test('rechecks a subscription on launch', async () => {
  const app = await renderApp({ isPro: true });

  expect(countRechecks(app)).toBe(1);
});

test('rechecks a subscription on foreground', async () => {
  const app = await renderApp({ isPro: true });

  await app.setAppState('background');
  await app.setAppState('active');

  expect(countRechecks(app)).toBe(2);
});

test('rechecks a subscription that expires while the app is open', async () => {
  const app = await renderApp({ isPro: true });

  await app.runAction(() =>
    app.planStore.setState(({ household }) => ({ currentTime: household.entitlementExpiresAt })),
  );

  expect(countRechecks(app)).toBe(2);
});

test('does not call the server for a household that never subscribed', async () => {
  const app = await renderApp();

  expect(countRechecks(app)).toBe(0);
});

test('reports a purchase that was approved while the app was in the background', async () => {
  const app = await renderApp();
  const entitlement = buildFakePurchase({ expiresAt: CURRENT_TIME + DAY_MS });
  app.services.billing.settingsStore.setState({ entitlement });

  await app.setAppState('active');

  expect(getTier(app)).toBe('pro');
});

test('keeps Pro after an offline launch', async () => {
  const app = await renderApp({ isPro: true });

  await app.goOffline();
  await app.restart();

  expect(getTier(app)).toBe('pro');
});
