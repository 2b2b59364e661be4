import { expect } from '@playwright/test';

import { DEMO_PLAN } from '../dev/seed/demoPlan';
import { dragRow } from './support/dragRow';
import { test } from './support/fixtures';
import { getButton } from './support/locators';
import { confirmLine } from './support/payments';
import { restartApp } from './support/phone';

const getProCards = (page) =>
  getButton(page, /^(Debt-free countdown|Shared progress|Partner Balance|Insights)/);

test('each partner arranges their own Home, and both see the same progress', async ({ openCouple }) => {
  const { alexPage, samPage } = await openCouple({ ...DEMO_PLAN, today: '2027-01-19', isPro: true });

  await test.step('Alex moves one card and hides another', async () => {
    await getButton(alexPage, 'Edit cards').click();
    await alexPage.getByRole('switch', { name: 'Insights' }).click();
    await dragRow(
      alexPage,
      getButton(alexPage, 'Reorder Shared progress'),
      getButton(alexPage, 'Reorder Debt-free countdown'),
    );
    await getButton(alexPage, 'Done').click();
    await restartApp(alexPage);

    await expect(getProCards(alexPage)).toHaveText([/^Shared/, /^Debt-free/, /^Partner/]);
    await expect(getProCards(samPage)).toHaveText([/^Debt-free/, /^Shared/, /^Partner/, /^Insights/]);
  });

  await test.step('Alex confirms the past-due payment, and Sam sees it', async () => {
    await expect(samPage.getByText('$25,380.75')).toBeVisible();
    await confirmLine(alexPage, 'Store card');

    await expect(alexPage.getByText('$25,320.75')).toBeVisible();
    await expect(samPage.getByText('$25,320.75')).toBeVisible();
    await expect(getButton(samPage, /Was due Jan 18/)).toBeHidden();
    await getButton(samPage, /^Shared progress/).click();
    await expect(samPage.getByRole('slider')).toHaveAccessibleName(/to \$25,320\.75 today/);
  });
});
