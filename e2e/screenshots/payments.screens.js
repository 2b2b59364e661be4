import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { selectLatestPaycheck } from '../../src/store/selectors/paychecks';
import { test } from '../support/fixtures';
import { getButton, getRadio, getTextbox } from '../support/locators';
import { openRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import {
  buildConflictPlan,
  buildDecemberPlan,
  buildRescuePlan,
  buildReversalPlan,
  buildSetAsidePlan,
} from './support/paymentPlans';
import { removePartner } from './support/planStates';
import { fillStorage, stallStorage } from './support/storageStates';

// A sheet leaves the buttons of the screen below it in the page.
const pressFrontButton = (page, name) => getButton(page, name).last().click();

/** Like `openPlan`, on 2027-01-19, and opens the Payday Promise of the latest paycheck. */
async function openPromise(openPlan, { buildPlan, ...seedOptions }) {
  let paycheckId;
  const { couple, page } = await openPlan({
    ...seedOptions,
    today: '2027-01-19',
    buildPlan(builder, seededCouple) {
      buildPlan(builder, seededCouple);
      paycheckId = selectLatestPaycheck(builder.state).id;
    },
  });
  await openRoute(page, 'PaydayPromise', { paycheckId });
  return { couple, page };
}

test('Payday Promise and Confirm Action', async ({ openPlan, t }) => {
  const { page } = await openPromise(openPlan, DEMO_PLAN);
  await captureScreen(page, 'promise');

  await pressFrontButton(page, /^Car loan/);
  await captureScreen(page, 'confirm');
  await pressFrontButton(page, t('payments.confirm.moreOptions'));
  await captureScreen(page, 'obligation');
  await pressFrontButton(page, t('common.actions.close'));

  await pressFrontButton(page, t('ledger.confirmSeveral'));
  await captureScreen(page, 'confirm-several');
  await pressFrontButton(page, t('common.actions.close'));

  await pressFrontButton(page, /^Utilities/);
  await captureScreen(page, 'payment');

  await openRoute(page, 'ConfirmAction', { targetId: 'store-card' });
  await captureScreen(page, 'confirm-no-paycheck');
});

test('edit, undo and skip sheets, and a paycheck closed offline @regular-width-only', async ({
  openPlan,
}) => {
  const { page } = await openPromise(openPlan, DEMO_PLAN);

  await pressFrontButton(page, /^Utilities/);
  await pressFrontButton(page, 'Edit');
  await captureScreen(page, 'payment-editor');
  await pressFrontButton(page, 'Close');
  await pressFrontButton(page, 'Back');

  await pressFrontButton(page, /^Weekend away/);
  await captureScreen(page, 'payment-skip');
  await pressFrontButton(page, 'Undo this entry');
  await captureScreen(page, 'payment-undo');
  await pressFrontButton(page, 'Keep it');
  await pressFrontButton(page, 'Back');

  await pressFrontButton(page, /^Extra to Visa card/);
  await getTextbox(page, 'How much did you pay?').fill('0');
  await pressFrontButton(page, 'Confirm');
  await captureScreen(page, 'confirm-zero');
  await pressFrontButton(page, 'Skip the rest');
  await getRadio(page, 'Next payday').click();
  await captureScreen(page, 'confirm-skip');
  await pressFrontButton(page, 'Skip $100');

  await page.context().setOffline(true);
  await pressFrontButton(page, 'Confirm several at once');
  await pressFrontButton(page, /^Confirm \d lines/);
  await captureScreen(page, 'promise-offline');
});

test('hidden amounts, and a deposit that fails to save @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPromise(openPlan, DEMO_PLAN);

  await pressFrontButton(page, 'Hide amounts');
  await captureScreen(page, 'promise-amounts-hidden');
  await pressFrontButton(page, /^Car loan/);
  await captureScreen(page, 'confirm-amounts-hidden');
  await pressFrontButton(page, 'Close');
  await pressFrontButton(page, 'Show amounts');

  await pressFrontButton(page, /^Emergency fund/);
  await fillStorage(page);
  await pressFrontButton(page, 'Confirm $200 moved');
  await captureScreen(page, 'confirm-save-failed');

  await stallStorage(page);
  await pressFrontButton(page, 'Confirm $200 moved');
  await captureScreen(page, 'confirm-saving');
});

test('what Debt Rescue left short @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPromise(openPlan, { buildPlan: buildRescuePlan });
  await captureScreen(page, 'promise-rescue');

  await pressFrontButton(page, /^Utilities/);
  await captureScreen(page, 'obligation-not-due');
  await pressFrontButton(page, 'Close');

  await pressFrontButton(page, /^Rent.*Assigned/);
  await captureScreen(page, 'confirm-short');
  await pressFrontButton(page, 'More options');
  await captureScreen(page, 'obligation-short');
  await pressFrontButton(page, /^Correct this month’s amount/);
  await captureScreen(page, 'obligation-correction');
});

test('set-aside money, a draft and missing records @regular-width-only', async ({ openPlan }) => {
  const { page } = await openPromise(openPlan, { buildPlan: buildSetAsidePlan });
  await captureScreen(page, 'promise-set-aside');

  await pressFrontButton(page, /^Rent/);
  await captureScreen(page, 'confirm-set-aside');
  await pressFrontButton(page, 'Close');

  await openRoute(page, 'PaydayPromise', { paycheckId: 'draft' });
  await captureScreen(page, 'promise-draft');

  await openRoute(page, 'PaydayPromise', { paycheckId: 'deleted' });
  await captureScreen(page, 'promise-deleted');

  await openRoute(page, 'ConfirmAction', { assignmentId: 'unknown' });
  await captureScreen(page, 'confirm-missing');
});

test('an undone payment and a withdrawal @regular-width-only', async ({ openPlan }) => {
  let entryIds;
  const { page } = await openPlan({
    today: '2027-01-19',
    buildPlan(builder, couple) {
      entryIds = buildReversalPlan(builder, couple);
    },
  });

  await openRoute(page, 'PaymentDetail', { paymentId: entryIds.paymentId });
  await captureScreen(page, 'payment-undone');

  await openRoute(page, 'PaymentDetail', { paymentId: entryIds.withdrawalId });
  await captureScreen(page, 'payment-withdrawal');
});

test('a former partner’s payment after 30 days @regular-width-only', async ({ openPlan }) => {
  const { couple, page } = await openPromise(openPlan, { historyDayCount: 40, buildPlan: buildDecemberPlan });
  await removePartner(couple);
  const paymentRow = getButton(page, /^Visa card.*Former partner/);
  await paymentRow.waitFor();
  await captureScreen(page, 'promise-former-partner');

  await paymentRow.click();
  await captureScreen(page, 'payment-former-partner');
});

test('conflicts', async ({ openPlan, t }) => {
  const { page } = await openPromise(openPlan, { buildPlan: buildConflictPlan });
  await captureScreen(page, 'promise-conflicts');

  await pressFrontButton(page, /^Utilities/);
  await captureScreen(page, 'payment-revision-conflict');
  await pressFrontButton(page, t('common.actions.back'));

  await pressFrontButton(page, /^Visa card/);
  await captureScreen(page, 'payment-conflict');
  await pressFrontButton(page, t('payments.conflict.samePayment'));
  await captureScreen(page, 'payment-conflict-amount');
});
