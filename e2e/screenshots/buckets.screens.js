import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { buildArchiveBucketChanges } from '../../src/domain/buckets/bucketChanges';
import { test } from '../support/fixtures';
import { getButton, getRadio, getTextbox } from '../support/locators';
import { openRoute, waitForRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { fillStorage, stallStorage } from './support/storageStates';

function addTwoGoals(builder) {
  builder.addBucket({ id: 'trip', name: 'Weekend away', kind: 'goal', icon: 'travel', target: 850_00 });
  builder.confirmPayment({ targetId: 'trip' }, { amount: 850_00 });
  builder.addBucket({
    id: 'sofa',
    name: 'New sofa',
    kind: 'goal',
    icon: 'home',
    target: 1200_00,
    recurring: { interval: 'monthly', amount: 100_00, startDate: builder.state.today },
  });
}

function archiveStarterBuckets(builder) {
  for (const { id } of builder.state.records.buckets) builder.applyChanges(buildArchiveBucketChanges(id));
}

test('buckets and their details', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: false });

  await openRoute(page, 'Buckets');
  await captureScreen(page, 'buckets');

  await openRoute(page, 'BucketDetail', { bucketId: 'rent' });
  await captureScreen(page, 'bucket-detail-bill');

  await openRoute(page, 'BucketDetail', { bucketId: 'starter-1' });
  await captureScreen(page, 'bucket-detail-spending');

  await openRoute(page, 'BucketDetail', { bucketId: 'starter-3' });
  await captureScreen(page, 'bucket-detail-savings');

  await openRoute(page, 'BucketEditor', { bucketId: 'starter-1' });
  await getRadio(page, t('buckets.kinds.savings.name')).click();
  await captureScreen(page, 'bucket-editor-with-history');

  await getButton(page, t('common.actions.saveChanges')).click();
  await getRadio(page, t('buckets.kinds.savings.name')).waitFor({ state: 'hidden' });
  await openRoute(page, 'BucketDetail', { bucketId: 'starter-1' });
  await captureScreen(page, 'bucket-detail-changed-kind');

  await openRoute(page, 'BucketHistory', { bucketId: 'weekend-away' });
  await captureScreen(page, 'bucket-history');

  await openRoute(page, 'BucketDetail', { bucketId: 'weekend-away' });
  await captureScreen(page, 'bucket-detail-goal');

  await openRoute(page, 'Withdrawal', { bucketId: 'weekend-away' });
  await captureScreen(page, 'bucket-withdrawal');

  await fillStorage(page);
  await getTextbox(page, t('buckets.withdrawal.amount')).fill('120');
  await getButton(page, t('buckets.withdrawal.save')).click();
  await captureScreen(page, 'bucket-withdrawal-save-failed');

  await stallStorage(page);
  await getButton(page, t('buckets.withdrawal.save')).click();
  await captureScreen(page, 'bucket-withdrawal-saving');
});

test('bucket editor', async ({ openPlan, t }) => {
  const { page } = await openPlan({ isPro: true });

  await openRoute(page, 'BucketEditor');
  await captureScreen(page, 'bucket-editor-bill');

  await getRadio(page, t('buckets.kinds.savings.name')).click();
  await page.getByRole('switch', { name: t('buckets.recurring.title') }).click();
  await captureScreen(page, 'bucket-editor-recurring');

  await page.getByRole('button', { name: t('buckets.icons.savings') }).click();
  await captureScreen(page, 'bucket-editor-icons');
});

test('buckets after a lapse, then with amounts hidden @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan({ hasLapsed: true, buildPlan: addTwoGoals });

  await openRoute(page, 'Buckets');
  await captureScreen(page, 'buckets-lapsed');

  await openRoute(page, 'BucketDetail', { bucketId: 'sofa' });
  await captureScreen(page, 'bucket-detail-read-only');

  await openRoute(page, 'BucketDetail', { bucketId: 'trip' });
  await captureScreen(page, 'bucket-detail-target-reached');

  await openRoute(page, 'BucketEditor', { kind: 'goal' });
  await captureScreen(page, 'bucket-editor-limit');

  await openRoute(page, 'Buckets');
  await getButton(page, t('common.amounts.hide')).click();
  await captureScreen(page, 'buckets-amounts-hidden');
});

test('no buckets, then one added offline @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan({ buildPlan: archiveStarterBuckets });
  await page.context().setOffline(true);

  await openRoute(page, 'ArchivedBuckets');
  await captureScreen(page, 'buckets-archived');

  await openRoute(page, 'BucketDetail', { bucketId: 'starter-1' });
  await captureScreen(page, 'bucket-detail-archived');

  await openRoute(page, 'Buckets');
  await captureScreen(page, 'buckets-empty');

  await openRoute(page, 'BucketEditor', { kind: 'spending' });
  await getTextbox(page, t('buckets.editor.name')).fill('Fuel');
  await getButton(page, t('buckets.editor.save')).click();
  await waitForRoute(page, 'Buckets');
  await captureScreen(page, 'buckets-not-synced');
});
