import { test } from '../../support/fixtures';
import { fillField, getRow, goBack, pressButton, setDate } from '../steps/controls';
import { expectDebts, expectOpenTotal, expectShortfall } from '../steps/figures';
import { finishMeetingSteps, saveMeeting } from '../steps/meetings';
import { confirmAsPlanned, confirmPayment, confirmSkip } from '../steps/payments';
import {
  expectEssentials,
  expectRescue,
  openPayday,
  reserveGroceryAmount,
  savePlanWithRest,
  saveRescuePlan,
  startPaycheck,
} from '../steps/planner';

export async function simulateMarch(alex, sam) {
  const phones = [alex, sam];

  await test.step('March 1: money kept for groceries adds to the shortfall of the last Essential', async () => {
    await openPayday(alex, 'Alex');
    await expectRescue(alex, '$100.00', [['Rent', 'Covered']]);
    await reserveGroceryAmount(alex, '200');
    await expectRescue(alex, '$300.00', [
      ['Rent', 'Covered'],
      ['Visa', 'Covered'],
      ['Loan', 'Covered'],
      ['Insurance', '$300.00 short'],
    ]);
    await saveRescuePlan(alex);
    await confirmAsPlanned(alex, 3, '$1,690', ['Loan', 'Insurance']);
    await goBack(alex);
    await expectOpenTotal(phones, '$310.00');
    await expectShortfall(phones, 'Insurance', '$300.00');
  });

  await test.step('March 12: Sam’s 450 covers the shortfall first', async () => {
    await setDate(phones, '2027-03-12');
    await startPaycheck(sam, '450');
    await expectEssentials(sam, { Insurance: '$300.00' });
    await savePlanWithRest(sam, 'Groceries', '$150.00');
    await confirmAsPlanned(sam, 1, '$150', ['Insurance']);
    await goBack(sam);
  });

  await test.step('March 20: Alex pays 200 of the loan’s 260', async () => {
    await setDate(phones, '2027-03-20');
    await getRow(alex, 'Loan', '$260.00').click();
    await fillField(alex, 'payments.wording.payment.question', '200');
    await confirmPayment(alex, '$200');
    await expectOpenTotal(phones, '$410.00');
  });

  await test.step('March 27: one confirmation pays the insurance of two paychecks', async () => {
    await setDate(phones, '2027-03-27');
    await getRow(sam, 'Insurance').click();
    await confirmPayment(sam, '$350');
  });

  await test.step('March 31: in the meeting, they skip the rest of the loan', async () => {
    await setDate(phones, '2027-03-31');
    await pressButton(sam, 'meetings.start');
    await finishMeetingSteps(sam, 'funding');
    await getRow(sam, 'Loan', '$60.00').click();
    await pressButton(sam, 'payments.confirm.skipRest');
    await confirmSkip(sam, '$60');
    await finishMeetingSteps(sam, 'payments', 'agreements');
    await saveMeeting(sam);
  });

  await test.step('Both phones show the figures for March', async () => {
    const balances = { Visa: '$2,910.00', Loan: '$5,800.00' };
    await expectDebts(phones, { total: '$8,710.00', paidOff: '$290.00', balances });
    await expectShortfall(phones, 'Loan', '$60.00');
  });
}
