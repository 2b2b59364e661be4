import { expect } from '@playwright/test';

import { DEMO_PLAN } from '../dev/seed/demoPlan';
import { test } from './support/fixtures';
import { restartApp } from './support/phone';
import { waitForStableScreen } from './support/waitForStableScreen';

const getButton = (page, name) => page.getByRole('button', { name });
const getProCards = (page) =>
  getButton(page, /^(Debt-free countdown|Shared progress|Partner Balance|Insights)/);

async function dragCard(page, name, targetName) {
  await getButton(page, `Reorder ${name}`).hover();
  const { x, y, width, height } = await getButton(page, `Reorder ${targetName}`).boundingBox();
  await page.mouse.down();
  await waitForStableScreen(page);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await waitForStableScreen(page);
  await page.mouse.up();
}

test('each partner arranges their own Home, and both see the same progress', async ({ openCouple }) => {
  const { alexPage, samPage } = await openCouple({ ...DEMO_PLAN, today: '2027-01-19', isPro: true });

  await test.step('Alex moves one card and hides another', async () => {
    await getButton(alexPage, 'Edit cards').click();
    await alexPage.getByRole('switch', { name: 'Insights' }).click();
    await dragCard(alexPage, 'Shared progress', 'Debt-free countdown');
    await getButton(alexPage, 'Done').click();
    await restartApp(alexPage);

    await expect(getProCards(alexPage)).toHaveText([/^Shared/, /^Debt-free/, /^Partner/]);
    await expect(getProCards(samPage)).toHaveText([/^Debt-free/, /^Shared/, /^Partner/, /^Insights/]);
  });

  await test.step('Alex confirms the past-due payment, and Sam sees it', async () => {
    await expect(samPage.getByText('$25,380.75')).toBeVisible();
    await getButton(alexPage, /^Store card Was due Jan 18/).click();
    await alexPage
      .getByRole('dialog')
      .getByRole('button', { name: /^Confirm/ })
      .click();

    await expect(samPage.getByText('$25,320.75')).toBeVisible();
    await expect(getButton(samPage, /Was due Jan 18/)).toBeHidden();
    await getButton(samPage, /^Shared progress/).click();
    await expect(samPage.getByRole('slider')).toHaveAccessibleName(/to \$25,320\.75 today/);
  });
});
