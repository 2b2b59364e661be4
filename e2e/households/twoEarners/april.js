import { test } from '../../support/fixtures';
import { expectMessage, getRow, goBack, pressButton, setDate } from '../steps/controls';
import {
  expectDebts,
  expectNoOpenCommitments,
  expectPartnerBalance,
  expectProgressOnPlan,
} from '../steps/figures';
import { completeNextMove, finishMeetingSteps, pressItemAction, saveMeeting } from '../steps/meetings';
import { confirmAsPlanned, confirmLenderBalance, confirmPayment } from '../steps/payments';
import {
  acceptPayoffExtra,
  expectEssentials,
  expectLeftToAssign,
  expectRescue,
  openPayday,
  savePlanWithRest,
} from '../steps/planner';

export async function simulateApril(alex, sam) {
  const phones = [alex, sam];

  await test.step('April 1: one confirmation pays the rent of two paychecks', async () => {
    await setDate(phones, '2027-04-01');
    await getRow(alex, 'Rent').click();
    await confirmPayment(alex, '$1,800');
    await expectNoOpenCommitments(phones);
  });

  await test.step('April 2: five paychecks share this month’s extra', async () => {
    await setDate(phones, '2027-04-02');
    await openPayday(alex, 'Alex');
    await expectEssentials(alex, { 'Store card': '$30.00' });
    await acceptPayoffExtra(alex, 'Store card', '$60');
    await savePlanWithRest(alex, 'Everyday spending', '$1,410.00');
    await confirmAsPlanned(alex, 3, '$1,500');
    await goBack(alex);
  });

  await test.step('April 15: nothing is due before tomorrow’s paycheck', async () => {
    await setDate(phones, '2027-04-15');
    await openPayday(sam, 'Sam');
    await expectMessage(sam, 'paychecks.essentials.noneBefore', { date: 'Apr 16' });
    await pressButton(sam, 'paychecks.lines.sameAsLastTime');
    await acceptPayoffExtra(sam, 'Store card', '$60');
    await savePlanWithRest(sam, 'Emergency fund', '$260.00');
    await confirmAsPlanned(sam, 3, '$1,100');
    await goBack(sam);
  });

  await test.step('April 16: Alex’s paycheck pays off the store card', async () => {
    await setDate(phones, '2027-04-16');
    await openPayday(alex, 'Alex');
    await expectEssentials(alex, { Visa: '$100.00', Power: '$120.00', 'Car loan': '$310.00' });
    await acceptPayoffExtra(alex, 'Store card', '$60');
    await savePlanWithRest(alex, 'Groceries', '$910.00');
    await confirmAsPlanned(alex, 5, '$1,500');
    await pressButton(alex, 'debts.balance.markPaidOff');
    await expectMessage(alex, 'debts.paidOff.remaining', { count: 2 });
    await pressButton(alex, 'common.actions.done');
    await goBack(alex);
  });

  await test.step('April 25: the meeting asks for two lender balances', async () => {
    await setDate(phones, '2027-04-25');
    await pressButton(alex, 'meetings.start');
    await finishMeetingSteps(alex, 'funding');
    await pressItemAction(alex, 'Visa', 'meetings.actions.updateBalance');
    await confirmLenderBalance(alex, '4,166.32');
    await pressItemAction(alex, 'Car loan', 'meetings.actions.updateBalance');
    await confirmLenderBalance(alex, '8468.68');
    await expectMessage(alex, 'meetings.payments.clearTitle');
    await finishMeetingSteps(alex, 'payments', 'agreements');
    await completeNextMove(alex, 'Ask for a lower APR on Visa');
    await saveMeeting(alex);
  });

  await test.step('April 30: both are paid, and the second paycheck covers what the first is short', async () => {
    await setDate(phones, '2027-04-30');
    await openPayday(alex, 'Alex');
    await expectRescue(alex, '$300.00', [['Rent', '$300.00 short']]);
    await pressButton(alex, 'paychecks.rescue.recordNext');
    await expectLeftToAssign(alex, '$800.00');
    await acceptPayoffExtra(alex, 'Visa', '$120');
    await savePlanWithRest(alex, 'Groceries', '$680.00');
    await confirmAsPlanned(alex, 3, '$2,600');
    await goBack(alex);
  });

  await test.step('Both phones show the figures for April', async () => {
    const balances = { Visa: '$4,046.32', 'Car loan': '$8,468.68' };
    await expectDebts(phones, { total: '$12,515.00', paidOff: '$1,225.00', balances });
    await expectNoOpenCommitments(phones);
    await expectPartnerBalance(phones, { confirmed: 'Alex $410, Sam $120', agreed: 'Alex $287, Sam $243' });
    await expectProgressOnPlan(phones, '$1,225.00');
  });
}
