import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openRoute, setClock } from '../support/phone';

const DEMO_SEED = { ...DEMO_PLAN, today: '2027-01-19' };

test('home on Pro, and the screens that it opens', async ({ openPlan }) => {
  const { page } = await openPlan({ ...DEMO_SEED, isPro: true });
  await captureScreen(page, 'home');

  await openRoute(page, 'Commitments');
  await captureScreen(page, 'home-commitments');

  await openRoute(page, 'Upcoming');
  await captureScreen(page, 'home-upcoming');

  await openRoute(page, 'HomeCards');
  await captureScreen(page, 'home-cards');
});

test('payday on Free, then with amounts hidden @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan(DEMO_SEED);
  await setClock(page, '2027-01-29T09:41');
  await captureScreen(page, 'home-payday');

  await page.getByRole('button', { name: t('common.amounts.hide') }).click();
  await captureScreen(page, 'home-amounts-hidden');

  await openRoute(page, 'Buckets');
  await captureScreen(page, 'buckets-amounts-hidden');

  await openRoute(page, 'DebtDetail', { debtId: 'visa' });
  await captureScreen(page, 'debt-detail-amounts-hidden');

  await openRoute(page, 'PaycheckPlanner');
  await captureScreen(page, 'paychecks-planner-amounts-hidden');
});

test('first run', async ({ openPlan }) => {
  const { page } = await openPlan();

  await captureScreen(page, 'home-first-run');
});

test('alone and without debts @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan({ hasPartner: false });
  await captureScreen(page, 'home-first-run-alone');

  await page.getByRole('button', { name: t('home.checklist.skip') }).click();
  await captureScreen(page, 'home-no-debts');

  await openRoute(page, 'Commitments');
  await captureScreen(page, 'home-commitments-empty');

  await openRoute(page, 'Upcoming');
  await captureScreen(page, 'home-upcoming-empty');
});
