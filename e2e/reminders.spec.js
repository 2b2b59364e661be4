import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { getLineRow } from './support/payments';
import { openRoute } from './support/phone';
import { setPushState } from './support/push';

test('with permission denied, a reminder shows in the app until the partner pays', async ({ openCouple }) => {
  const { alexPage, samPage } = await openCouple({
    today: '2027-01-19',
    buildPlan(builder) {
      builder.addBill({ id: 'phone', name: 'Phone bill', amount: 60_00, dueDay: 20 });
    },
  });

  await test.step('Alex enables reminders and denies the permission', async () => {
    await setPushState(alexPage, { promptResult: 'denied' });
    await openRoute(alexPage, 'Reminders');
    await alexPage.getByRole('switch', { name: 'Remind me' }).click();

    await expect(getButton(alexPage, /Open your phone’s settings/)).toBeVisible();
  });

  await test.step('Home links to the reminder', async () => {
    await alexPage.getByRole('button', { name: 'Back' }).click();
    await getButton(alexPage, /^1 more reminder/).click();

    await expect(getLineRow(alexPage, 'Phone bill')).toContainText('$60 due tomorrow');
  });

  await test.step('Sam’s confirmation removes it', async () => {
    await openRoute(samPage, 'ConfirmAction', { targetId: 'phone', dueMonth: '2027-01' });
    await getButton(samPage, /^Confirm .* paid$/).click();

    await expect(getLineRow(alexPage, 'Phone bill')).toBeHidden();
  });
});
