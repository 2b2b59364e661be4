import { expect } from '@playwright/test';

import { DEMO_PLAN } from '../dev/seed/demoPlan';
import { dragRow } from './support/dragRow';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { restartApp } from './support/phone';

test('keeps the arrangement of Home’s cards after a restart', async ({ openPlan }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, today: '2027-01-19', isPro: true });
  await getButton(page, 'Edit cards').click();
  await page.getByRole('switch', { name: 'Insights' }).click();
  await dragRow(
    page,
    getButton(page, 'Reorder Shared progress'),
    getButton(page, 'Reorder Debt-free countdown'),
  );
  await getButton(page, 'Done').click();

  await restartApp(page);

  const proCards = getButton(page, /^(Debt-free countdown|Shared progress|Partner Balance|Insights)/);
  await expect(proCards).toHaveText([/^Shared/, /^Debt-free/, /^Partner/]);
});
