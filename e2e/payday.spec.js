import { expect } from '@playwright/test';

import { addDebt, getDebtRow } from './support/debts';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { startPlan, startSharedPlan } from './support/onboarding';
import { enterPaycheckAmount, getLineInput, openPlanner, recordPaycheck } from './support/paychecks';
import { confirmLine, getLineRow } from './support/payments';
import { openRoute } from './support/phone';

test('acceptance check 1: a new plan’s Debts tab is empty and offers "Add debt"', async ({ openPhone }) => {
  const { page } = await startPlan(openPhone);

  await page.getByRole('tab', { name: 'Debts' }).click();

  await expect(page.getByRole('heading', { name: 'Start with just one' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add debt' })).toBeVisible();
});

test('acceptance check 2: a minimum of 50 is protected and leaves 950 to assign', async ({ openPhone }) => {
  const { page } = await startPlan(openPhone);
  await addDebt(page, { name: 'Visa card', minimum: '50' });

  await openPlanner(page);
  await enterPaycheckAmount(page, '1,000');

  await expect(page.getByText('Protected', { exact: true })).toBeVisible();
  await expect(getLineRow(page, 'Visa card')).toContainText('$50.00');
  await expect(page.getByRole('status', { name: '$950.00 left to assign' })).toBeVisible();
});

test('acceptance check 4: a plan with 10 left to assign cannot be saved', async ({ openPhone }) => {
  const { page } = await startPlan(openPhone);
  await openPlanner(page);
  await enterPaycheckAmount(page, '1000');

  await getLineInput(page, 'Groceries').fill('990');

  await expect(page.getByRole('status', { name: '$10.00 left to assign' })).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('acceptance check 5: confirming 60 of 100 is partial and lowers the balance by 60', async ({
  openPhone,
}) => {
  const { page } = await startPlan(openPhone);
  await addDebt(page, { name: 'Visa card', balance: '1000', minimum: '100' });
  await recordPaycheck(page, { amount: '1000' });

  await confirmLine(page, 'Visa card', { amount: '60' });

  await expect(getLineRow(page, 'Visa card')).toContainText('Partial');
  await openRoute(page, 'Debts');
  await expect(getDebtRow(page, 'Visa card')).toContainText('$940.00');
});

test('acceptance check 6: a confirmation leaves the partner’s open commitments', async ({ openPhone }) => {
  const { alexPage, samPage } = await startSharedPlan(openPhone);
  await addDebt(alexPage, { name: 'Visa card' });
  await recordPaycheck(alexPage, { amount: '1000' });
  await expect(getLineRow(samPage, 'Visa card')).toBeVisible();

  await confirmLine(alexPage, 'Visa card');

  await expect(getLineRow(samPage, 'Visa card')).toBeHidden();
  await expect(getLineRow(samPage, 'Groceries')).toBeVisible();
});
