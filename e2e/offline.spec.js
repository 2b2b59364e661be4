import { expect } from '@playwright/test';

import { addDebt, getDebtRow } from './support/debts';
import { test } from './support/fixtures';
import { getButton, getTextbox } from './support/locators';
import { startPlan } from './support/onboarding';
import { goOnline, openRoute, restartApp, waitForRoute } from './support/phone';
import { waitForOutbox } from './support/waitForOutbox';

/** From the Debts tab, replaces the text of one field of the debt `name`, and returns to the tab. */
async function editDebt(page, name, { label, text }) {
  await getDebtRow(page, name).click();
  await page.getByRole('button', { name: 'Edit debt' }).click();
  await getTextbox(page, label).fill(text);
  await getButton(page, /^Save/).click();
  await waitForRoute(page, 'DebtDetail');
  await openRoute(page, 'Debts');
}

test('acceptance check 12: a debt added offline is "Not synced" until back online', async ({ openPhone }) => {
  const { page } = await startPlan(openPhone);
  await page.context().setOffline(true);

  await addDebt(page, { name: 'Visa card' });
  await expect(getDebtRow(page, 'Visa card')).toContainText('Not synced');

  await goOnline(page);
  await expect(getDebtRow(page, 'Visa card')).not.toContainText('Not synced');
});

test('merges one partner’s offline APR change with the other’s offline rename', async ({ openCouple }) => {
  const { alexPage, samPage } = await openCouple({
    buildPlan: (builder) => builder.addDebt({ name: 'Visa card', aprMilliPercent: 19_990 }),
  });
  const pages = [alexPage, samPage];
  for (const page of pages) {
    await openRoute(page, 'Debts');
    await page.context().setOffline(true);
  }

  await editDebt(alexPage, 'Visa card', { label: 'APR', text: '12.5' });
  await editDebt(samPage, 'Visa card', { label: 'Name', text: 'Travel card' });
  for (const page of pages) await goOnline(page);

  for (const page of pages) await expect(getDebtRow(page, 'Travel card')).toContainText('12.5% APR');
});

test('opens and edits the plan offline after a restart', async ({ openPhone }) => {
  const { page } = await startPlan(openPhone);
  await addDebt(page, { name: 'Visa card' });
  await waitForOutbox(page);
  await page.context().setOffline(true);

  await restartApp(page);
  await page.getByRole('tab', { name: 'Debts' }).click();
  await editDebt(page, 'Visa card', { label: 'Name', text: 'Travel card' });

  await expect(getDebtRow(page, 'Travel card')).toContainText('Not synced');
});

test('sends an edit that was still unsent when the app restarted', async ({ openPlan }) => {
  const { page } = await openPlan();
  await page.context().setOffline(true);
  await addDebt(page, { name: 'Visa card' });
  await restartApp(page);
  await openRoute(page, 'Debts');
  await expect(getDebtRow(page, 'Visa card')).toContainText('Not synced');

  await goOnline(page);

  await expect(getDebtRow(page, 'Visa card')).not.toContainText('Not synced');
});
