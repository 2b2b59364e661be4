import { screen } from '@testing-library/react-native';

import { buildFakePurchase } from '../../../../dev/fakePurchase';
import { DAY_MS } from '../../../../functions/shared/durations';
import { chooseOption } from '../../../../test/support/formActions';
import { renderApp } from '../../../../test/support/renderApp';
import { pressButton } from '../../../../test/support/screenActions';
import { CURRENT_TIME, SAM } from '../../../../test/support/testHousehold';
import { ServiceError } from '../../../services/ServiceError';
import { selectSubscription, selectTier } from '../../../store/selectors/entitlement';

const TRIAL_BUTTON = 'Start 7-day free trial';
const ACTIVE_PURCHASE = buildFakePurchase({ expiresAt: CURRENT_TIME + DAY_MS });

let app;

async function renderPaywall({ params, billingSettings = {}, ...options } = {}) {
  app = await renderApp(options);
  app.services.billing.settingsStore.setState(billingSettings);
  await app.navigate('Paywall', params);
}

const getTier = () => selectTier(app.planStore.getState());

describe('the offer', () => {
  test('shows store prices with the annual plan selected', async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      'AnnualSave 40%About $4.17 a month$49.99a year',
    );
    expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/Monthly.*\$6\.99/);
  });

  test('states the trial terms of the selected plan', async () => {
    await renderPaywall();

    await chooseOption(app, /Monthly/);

    expect(screen.getByText(/^Free for 7 days for new subscribers, then \$6\.99 a month\./)).toBeVisible();
  });

  test('offers no trial to an ineligible store account', async () => {
    await renderPaywall({ billingSettings: { isTrialEligible: false } });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeVisible();
    expect(screen.getByText('$49.99 a year. Renews until you cancel in your app store.')).toBeVisible();
  });

  test('explains the feature that was tapped', async () => {
    await renderPaywall({ params: { feature: 'buckets' } });

    expect(screen.getByText('Free includes 5 custom buckets. Add more with Pro.')).toBeVisible();
  });

  test('loads prices on retry after the store was unavailable', async () => {
    await renderPaywall({ billingSettings: { isAvailable: false } });
    expect(screen.getByRole('alert')).toHaveTextContent(/The store is unavailable/);

    app.services.billing.settingsStore.setState({ isAvailable: true });
    await pressButton(app, 'Try again');

    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeVisible();
  });

  test('is not made to a household that has Pro', async () => {
    await renderPaywall({ isPro: true });

    expect(screen.getByText('Your plan has Zeroward Pro')).toBeVisible();
    expect(screen.queryByRole('button', { name: TRIAL_BUTTON })).toBeNull();
  });

  test.each([
    ['Terms', 'Terms of Use'],
    ['Privacy', 'Privacy Policy'],
  ])('links to %s', async (linkName, title) => {
    await renderPaywall();

    await pressButton(app, linkName);

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  });
});

describe('a purchase', () => {
  test('buys the selected plan', async () => {
    await renderPaywall();

    await chooseOption(app, /Monthly/);
    await pressButton(app, TRIAL_BUTTON);

    expect(selectSubscription(app.planStore.getState())).toMatchObject({ planId: 'monthly', isTrial: true });
  });

  test('arrives at the route that was tapped', async () => {
    const returnTo = { name: 'Subscription', params: { debtId: 'visa' } };
    await renderPaywall({ params: { returnTo } });

    await pressButton(app, TRIAL_BUTTON);

    expect(app.getCurrentRoute()).toMatchObject(returnTo);
  });

  test('returns to the previous screen without returnTo', async () => {
    await renderPaywall({ route: { name: 'Subscription' } });

    await pressButton(app, TRIAL_BUTTON);

    expect(app.getCurrentRoute().name).toBe('Subscription');
  });

  test('shows a spinner and ignores a second tap while the store is slow', async () => {
    await renderPaywall();
    const purchase = jest.spyOn(app.services.billing, 'purchase').mockReturnValue(new Promise(() => {}));

    await pressButton(app, TRIAL_BUTTON);
    await pressButton(app, TRIAL_BUTTON);

    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeBusy();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('is silent when cancelled', async () => {
    await renderPaywall({ billingSettings: { purchaseErrorCode: 'purchaseCancelled' } });

    await pressButton(app, TRIAL_BUTTON);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled();
  });

  test.each([
    ['purchaseFailed', /couldn’t complete your purchase/],
    ['purchasePending', /waiting for approval/],
  ])('explains %s and leaves the tier unchanged', async (purchaseErrorCode, message) => {
    await renderPaywall({ billingSettings: { purchaseErrorCode } });

    await pressButton(app, TRIAL_BUTTON);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getTier()).toBe('free');
  });

  test('does not charge while the server is unreachable', async () => {
    await renderPaywall();
    await app.goOffline();

    await pressButton(app, TRIAL_BUTTON);

    expect(screen.getByText(/We can’t reach Zeroward/)).toBeVisible();
    expect(await app.services.billing.getEntitlement()).toBeNull();
  });

  test('says that the payment went through when only its verification fails', async () => {
    await renderPaywall();
    jest
      .spyOn(app.services.functions, 'call')
      .mockResolvedValueOnce({ entitlement: 'free' })
      .mockRejectedValueOnce(new ServiceError('verificationUnavailable'));

    await pressButton(app, TRIAL_BUTTON);

    expect(screen.getByRole('alert')).toHaveTextContent(/Your purchase went through/);
  });

  test('activates an earlier payment instead of charging again', async () => {
    await renderPaywall({ billingSettings: { entitlement: ACTIVE_PURCHASE } });
    const purchase = jest.spyOn(app.services.billing, 'purchase');

    await pressButton(app, TRIAL_BUTTON);

    expect(getTier()).toBe('pro');
    expect(purchase).not.toHaveBeenCalled();
  });

  test('by the partner closes an open Paywall', async () => {
    await renderPaywall({ route: { name: 'Subscription' } });

    await app.runAction(() => app.backend.callables.setEntitlement(SAM, { purchase: ACTIVE_PURCHASE }));

    expect(app.getCurrentRoute().name).toBe('Subscription');
  });
});

describe('Restore', () => {
  test('unlocks Pro with the store account’s purchase', async () => {
    await renderPaywall({ billingSettings: { entitlement: ACTIVE_PURCHASE } });

    await pressButton(app, 'Restore');

    expect(getTier()).toBe('pro');
  });

  test('says so when the store account has no subscription', async () => {
    await renderPaywall();

    await pressButton(app, 'Restore');

    expect(screen.getByText('This store account has no active subscription.')).toBeOnTheScreen();
  });

  test('explains a purchase that belongs to another account', async () => {
    await renderPaywall({ billingSettings: { entitlement: ACTIVE_PURCHASE } });
    app.services.functions.refuseNextCall('setEntitlement', 'purchaseOtherAccount');

    await pressButton(app, 'Restore');

    expect(screen.getByText(/belongs to another Zeroward account/)).toBeOnTheScreen();
  });
});
