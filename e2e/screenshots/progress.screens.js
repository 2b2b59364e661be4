import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { addDays } from '../../src/domain/dates';
import { test } from '../support/fixtures';
import { buildForecastSeed, VISA_CARD } from '../support/forecast';
import { openRoute, setClock } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { hideAmounts } from './support/planStates';
import { ALL_INSIGHTS_PLAN } from './support/progress';

function payOffOnlyDebt(builder, { today }) {
  const id = builder.addDebt({ ...VISA_CARD, type: 'card', dueDay: 15, borrowerId: null });
  builder.setToday(today);
  builder.updateBalance(id, 2100_00, addDays(today, -65));
  builder.updateBalance(id, 1150_00, addDays(today, -35));
  builder.updateBalance(id, 0);
  builder.recordPaycheck({ amount: 1900_00 });
}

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

test('debt-free @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan({ isPro: true, historyDayCount: 95, buildPlan: payOffOnlyDebt });
  await captureScreen(page, 'home-debt-free');

  await openRoute(page, 'Debts');
  await captureScreen(page, 'debts-debt-free');

  await openRoute(page, 'DebtProgress');
  await captureScreen(page, 'progress-debt-free');
});

test('progress before the first payment @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan(buildForecastSeed([VISA_CARD]));

  await openRoute(page, 'DebtProgress');

  await captureScreen(page, 'progress-not-started');
});

test('progress and insights after a lapse', async ({ openPlan }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, today: '2027-01-19', hasLapsed: true });

  await openRoute(page, 'DebtProgress');
  await captureScreen(page, 'progress-lapsed');

  await openRoute(page, 'Insights');
  await captureScreen(page, 'progress-insights-lapsed');
});

test('locked progress @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan();

  await openRoute(page, 'DebtProgress');

  await captureScreen(page, 'progress-locked');
});
