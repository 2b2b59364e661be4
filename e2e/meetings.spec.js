import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { openRoute, restartApp, setClock } from './support/phone';

const getButton = (page, name) => page.getByRole('button', { name });

function addVisaCard(builder) {
  builder.addDebt({
    name: 'Visa card',
    type: 'card',
    balance: 3000_00,
    aprMilliPercent: 24_990,
    minimum: 50_00,
    dueDay: 15,
    borrowerId: null,
  });
}

function planVisaPayment(builder) {
  addVisaCard(builder);
  builder.recordPaycheck({ amount: 1000_00 });
}

const PAST_DUE_CASES = [
  { description: 'a planned payment', buildPlan: planVisaPayment, tabName: 'Home' },
  { description: 'a payment that no paycheck planned', buildPlan: addVisaCard, tabName: 'Together' },
];

for (const { description, buildPlan, tabName } of PAST_DUE_CASES) {
  test(`acceptance check 7: ${description} appears in step 2 after its due day`, async ({ openPlan }) => {
    const { page } = await openPlan({ today: '2027-01-10', buildPlan });

    await setClock(page, '2027-01-16T09:00');
    await page.getByRole('tab', { name: tabName }).click();
    await getButton(page, 'Start Meeting').click();
    await getButton(page, 'Next: payments').click();

    await expect(page.getByText('Step 2 of 5 · Unconfirmed debt payments')).toBeVisible();
    await expect(getButton(page, /^Visa card Was due Jan 15 \$50/)).toBeVisible();
  });
}

test('a meeting is resumed and saved, and the partner completes its next move', async ({ openCouple }) => {
  const { alexPage, samPage } = await openCouple({ today: '2027-01-10', buildPlan: planVisaPayment });
  const getCheckbox = (page) => page.getByRole('checkbox', { name: 'Ask for a lower APR on Visa card' });

  await test.step('Alex assigns the suggested next move to Sam', async () => {
    for (const name of ['Start Meeting', 'Next: payments', 'Next: agreements', 'Next: who does what']) {
      await getButton(alexPage, name).click();
    }
    await getButton(alexPage, /^Ask for a lower APR/).click();
    await alexPage.getByRole('radio', { name: 'Sam' }).click();
    await getButton(alexPage, 'Save next move').click();
    await expect(getCheckbox(alexPage)).toBeVisible();
  });

  await test.step('the meeting in progress leaves no plaintext on the phone', async () => {
    expect(await alexPage.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Visa card|stepIndex/);
  });

  await test.step('Alex restarts the app, resumes and saves', async () => {
    await restartApp(alexPage);
    await alexPage.getByRole('tab', { name: 'Together' }).click();
    for (const name of ['Resume Meeting', 'Next: summary', 'Save meeting', 'See the summary']) {
      await getButton(alexPage, name).click();
    }
  });

  await test.step('Sam completes the next move, and Alex sees it in the saved meeting', async () => {
    await openRoute(samPage, 'Together');
    await expect(samPage.getByText('Money Meeting · last held Jan 10')).toBeVisible();
    await getCheckbox(samPage).click();

    await expect(getCheckbox(alexPage)).toBeChecked();
  });
});
