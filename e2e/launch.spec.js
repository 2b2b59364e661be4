import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { restartApp } from './support/phone';

test('opens the plan after a restart with no connection', async ({ openPlan }) => {
  const { page } = await openPlan();
  await page.context().setOffline(true);

  await restartApp(page);

  await expect(page.getByText('Our fresh start')).toBeVisible();
});
