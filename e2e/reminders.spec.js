import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { getLineRow } from './support/payments';
import { openRoute, waitForRoute } from './support/phone';
import { setPushState } from './support/push';

test('with permission denied, a reminder shows in the app until it is paid', async ({ openPlan }) => {
  const { page } = await openPlan({
    today: '2027-01-19',
    buildPlan(builder) {
      builder.addBill({ id: 'phone', name: 'Phone bill', amount: 60_00, dueDay: 20 });
    },
  });

  await test.step('Alex enables reminders and denies the permission', async () => {
    await setPushState(page, { promptResult: 'denied' });
    await openRoute(page, 'Reminders');
    await page.getByRole('switch', { name: 'Remind me' }).click();

    await expect(getButton(page, /Open your phone’s settings/)).toBeVisible();
  });

  await test.step('Home links to the reminder', async () => {
    await page.getByRole('button', { name: 'Back' }).click();
    await getButton(page, /^1 more reminder/).click();

    await expect(getLineRow(page, 'Phone bill')).toContainText('$60 due tomorrow');
  });

  await test.step('A confirmation removes it', async () => {
    await openRoute(page, 'ConfirmAction', { targetId: 'phone', dueMonth: '2027-01' });
    await getButton(page, /^Confirm .* paid$/).click();
    await waitForRoute(page, 'ReminderList');

    await expect(getLineRow(page, 'Phone bill')).toBeHidden();
  });
});
