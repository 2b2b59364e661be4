import { expect } from '@playwright/test';

import { addDebt, getDebtRow } from './support/debts';
import { test } from './support/fixtures';
import { goOnline, openRoute, restartApp } from './support/phone';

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
