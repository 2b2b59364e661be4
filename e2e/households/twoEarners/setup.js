import { test } from '../../support/fixtures';
import {
  chooseDate,
  chooseOption,
  expectMessage,
  expectRow,
  expectText,
  fillField,
  getRow,
  goBack,
  openTab,
  pressButton,
  pressRow,
} from '../steps/controls';
import { addBill, addDebt, savePaySchedule, startPaySchedule } from '../steps/setup';

export async function setUpPlan(alex, sam) {
  await test.step('Each enters a pay schedule', async () => {
    await startPaySchedule(alex, 'biweekly');
    await chooseDate(alex, 'paychecks.schedule.anchorDate', '2027-03-05');
    await savePaySchedule(alex, '1,500');
    await startPaySchedule(sam, 'semimonthly');
    await sam.page.getByRole('switch', { name: sam.t('paychecks.schedule.weekend') }).click();
    await savePaySchedule(sam, '1100');
  });

  await test.step('They add two bills and three debts', async () => {
    await addBill(alex, { name: 'Rent', amount: '1,800', dueDay: 1 });
    await addBill(sam, { name: 'Power', amount: '120', dueDay: 18 });
    await addDebt(alex, { name: 'Store card', balance: '540', apr: '18', minimum: '30', dueDay: 10 });
    await addDebt(alex, {
      name: 'Visa',
      balance: '4,200',
      apr: '24',
      minimum: '100',
      dueDay: 16,
      owner: 'Joint',
    });
    await addDebt(sam, {
      name: 'Car loan',
      type: 'loan',
      balance: '$9,000',
      apr: '6',
      minimum: '310',
      dueDay: 25,
    });
  });

  await test.step('Sam chooses the snowball plan with 300 extra a month', async () => {
    await openTab(sam, 'debts');
    await pressRow(sam, 'debts.list.forecastTitle');
    await sam.page.getByRole('radio', { name: 'Snowball' }).click();
    await fillField(sam, 'forecast.extra.title', '300');
    await expectText(sam, 'December 2028');
    await pressButton(sam, 'forecast.plan.use');
    await goBack(sam);
  });

  await test.step('They agree to share Visa by income, 60 to 40, and the car evenly', async () => {
    for (const phone of [alex, sam]) {
      await openTab(phone, 'together');
      await pressRow(phone, 'together.features.agreements');
    }
    await getRow(alex, 'Visa').click();
    await chooseOption(alex, 'agreements.splitMethods.income');
    await chooseDate(alex, 'agreements.editor.reviewBy', '2027-05-15');
    await pressButton(alex, 'agreements.editor.submit');
    await getRow(alex, 'Car loan').click();
    await pressButton(alex, 'agreements.editor.submit');
    for (const name of ['Visa', 'Car loan']) {
      await getRow(sam, name, sam.t('agreements.list.proposedBy', { name: 'Alex' })).click();
      await pressButton(sam, 'agreements.actions.accept');
      await goBack(sam);
    }
    await expectMessage(alex, 'agreements.list.agreedCount', { agreedCount: 2, count: 3 });
    await expectRow(alex, 'Visa', 'Alex 60%', 'Sam 40%');
    for (const phone of [alex, sam]) {
      await goBack(phone);
      await openTab(phone, 'home');
    }
  });
}
