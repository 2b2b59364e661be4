import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openRoute } from '../support/phone';

function addTwoGoals(builder) {
  builder.addBucket({ name: 'Weekend away', kind: 'goal', icon: 'travel', target: 850_00 });
  builder.addBucket({
    id: 'sofa',
    name: 'New sofa',
    kind: 'goal',
    icon: 'home',
    target: 1200_00,
    recurring: { interval: 'monthly', amount: 100_00, startDate: builder.state.today },
  });
}

test('buckets and their details', async ({ openPlan }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: false });

  await openRoute(page, 'Buckets');
  await captureScreen(page, 'buckets');

  await openRoute(page, 'BucketDetail', { bucketId: 'rent' });
  await captureScreen(page, 'bucket-detail-bill');

  await openRoute(page, 'BucketHistory', { bucketId: 'weekend-away' });
  await captureScreen(page, 'bucket-history');

  await openRoute(page, 'BucketDetail', { bucketId: 'weekend-away' });
  await captureScreen(page, 'bucket-detail-goal');

  await openRoute(page, 'Withdrawal', { bucketId: 'weekend-away' });
  await captureScreen(page, 'bucket-withdrawal');
});

test('bucket editor', async ({ openPlan, t }) => {
  const { page } = await openPlan({ isPro: true });

  await openRoute(page, 'BucketEditor');
  await captureScreen(page, 'bucket-editor-bill');

  await page.getByRole('radio', { name: t('buckets.kinds.savings.name') }).click();
  await page.getByRole('switch', { name: t('buckets.recurring.title') }).click();
  await captureScreen(page, 'bucket-editor-recurring');

  await page.getByRole('button', { name: t('buckets.icons.savings') }).click();
  await captureScreen(page, 'bucket-editor-icons');
});

test('buckets after a lapse', { tag: '@regular-width-only' }, async ({ openPlan }) => {
  const { page } = await openPlan({ hasLapsed: true, buildPlan: addTwoGoals });

  await openRoute(page, 'Buckets');
  await captureScreen(page, 'buckets-lapsed');

  await openRoute(page, 'BucketDetail', { bucketId: 'sofa' });
  await captureScreen(page, 'bucket-detail-read-only');

  await openRoute(page, 'BucketEditor', { kind: 'goal' });
  await captureScreen(page, 'bucket-editor-limit');
});
