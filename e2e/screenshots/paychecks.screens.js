import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { FIRST_PAYDAY, REPEAT_PAYDAY } from '../support/payCycle';
import { enterPaycheckAmount, getLineInput } from '../support/paychecks';
import { openRoute } from '../support/phone';

/** Alex expects 420 against Essentials of 780. */
function buildShortPayday(builder, { alex, today }) {
  FIRST_PAYDAY.buildPlan(builder);
  builder.setPaySchedule(alex.id, { frequency: 'biweekly', anchorDate: today, expectedAmount: 420_00 });
}

test('planner', async ({ openPlan, t }) => {
  const { page } = await openPlan(REPEAT_PAYDAY);
  await openRoute(page, 'PaycheckPlanner');

  await page.getByRole('button', { name: t('paychecks.lines.sameAsLastTime') }).click();
  await captureScreen(page, 'paychecks-planner');

  await page.getByRole('button', { name: /^Car loan/ }).click();
  await captureScreen(page, 'paychecks-essential');
});

test('first paycheck @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan(FIRST_PAYDAY);
  await openRoute(page, 'PaycheckPlanner');
  await captureScreen(page, 'paychecks-planner-empty');

  await enterPaycheckAmount(page, '1000');
  await getLineInput(page, 'Emergency fund').fill('€20');
  await getLineInput(page, 'Groceries').fill('220.02');
  await captureScreen(page, 'paychecks-planner-over');
});

test('Debt Rescue', async ({ openPlan }) => {
  const { page } = await openPlan({ ...FIRST_PAYDAY, buildPlan: buildShortPayday });

  await openRoute(page, 'PaycheckPlanner');

  await captureScreen(page, 'paychecks-rescue');
});

test('Debt Rescue with expected pay @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan({
    ...FIRST_PAYDAY,
    buildPlan(builder, couple) {
      buildShortPayday(builder, couple);
      builder.setUser(couple.sam.id);
      builder.setPaySchedule(couple.sam.id, {
        frequency: 'monthly',
        daysOfMonth: [15],
        expectedAmount: 1900_00,
      });
    },
  });
  await openRoute(page, 'PaycheckPlanner');

  await page.getByRole('button', { name: /^Keep some/ }).click();
  await getLineInput(page, 'Groceries').fill('80');
  await captureScreen(page, 'paychecks-rescue-expected-pay');

  await page.getByRole('button', { name: 'Save and record it next' }).click();
  await page.getByRole('button', { name: 'Sam', exact: true }).waitFor();
  await captureScreen(page, 'paychecks-planner-carried');
});

test('history and pay schedule', async ({ openPlan }) => {
  const { page } = await openPlan({
    ...DEMO_PLAN,
    buildPlan(builder, couple) {
      DEMO_PLAN.buildPlan(builder, couple);
      for (const amount of [180_00, 180_00]) builder.recordPaycheck({ earnerId: couple.sam.id, amount });
    },
  });

  await openRoute(page, 'PaycheckHistory');
  await captureScreen(page, 'paychecks-history');

  await openRoute(page, 'PaySchedule');
  await captureScreen(page, 'paychecks-schedule');
});

test('empty history @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan();

  await openRoute(page, 'PaycheckHistory');

  await captureScreen(page, 'paychecks-history-empty');
});
