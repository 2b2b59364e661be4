import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { test } from '../support/fixtures';
import { getButton, getRadio, getTextbox } from '../support/locators';
import { FIRST_PAYDAY, REPEAT_PAYDAY } from '../support/payCycle';
import { enterPaycheckAmount } from '../support/paychecks';
import { openRoute, waitForRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { hideAmounts, removePartner } from './support/planStates';
import { fillStorage, stallStorage } from './support/storageStates';

/** Alex expects 420 against Essentials of 780. */
function buildShortPayday(builder, { alex, today }) {
  FIRST_PAYDAY.buildPlan(builder);
  builder.setPaySchedule(alex.id, { frequency: 'biweekly', anchorDate: today, expectedAmount: 420_00 });
}

test('a repeat payday and its sheets', async ({ openPlan, t }) => {
  const { page } = await openPlan(REPEAT_PAYDAY);
  await openRoute(page, 'PaycheckPlanner');

  await getButton(page, t('paychecks.lines.sameAsLastTime')).click();
  await captureScreen(page, 'paychecks-planner');

  await getButton(page, /^Car loan/).click();
  await captureScreen(page, 'paychecks-essential');
  await getButton(page, t('common.actions.done')).click();

  await getButton(page, new RegExp(`^${t('paychecks.planner.nextPayday')}`)).click();
  await getTextbox(page, t('paychecks.planner.nextPaydayTitle')).fill('2027-01-21');
  await getButton(page, t('common.actions.done')).click();
  await captureScreen(page, 'paychecks-planner-next-payday');

  await getButton(page, t('paychecks.lines.addExtra')).click();
  await captureScreen(page, 'paychecks-extra-debt');
});

test('a set-aside, and the paycheck that follows it @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan(REPEAT_PAYDAY);
  await openRoute(page, 'PaycheckPlanner');

  for (const name of ['Set aside', 'Put the rest here']) await getButton(page, name).click();
  await captureScreen(page, 'paychecks-planner-balanced');
  await getButton(page, 'Save').click();
  await waitForRoute(page, 'PaydayPromise');

  await openRoute(page, 'PaycheckPlanner', { date: '2027-01-29' });
  await fillStorage(page);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'paychecks-planner-save-failed');

  await openRoute(page, 'PaySchedule');
  await getRadio(page, 'Twice a month').click();
  await getButton(page, 'Save schedule').click();
  await captureScreen(page, 'paychecks-schedule-save-failed');
});

test('a first paycheck with no partner, left as a draft @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan({ ...FIRST_PAYDAY, hasPartner: false });
  await openRoute(page, 'PaycheckHistory');
  await captureScreen(page, 'paychecks-history-empty');

  await openRoute(page, 'PaycheckPlanner');
  await captureScreen(page, 'paychecks-planner-empty');

  await enterPaycheckAmount(page, '1000');
  await getTextbox(page, 'Emergency fund').fill('€20');
  await getTextbox(page, 'Groceries').fill('220.02');
  await captureScreen(page, 'paychecks-planner-over');

  await page.context().setOffline(true);
  await getButton(page, 'Close').click();
  await waitForRoute(page, 'PaycheckHistory');
  await captureScreen(page, 'paychecks-history-draft');

  await getButton(page, /^Fri, Jan/).click();
  await getButton(page, 'Delete draft').click();
  await captureScreen(page, 'paychecks-draft-delete');
});

test('Debt Rescue', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...FIRST_PAYDAY, buildPlan: buildShortPayday });

  await openRoute(page, 'PaycheckPlanner');
  await captureScreen(page, 'paychecks-rescue');

  await getButton(page, /Car loan/).click();
  await captureScreen(page, 'paychecks-rescue-item');
  await getButton(page, t('common.actions.done')).click();

  await getButton(page, t('common.actions.back')).click();
  await captureScreen(page, 'paychecks-planner-short');
});

test('Debt Rescue with expected pay, after a lapse @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPlan({
    ...FIRST_PAYDAY,
    hasLapsed: true,
    buildPlan(builder, couple) {
      buildShortPayday(builder, couple);
      for (const name of ['Weekend away', 'New sofa'])
        builder.addBucket({ name, kind: 'goal', icon: 'goal' });
      builder.setUser(couple.sam.id);
      builder.setPaySchedule(couple.sam.id, {
        frequency: 'monthly',
        daysOfMonth: [15],
        expectedAmount: 1900_00,
      });
    },
  });
  await openRoute(page, 'PaycheckPlanner');

  await getButton(page, /^Keep some/).click();
  await getTextbox(page, 'Groceries').fill('80');
  await captureScreen(page, 'paychecks-rescue-expected-pay');

  await getButton(page, 'Save and record it next').click();
  await getButton(page, 'Sam').waitFor();
  await captureScreen(page, 'paychecks-planner-carried');

  await getButton(page, 'Put the rest here').click();
  await stallStorage(page);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'paychecks-planner-saving');
});

test('history and pay schedule', async ({ openPlan, t }) => {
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

  await getRadio(page, t('paychecks.schedule.frequencies.irregular')).click();
  await captureScreen(page, 'paychecks-schedule-irregular');
});

test('a correction, a former partner and hidden amounts @regular-width-only', async ({ openPlan, t }) => {
  const { couple, page } = await openPlan(DEMO_PLAN);
  await removePartner(couple);
  await openRoute(page, 'PaycheckHistory');
  await getButton(page, /Former partner.*Closed/)
    .first()
    .waitFor();
  await captureScreen(page, 'paychecks-history-former-partner');

  await getButton(page, /Alex.* open$/)
    .first()
    .click();
  await getButton(page, 'Edit plan').click();
  await captureScreen(page, 'paychecks-correction');

  await hideAmounts(page, t);
  await openRoute(page, 'PaycheckPlanner');
  await captureScreen(page, 'paychecks-planner-amounts-hidden');
});
