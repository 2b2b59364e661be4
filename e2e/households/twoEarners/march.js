import { test } from '../../support/fixtures';
import {
  expectMessage,
  expectRow,
  expectText,
  goBack,
  pressButton,
  pressRow,
  setDate,
} from '../steps/controls';
import { expectDebts, expectOpenTotal, expectPartnerBalance, expectProgressOnPlan } from '../steps/figures';
import { finishMeetingSteps, saveMeeting } from '../steps/meetings';
import { confirmAsPlanned, confirmPayment } from '../steps/payments';
import {
  acceptPayoffExtra,
  acceptSetAside,
  assignAmount,
  expectEssentials,
  expectLeftToAssign,
  openPayday,
  savePlan,
  savePlanWithRest,
} from '../steps/planner';

export async function simulateMarch(alex, sam) {
  const phones = [alex, sam];

  await test.step('March 5: Alex’s paycheck takes the first third of the extra', async () => {
    await setDate(phones, '2027-03-05');
    await openPayday(alex, 'Alex');
    await expectEssentials(alex, { 'Store card': '$30.00' });
    await acceptPayoffExtra(alex, 'Store card', '$100');
    await assignAmount(alex, 'Groceries', '500');
    await savePlanWithRest(alex, 'Emergency fund', '$870.00');
    await confirmAsPlanned(alex, 4, '$1,500');
    await goBack(alex);
  });

  await test.step('March 15: Sam’s paycheck covers what is due before the 19th', async () => {
    await setDate(phones, '2027-03-15');
    await openPayday(sam, 'Sam');
    await expectEssentials(sam, { Visa: '$100.00', Power: '$120.00' });
    await acceptPayoffExtra(sam, 'Store card', '$100');
    await savePlanWithRest(sam, 'Groceries', '$780.00');
    await confirmAsPlanned(sam, 4, '$1,100');
    await goBack(sam);
  });

  await test.step('March 19: Alex sets aside the rent that Sam’s next paycheck lacks', async () => {
    await setDate(phones, '2027-03-19');
    await openPayday(alex, 'Alex');
    await expectEssentials(alex, { 'Car loan': '$310.00' });
    await acceptSetAside(alex, 'Rent', '$700');
    await acceptPayoffExtra(alex, 'Store card', '$100');
    await savePlanWithRest(alex, 'Groceries', '$390.00');
    await confirmAsPlanned(alex, 2, '$490', ['Car loan']);
    await goBack(alex);
  });

  await test.step('March 20: Upcoming shows Sam what the rent still needs', async () => {
    await setDate(phones, '2027-03-20');
    await pressRow(sam, 'home.upcoming.title');
    await expectText(sam, '$2,360.00');
    await expectMessage(sam, 'home.upcoming.expectedPay', { amount: '$5,200' });
    await expectRow(sam, 'Rent', '$700', '$1,100');
    await goBack(sam);
  });

  await test.step('March 28: in the meeting, Sam confirms the car payment from Alex’s paycheck', async () => {
    await setDate(phones, '2027-03-28');
    await pressButton(sam, 'meetings.start');
    await expectMessage(sam, 'meetings.funding.clearTitle');
    await finishMeetingSteps(sam, 'funding');
    await expectRow(sam, 'Car loan', 'Was due Mar 25', '$310.00');
    await pressButton(sam, 'meetings.actions.confirmPaid');
    await confirmPayment(sam, '$310');
    await finishMeetingSteps(sam, 'payments', 'agreements');
    await pressRow(sam, 'meetings.topics.lowerApr.nextMove', { name: 'Visa' });
    await pressButton(sam, 'meetings.editor.save');
    await saveMeeting(sam);
    await expectRow(alex, 'Ask for a lower APR on Visa', 'Sam');
  });

  await test.step('March 31: Sam’s whole paycheck completes the rent', async () => {
    await setDate(phones, '2027-03-31');
    await openPayday(sam, 'Sam');
    await expectEssentials(sam, { Rent: '$1,100.00' });
    await expectLeftToAssign(sam, '$0.00');
    await savePlan(sam);
    await goBack(sam);
  });

  await test.step('Both phones show the figures for March', async () => {
    const balances = { 'Store card': '$210.00', Visa: '$4,100.00', 'Car loan': '$8,690.00' };
    await expectDebts(phones, { total: '$13,000.00', paidOff: '$740.00', balances });
    await expectOpenTotal(phones, '$1,800.00');
    await expectPartnerBalance(phones, { confirmed: 'Alex $310, Sam $100', agreed: 'Alex $215, Sam $195' });
    await expectProgressOnPlan(phones, '$740.00');
  });
}
