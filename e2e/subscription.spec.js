import { expect } from '@playwright/test';

import { buildFakePurchase } from '../dev/fakePurchase';
import { seedCouple } from '../dev/seed/seedCouple';
import { setSubscription } from '../dev/seed/setSubscription';
import { getAccountToken } from '../functions/purchases/purchaseDocuments';
import { DAY_MS } from '../functions/shared/durations';
import { setBillingSettings } from './support/billing';
import { test } from './support/fixtures';
import { getButton, getHeading, getRadio, getTextbox } from './support/locators';
import { openRoute } from './support/phone';

const TRIAL_BUTTON = 'Start 7-day free trial';

async function openPaywall(page) {
  await openRoute(page, 'Subscription');
  await getButton(page, 'Get Zeroward Pro').click();
}

async function submitSpendingBucket(page, name) {
  await openRoute(page, 'Buckets');
  await getButton(page, 'Add bucket').click();
  await getRadio(page, 'Spending').click();
  await getTextbox(page, 'Name').fill(name);
  await getButton(page, 'Save bucket').click();
}

function addFiveCustomBuckets(builder) {
  for (const name of ['Fuel', 'Pets', 'Gifts', 'Clothes', 'Hobbies']) {
    builder.addBucket({ name });
  }
}

test('acceptance check 10: a sixth custom bucket on the free tier shows the Paywall', async ({
  openPlan,
}) => {
  const { page } = await openPlan({ buildPlan: addFiveCustomBuckets });

  await submitSpendingBucket(page, 'Eating out');

  await expect(page.getByText('Free includes 5 custom buckets. Add more with Pro.')).toBeVisible();
  await expect(getButton(page, TRIAL_BUTTON)).toBeVisible();
});

test('a purchase unlocks the partner’s phone', async ({ openCouple }) => {
  const { alexPage, samPage } = await openCouple();
  await openRoute(samPage, 'Subscription');
  await expect(getHeading(samPage, 'Zeroward Free')).toBeVisible();

  await openPaywall(alexPage);
  await getButton(alexPage, TRIAL_BUTTON).click();

  await expect(alexPage.getByRole('link', { name: 'Manage in the App Store' })).toBeVisible();
  await expect(getHeading(samPage, 'Zeroward Pro')).toBeVisible();
  await expect(samPage.getByText('Only Alex can change or cancel')).toBeVisible();
});

test('restore unlocks Pro with the store account’s purchase', async ({ openPlan }) => {
  const { couple, page } = await openPlan();
  await openRoute(page, 'Subscription');
  const accountToken = getAccountToken(couple.alex.id);
  await setBillingSettings(page, {
    entitlement: buildFakePurchase({ accountToken, expiresAt: Date.now() + DAY_MS }),
  });

  await getButton(page, 'Restore purchases').click();

  await expect(page.getByText('Your subscription is restored')).toBeVisible();
  await expect(getHeading(page, 'Zeroward Pro')).toBeVisible();
});

test('a cancelled purchase is silent', async ({ openPlan }) => {
  const { page } = await openPlan();
  await setBillingSettings(page, { purchaseErrorCode: 'purchaseCancelled' });
  await openPaywall(page);

  await Promise.all([page.waitForResponse('**/setEntitlement'), getButton(page, TRIAL_BUTTON).click()]);

  await expect(getButton(page, TRIAL_BUTTON)).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a failed purchase explains itself and leaves the plan free', async ({ openPlan }) => {
  const { page } = await openPlan();
  await setBillingSettings(page, { purchaseErrorCode: 'purchaseFailed' });
  await openPaywall(page);

  await getButton(page, TRIAL_BUTTON).click();

  await expect(page.getByRole('alert')).toContainText('The store couldn’t complete your purchase.');
  await getButton(page, 'Close').click();
  await expect(getHeading(page, 'Zeroward Free')).toBeVisible();
});

test('a lapse reaches the partner, who can renew', async ({ openPhone }) => {
  const couple = await seedCouple({ isPro: true });
  const samPage = await openPhone({ couple, user: couple.sam });
  await openRoute(samPage, 'Subscription');
  await expect(getHeading(samPage, 'Zeroward Pro')).toBeVisible();

  await setSubscription(couple.alex.id, Date.now() - DAY_MS);
  await expect(getHeading(samPage, 'Zeroward Pro has ended')).toBeVisible();

  await getButton(samPage, 'Renew Pro').click();
  await getButton(samPage, TRIAL_BUTTON).click();
  await expect(samPage.getByRole('link', { name: 'Manage in the App Store' })).toBeVisible();
});
