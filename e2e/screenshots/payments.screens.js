import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { buildNotDueChanges } from '../../src/domain/ledger/obligationChanges';
import { buildEditPaymentChanges, buildUndoPaymentChanges } from '../../src/domain/payments/revisionChanges';
import { selectCommitment } from '../../src/store/selectors/commitments';
import { selectLatestPaycheck } from '../../src/store/selectors/paychecks';
import { selectPaymentDetail } from '../../src/store/selectors/payments';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openRoute } from '../support/phone';

const TODAY = '2027-01-19';
const VISA = {
  id: 'visa',
  name: 'Visa card',
  type: 'card',
  balance: 8420_50,
  aprMilliPercent: 24_990,
  minimum: 245_00,
  dueDay: 20,
  borrowerId: null,
};
const UTILITIES = {
  id: 'utilities',
  name: 'Utilities',
  kind: 'bill',
  icon: 'utilities',
  amount: 165_00,
  dueDay: 21,
};
const RENT = { id: 'rent', name: 'Rent', kind: 'bill', icon: 'home', amount: 1450_00, dueDay: 28 };

const getObligationQuery = (targetId) => ({ targetId, dueMonth: '2027-01' });
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

/** Seeds a plan and resolves to a page on the Payday Promise of its latest paycheck. */
async function openPromise(openPlan, { buildPlan, ...seedOptions }) {
  let paycheckId;
  const { page } = await openPlan({
    ...seedOptions,
    today: TODAY,
    buildPlan(builder, couple) {
      buildPlan(builder, couple);
      paycheckId = selectLatestPaycheck(builder.state).id;
    },
  });
  await openRoute(page, 'PaydayPromise', { paycheckId });
  return page;
}

function addEssentials(builder) {
  builder.addDebt(VISA);
  builder.addBucket(UTILITIES);
  builder.addBucket(RENT);
}

test('payday promise and confirm action', async ({ openPlan, t }) => {
  const page = await openPromise(openPlan, DEMO_PLAN);
  await captureScreen(page, 'promise');

  await pressButton(page, /^Car loan/);
  await captureScreen(page, 'confirm');
  await pressButton(page, t('payments.confirm.moreOptions'));
  await captureScreen(page, 'obligation');
  await pressButton(page, t('common.actions.close'));

  await pressButton(page, /^Utilities/);
  await captureScreen(page, 'payment');

  await openRoute(page, 'ConfirmAction', { targetType: 'debt', targetId: 'store-card' });
  await captureScreen(page, 'confirm-no-paycheck');
});

test('confirmation and correction sheets', { tag: '@regular-width-only' }, async ({ openPlan }) => {
  const page = await openPromise(openPlan, DEMO_PLAN);

  await pressButton(page, /^Utilities/);
  await pressButton(page, 'Edit');
  await captureScreen(page, 'payment-editor');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Confirm several at once');
  await captureScreen(page, 'confirm-several');
  await pressButton(page, 'Close');

  await pressButton(page, /^Emergency fund/);
  await captureScreen(page, 'confirm-deposit');
  await pressButton(page, 'Close');

  await pressButton(page, /^Extra to Visa card/);
  await page.getByRole('textbox', { name: 'How much did you pay?' }).fill('0');
  await pressButton(page, 'Confirm');
  await captureScreen(page, 'confirm-zero');
  await pressButton(page, 'Skip the rest');
  await page.getByRole('radio', { name: 'Next payday' }).click();
  await captureScreen(page, 'confirm-skip');
  await pressButton(page, 'Skip $100');

  await page.context().setOffline(true);
  await pressButton(page, 'Confirm several at once');
  await pressButton(page, /^Confirm \d lines/);
  await captureScreen(page, 'promise-offline');
});

test('debt rescue', { tag: '@regular-width-only' }, async ({ openPlan }) => {
  const page = await openPromise(openPlan, {
    buildPlan(builder, { sam }) {
      addEssentials(builder);
      builder.recordPaycheck({ amount: 200_00 });
      const fields = { paycheckId: builder.recordPaycheck({ amount: 900_00 }), order: [], targetIds: [] };
      builder.applyChanges([{ collection: 'rescueOverrides', recordId: 'override', fields }], {
        userId: sam.id,
      });
      builder.applyChanges(
        buildNotDueChanges(selectCommitment(builder.state, getObligationQuery('utilities')), true),
      );
    },
  });
  await captureScreen(page, 'promise-rescue');

  await pressButton(page, /^Utilities/);
  await captureScreen(page, 'obligation-not-due');
  await pressButton(page, 'Close');

  await pressButton(page, /^Rent.*Short/);
  await captureScreen(page, 'obligation-short');
  await pressButton(page, /^Correct this month’s amount/);
  await captureScreen(page, 'obligation-correction');
});

test('set-aside money', { tag: '@regular-width-only' }, async ({ openPlan }) => {
  const page = await openPromise(openPlan, {
    buildPlan(builder, { sam }) {
      addEssentials(builder);
      builder.setPaySchedule(sam.id, { frequency: 'monthly', daysOfMonth: [25], expectedAmount: 900_00 });
      builder.recordPaycheck({ amount: 1400_00 });
    },
  });
  await captureScreen(page, 'promise-set-aside');

  await pressButton(page, /^Rent/);
  await captureScreen(page, 'confirm-set-aside');
  await pressButton(page, 'Close');

  await openRoute(page, 'PaydayPromise', { paycheckId: 'deleted' });
  await captureScreen(page, 'promise-deleted');
});

test('conflicts', async ({ openPlan, t }) => {
  const page = await openPromise(openPlan, {
    buildPlan(builder, { sam }) {
      addEssentials(builder);
      builder.recordPaycheck({ amount: 2150_00 });
      const samPayment = builder.buildPayment(getObligationQuery('visa'), {
        amount: 250_00,
        paidBy: sam.id,
        note: 'Rounded it up',
      });
      builder.confirmPayment(getObligationQuery('visa'));
      builder.applyChanges(samPayment, { userId: sam.id });

      const paymentId = builder.confirmPayment(getObligationQuery('utilities'));
      const payment = selectPaymentDetail(builder.state, paymentId);
      builder.applyChanges(buildEditPaymentChanges(payment, { amount: 171_40 }, builder.changeOptions));
      builder.applyChanges(buildUndoPaymentChanges(payment, builder.changeOptions), { userId: sam.id });
    },
  });
  await captureScreen(page, 'promise-conflicts');

  await pressButton(page, /^Visa card/);
  await captureScreen(page, 'payment-conflict');
  await pressButton(page, t('common.actions.back'));

  await pressButton(page, /^Utilities/);
  await captureScreen(page, 'payment-revision-conflict');
});
