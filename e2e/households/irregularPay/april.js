import { test } from '../../support/fixtures';
import { expectMessage, expectRow, getRow, goBack, pressButton, pressRow, setDate } from '../steps/controls';
import { expectDebts, expectShortfall } from '../steps/figures';
import { finishMeetingSteps, pressItemAction, saveMeeting } from '../steps/meetings';
import { confirmAsPlanned, confirmLenderBalance, confirmPayment } from '../steps/payments';
import {
  expectRescue,
  openPayday,
  reserveGroceryAmount,
  saveRescuePlan,
  startPaycheck,
} from '../steps/planner';

export async function simulateApril(alex, sam) {
  const phones = [alex, sam];

  await test.step('April 1: the skipped 60 leads the plan, and Alex moves the insurance first', async () => {
    await setDate(phones, '2027-04-01');
    await openPayday(alex, 'Alex');
    await expectRescue(alex, '$160.00', [['Loan', '$60.00']]);
    await reserveGroceryAmount(alex, '150');
    await getRow(alex, 'Insurance').click();
    await pressRow(alex, 'paychecks.rescue.coverFirst');
    await expectRescue(alex, '$310.00', [
      ['Insurance', 'Covered'],
      ['Loan', 'Covered'],
      ['Rent', 'Covered'],
      ['Visa', '$50.00 short'],
      ['Loan', '$260.00 short'],
    ]);
    await saveRescuePlan(alex);
    await goBack(alex);
  });

  await test.step('April 3: Sam sees who changed the order, and confirms the plan', async () => {
    await setDate(phones, '2027-04-03');
    await getRow(sam, sam.t('home.links.latestPromise'), 'Apr 1').click();
    await expectMessage(sam, 'payments.promise.override', { name: 'Alex' });
    await confirmAsPlanned(sam, 5, '$2,000');
    await goBack(sam);
  });

  await test.step('April 11: Sam marks the rest of Visa as already paid', async () => {
    await setDate(phones, '2027-04-11');
    await getRow(sam, 'Visa', 'Was due Apr 10', '$50.00').click();
    await pressButton(sam, 'payments.obligation.alreadyPaid');
    await expectMessage(sam, 'payments.toasts.alreadyPaid', { name: 'Visa' });
  });

  await test.step('April 18: Sam’s 180 covers part of the loan', async () => {
    await setDate(phones, '2027-04-18');
    await startPaycheck(sam, '180');
    await pressButton(sam, 'common.actions.continue');
    await expectRescue(sam, '$80.00', [['Loan', '$80.00 short']]);
    await saveRescuePlan(sam);
    await getRow(sam, 'Loan', '$180.00').click();
    await confirmPayment(sam, '$180');
    await goBack(sam);
  });

  await test.step('April 30: the meeting gives the shortfall a next move and updates a balance', async () => {
    await setDate(phones, '2027-04-30');
    await pressButton(alex, 'meetings.start');
    await expectRow(alex, 'Loan', '$80.00');
    await pressItemAction(alex, 'Loan', 'meetings.actions.addNextMove');
    await pressButton(alex, 'meetings.editor.save');
    await finishMeetingSteps(alex, 'funding');
    await pressItemAction(alex, 'Visa', 'meetings.actions.updateBalance');
    await confirmLenderBalance(alex, '2,931.50');
    await finishMeetingSteps(alex, 'payments', 'agreements');
    await saveMeeting(alex);
  });

  await test.step('Both phones show the figures for April', async () => {
    const balances = { Visa: '$2,931.50', Loan: '$5,560.00' };
    await expectDebts(phones, { total: '$8,491.50', paidOff: '$508.50', balances });
    await expectShortfall(phones, 'Loan', '$80.00');
  });
}
