import { expect } from '@playwright/test';

import { setSubscription } from '../dev/seed/setSubscription';
import { DAY_MS } from '../functions/shared/durations';
import { addBucket, submitBucket } from './support/debts';
import { test } from './support/fixtures';

const TRIAL_BUTTON = 'Start 7-day free trial';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

function addFiveCustomBuckets(builder) {
  for (const name of ['Fuel', 'Pets', 'Gifts', 'Clothes', 'Hobbies']) {
    builder.addBucket({ name, kind: 'spending', icon: 'spending' });
  }
}

test('acceptance check 10: a sixth custom bucket on the free tier shows the Paywall', async ({
  openPlan,
}) => {
  const { page } = await openPlan({ buildPlan: addFiveCustomBuckets });

  await submitBucket(page, { name: 'Eating out' });

  await expect(page.getByText('Free includes 5 custom buckets. Add more with Pro.')).toBeVisible();
  await expect(getButton(page, TRIAL_BUTTON)).toBeVisible();
});

test('a lapse makes only the over-limit bucket read-only', async ({ openPlan }) => {
  const { couple, page } = await openPlan({ isPro: true, buildPlan: addFiveCustomBuckets });
  await addBucket(page, { name: 'Eating out' });

  await setSubscription(couple.alex.id, Date.now() - DAY_MS);

  await expect(getButton(page, /Read-only/)).toHaveText([/^Eating out/]);
  await getButton(page, /^Eating out/).click();
  await expect(getButton(page, 'Archive bucket')).toBeVisible();
  await expect(getButton(page, 'Edit bucket')).toBeHidden();
});
