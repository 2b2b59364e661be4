import { expect } from '@playwright/test';

import { setBillingSettings, suspendBillingMethod } from '../support/billing';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';

test('paywall', async ({ openPlan, t }) => {
  const { page } = await openPlan();
  const trialButton = getButton(page, t('subscription.paywall.startDayTrial', { count: 7 }));

  await openRoute(page, 'Paywall');
  await expect(trialButton).toBeVisible();
  await captureScreen(page, 'paywall');

  await openRoute(page, 'Paywall', { feature: 'buckets' });
  await captureScreen(page, 'paywall-feature');

  await setBillingSettings(page, { purchaseErrorCode: 'purchaseFailed' });
  await trialButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'paywall-failed');

  await setBillingSettings(page, { purchaseErrorCode: 'purchasePending' });
  await trialButton.click();
  await expect(page.getByText(t('subscription.errors.purchasePending'))).toBeVisible();
  await captureScreen(page, 'paywall-pending');

  await suspendBillingMethod(page, 'purchase');
  await trialButton.click();
  await captureScreen(page, 'paywall-purchasing');
});

test('paywall without prices', { tag: '@regular-width-only' }, async ({ openPlan, t }) => {
  const { page } = await openPlan();

  await setBillingSettings(page, { isAvailable: false });
  await openRoute(page, 'Paywall');
  await captureScreen(page, 'paywall-unavailable');

  await suspendBillingMethod(page, 'getPlans');
  await getButton(page, t('common.actions.retry')).click();
  await captureScreen(page, 'paywall-loading');
});

test('active subscription', async ({ openCouple }) => {
  const { alexPage, samPage } = await openCouple({ isPro: true });

  await openRoute(alexPage, 'Subscription');
  await captureScreen(alexPage, 'subscription-subscriber');

  await openRoute(samPage, 'Subscription');
  await captureScreen(samPage, 'subscription-partner');

  await openRoute(samPage, 'Paywall');
  await captureScreen(samPage, 'paywall-already-pro');
});

test('lapsed subscription', async ({ openPlan }) => {
  const { page } = await openPlan({ hasLapsed: true });

  await openRoute(page, 'Subscription');
  await captureScreen(page, 'subscription-lapsed');

  await openRoute(page, 'Settings');
  await captureScreen(page, 'settings-lapsed');
});

test('free tier and legal texts', async ({ openPlan }) => {
  const { page } = await openPlan();

  await openRoute(page, 'Subscription');
  await captureScreen(page, 'subscription-free');

  await openRoute(page, 'Terms');
  await captureScreen(page, 'legal-terms');

  await openRoute(page, 'Privacy');
  await captureScreen(page, 'legal-privacy');
});
