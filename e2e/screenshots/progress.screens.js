import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openRoute, setClock } from '../support/phone';
import { hideAmounts } from '../support/planStates';
import { ALL_INSIGHTS_PLAN } from '../support/progress';

test('progress of the demo plan', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, today: '2027-01-19', isPro: true });

  await openRoute(page, 'Insights');
  await captureScreen(page, 'progress-insights-demo');

  await openRoute(page, 'DebtProgress');
  await captureScreen(page, 'progress');

  await setClock(page, '2027-05-19T09:41');
  await captureScreen(page, 'progress-behind');

  await hideAmounts(page, t);
  await openRoute(page, 'DebtProgress');
  await captureScreen(page, 'progress-amounts-hidden');
});

test('every insight', async ({ openPlan }) => {
  const { page } = await openPlan(ALL_INSIGHTS_PLAN);
  await captureScreen(page, 'home-past-due');

  await openRoute(page, 'Insights');
  await captureScreen(page, 'progress-insights');
});

test('locked progress @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan();

  await openRoute(page, 'DebtProgress');

  await captureScreen(page, 'progress-locked');
});
