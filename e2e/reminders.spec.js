import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getLineRow } from './support/payments';
import { openRoute } from './support/phone';
import { setPushState } from './support/push';

test('with permission denied, a reminder shows in the app until the partner pays', async ({ openCouple }) => {
  const { alexPage, samPage } = await openCouple({
    today: '2027-01-19',
    buildPlan(builder) {
      builder.addBucket({
        id: 'phone',
        name: 'Phone bill',
        kind: 'bill',
        icon: 'bill',
        amount: 60_00,
        dueDay: 20,
      });
    },
  });

  await test.step('Alex enables reminders and denies the permission', async () => {
    await setPushState(alexPage, { promptResult: 'denied' });
    await openRoute(alexPage, 'Reminders');
    await alexPage.getByRole('switch', { name: 'Remind me' }).click();

    await expect(alexPage.getByRole('button', { name: /Open your phone’s settings/ })).toBeVisible();
  });

  await test.step('Home links to the reminder', async () => {
    await alexPage.getByRole('button', { name: 'Back' }).click();
    await alexPage.getByRole('button', { name: /^1 reminder/ }).click();

    await expect(getLineRow(alexPage, 'Phone bill')).toContainText('$60 due tomorrow');
  });

  await test.step('Sam’s confirmation removes it', async () => {
    await openRoute(samPage, 'ConfirmAction', {
      targetType: 'bucket',
      targetId: 'phone',
      dueMonth: '2027-01',
    });
    await samPage.getByRole('button', { name: /^Confirm .* paid$/ }).click();

    await expect(getLineRow(alexPage, 'Phone bill')).toBeHidden();
  });
});
