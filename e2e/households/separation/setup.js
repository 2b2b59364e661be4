import { test } from '../../support/fixtures';
import { openPlanThrough, readInviteCode, signInWithCode } from '../steps/account';
import { chooseDayOfMonth, expectMessage, fillField, pressButton } from '../steps/controls';
import { addBill, addDebt, savePaySchedule, startPaySchedule } from '../steps/setup';

export async function createSharedPlan(camille, noe) {
  await test.step('Camille signs up and creates the plan', async () => {
    await signInWithCode(camille, { messageCount: 1 });
    await fillField(camille, 'household.fields.displayName', 'Camille');
    await fillField(camille, 'household.fields.planName', 'Chez nous');
    await openPlanThrough(camille, 'InvitePartner', () => pressButton(camille, 'household.setup.create'));
  });

  await test.step('Noé signs up and joins with the invite code', async () => {
    await signInWithCode(noe, { messageCount: 1 });
    await pressButton(noe, 'household.setup.join');
    await fillField(noe, 'household.join.code', await readInviteCode(camille));
    await fillField(noe, 'household.fields.displayName', 'Noé');
    await openPlanThrough(noe, 'Home', () => pressButton(noe, 'household.join.submit'));
    await expectMessage(camille, 'household.invite.joinedTitle', { name: 'Noé' });
    await pressButton(camille, 'common.actions.continue');
  });

  await test.step('They enter their pay, two bills and two debts', async () => {
    await startPaySchedule(camille, 'monthly');
    await chooseDayOfMonth(camille, 'paychecks.schedule.day', 1);
    await savePaySchedule(camille, '2 200');
    await startPaySchedule(noe, 'monthly');
    await savePaySchedule(noe, '1600 €');
    await addBill(camille, { name: 'Loyer', amount: '950', dueDay: 5 });
    await addBill(noe, { name: 'Électricité', amount: '84,90', dueDay: 20 });
    await addDebt(camille, { name: 'Carte', balance: '3 000,50', apr: '19,9', minimum: '90', dueDay: 10 });
    await addDebt(noe, {
      name: 'Prêt auto',
      type: 'loan',
      balance: '7000',
      apr: '4,5',
      minimum: '212,40',
      dueDay: 25,
    });
  });
}
