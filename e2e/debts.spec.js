import { expect } from '@playwright/test';

import { addDebt } from './support/debts';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { openRoute } from './support/phone';

async function enterLenderBalance(page, balanceText) {
  await getButton(page, /^Store card/).click();
  await getButton(page, 'Update balance').click();
  await page.getByRole('textbox', { name: 'Lender balance' }).fill(balanceText);
}

test('two partners update, pay off, celebrate and archive a debt', async ({ openCouple }) => {
  const { alexPage, samPage } = await openCouple();
  await addDebt(alexPage, { name: 'Store card', balance: '500', owner: 'Sam' });
  await openRoute(samPage, 'Debts');

  await test.step('Sam updates the balance and Alex sees it', async () => {
    await enterLenderBalance(samPage, '512.40');
    await getButton(samPage, 'Confirm balance').click();

    await expect(samPage.getByText('Up $12.40')).toBeVisible();
    await expect(getButton(alexPage, /^Store card/)).toContainText('$512.40');
  });

  await test.step('Alex confirms a balance of 0 and both celebrate', async () => {
    await enterLenderBalance(alexPage, '0');
    await getButton(alexPage, 'Mark as paid off').click();
    await getButton(samPage, /^Paid off/).click();

    await expect(alexPage.getByRole('heading', { name: 'Store card is paid off' })).toBeVisible();
    await expect(samPage.getByRole('heading', { name: 'Store card is paid off' })).toBeVisible();
  });

  await test.step('Sam archives the debt on both phones', async () => {
    await getButton(alexPage, 'Done').click();
    await getButton(samPage, 'Archive debt').click();
    await getButton(samPage, 'Archive').click();

    await expect(getButton(samPage, /^Archived debts/)).toBeVisible();
    await expect(alexPage.getByText('This debt is archived')).toBeVisible();
  });
});
