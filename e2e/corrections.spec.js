import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { confirmLine, getLineRow } from './support/payments';
import { openRoute } from './support/phone';

test('a partner edits and then undoes the other’s payment', async ({ openCouple }) => {
  const paycheckId = 'paycheck';
  const { alexPage, samPage } = await openCouple({
    buildPlan(builder) {
      builder.addDebt({ name: 'Visa card', minimum: 100_00 });
      builder.recordPaycheck({ paycheckId, amount: 1000_00 });
    },
  });
  for (const page of [alexPage, samPage]) await openRoute(page, 'PaydayPromise', { paycheckId });
  await confirmLine(alexPage, 'Visa card');
  await getLineRow(samPage, 'Visa card').filter({ hasText: 'Confirmed' }).click();

  await getButton(samPage, 'Edit').click();
  await samPage.getByRole('textbox', { name: 'How much did you pay?' }).fill('60');
  await samPage.getByRole('button', { name: 'Save changes' }).click();
  await expect(getLineRow(alexPage, 'Visa card')).toContainText('Alex paid $60 of $100');

  await samPage.getByRole('button', { name: 'Undo this entry' }).click();
  await samPage.getByRole('button', { name: 'Undo it' }).click();
  await expect(getLineRow(alexPage, 'Visa card')).toContainText('Assigned');
});
