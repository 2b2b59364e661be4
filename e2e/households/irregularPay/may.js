import { test } from '../../support/fixtures';
import {
  expectMessage,
  expectRow,
  expectText,
  getRow,
  goBack,
  pressButton,
  pressRow,
  setDate,
} from '../steps/controls';
import { expectDebts, expectNoOpenCommitments, expectSavings } from '../steps/figures';
import { completeNextMove, finishMeetingSteps, pressItemAction, saveMeeting } from '../steps/meetings';
import { confirmAsPlanned, confirmLenderBalance, confirmPayment, confirmSkip } from '../steps/payments';
import {
  assignAmount,
  assignExtraToDebt,
  expectEssentials,
  expectLeftToAssign,
  expectRescue,
  reserveGroceryAmount,
  savePlan,
  savePlanWithRest,
  saveRescuePlan,
  startPaycheck,
} from '../steps/planner';

export async function simulateMay(alex, sam) {
  const phones = [alex, sam];

  await test.step('May 3: Alex records the salary two days late, in their last order', async () => {
    await setDate(phones, '2027-05-03');
    await pressRow(alex, 'home.prompts.paydayPassed', { name: 'Alex', relativeDays: '2 days ago' });
    await expectRescue(alex, '$180.00', [['Loan', '$80.00']]);
    await pressButton(alex, 'paychecks.rescue.useLastOrder');
    await reserveGroceryAmount(alex, '150');
    await expectRescue(alex, '$330.00', [
      ['Insurance', 'Covered'],
      ['Rent', 'Covered'],
      ['Visa', 'Covered'],
      ['Loan', '$70.00 short'],
      ['Loan', '$260.00 short'],
    ]);
    await saveRescuePlan(alex);
    await confirmAsPlanned(alex, 3, '$1,560', ['Visa', 'Insurance']);
    await goBack(alex);
  });

  await test.step('May 10: Alex skips the Visa minimum', async () => {
    await setDate(phones, '2027-05-10');
    await getRow(alex, 'Visa', '$90.00').click();
    await pressButton(alex, 'payments.confirm.skip');
    await confirmSkip(alex, '$90');
  });

  await test.step('May 14: Sam’s 900 covers both shortfalls and the skipped minimum', async () => {
    await setDate(phones, '2027-05-14');
    await startPaycheck(sam, '900');
    await expectRow(sam, 'Loan', 'Apr 20', '$70.00');
    await expectEssentials(sam, { Visa: '$90.00', Loan: '$260.00' });
    await assignAmount(sam, 'Groceries', '200');
    await savePlanWithRest(sam, 'Emergency fund', '$280.00');
    await confirmAsPlanned(sam, 5, '$900');
    await goBack(sam);
  });

  await test.step('May 22: the insurance is not due, and its money goes to Visa', async () => {
    await setDate(phones, '2027-05-22');
    await getRow(alex, 'Insurance').click();
    await pressButton(alex, 'payments.confirm.moreOptions');
    await pressRow(alex, 'payments.obligation.notDue');
    await pressRow(sam, 'home.prompts.unbalanced', { amount: '$350' });
    await expectLeftToAssign(sam, '$350.00');
    await assignExtraToDebt(sam, 'Visa', '350');
    await savePlan(sam);
    await pressRow(sam, 'ledger.rows.extraTo', { name: 'Visa' });
    await confirmPayment(sam, '$350');
    await goBack(sam);
  });

  await test.step('May 31: the meeting finds everything funded', async () => {
    await setDate(phones, '2027-05-31');
    await pressButton(sam, 'meetings.start');
    await expectMessage(sam, 'meetings.funding.clearTitle');
    await finishMeetingSteps(sam, 'funding');
    await pressItemAction(sam, 'Loan', 'meetings.actions.updateBalance');
    await confirmLenderBalance(sam, '5,521');
    await finishMeetingSteps(sam, 'payments', 'agreements');
    await completeNextMove(sam, 'Work out how to cover Loan');
    await saveMeeting(sam);
  });

  await test.step('Both phones show the figures for May', async () => {
    const balances = { Visa: '$2,491.50', Loan: '$5,521.00' };
    await expectDebts(phones, { total: '$8,012.50', paidOff: '$987.50', balances });
    await expectNoOpenCommitments(phones);
    await expectSavings(phones, 'Emergency fund', '$280');
  });

  await test.step('The history holds six paychecks, and a payment from March is locked', async () => {
    await pressRow(alex, 'home.links.history');
    await expectText(alex, '$7,530.00');
    await getRow(alex, 'Mon, Mar 1').click();
    await getRow(alex, 'Rent').click();
    await expectMessage(alex, 'payments.detail.locked');
  });
}
