import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { confirmLine, getLineRow } from './support/payments';
import { openRoute } from './support/phone';

test('a partner edits and then undoes the other’s payment', async ({ openCouple }) => {
  let paycheckId;
  const { alexPage, samPage } = await openCouple({
    buildPlan(builder) {
      builder.addDebt({
        name: 'Visa card',
        type: 'card',
        balance: 500_00,
        aprMilliPercent: 0,
        minimum: 100_00,
        dueDay: 15,
        borrowerId: null,
      });
      paycheckId = builder.recordPaycheck({ amount: 1000_00 });
    },
  });
  for (const page of [alexPage, samPage]) await openRoute(page, 'PaydayPromise', { paycheckId });
  await confirmLine(alexPage, 'Visa card');
  await getLineRow(samPage, 'Visa card').filter({ hasText: 'Confirmed' }).click();

  await samPage.getByRole('button', { name: 'Edit', exact: true }).click();
  await samPage.getByRole('textbox', { name: 'How much did you pay?' }).fill('60');
  await samPage.getByRole('button', { name: 'Save changes' }).click();
  await expect(getLineRow(alexPage, 'Visa card')).toContainText('Alex paid $60 of $100');

  await samPage.getByRole('button', { name: 'Undo this entry' }).click();
  await samPage.getByRole('button', { name: 'Undo it' }).click();
  await expect(getLineRow(alexPage, 'Visa card')).toContainText('Assigned');
});
