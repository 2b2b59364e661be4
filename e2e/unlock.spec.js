import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { readInviteCode } from './support/onboarding';
import { openRoute, waitForRoute } from './support/phone';

async function expectReadablePlan(page) {
  await waitForRoute(page, 'Home');
  await openRoute(page, 'Members');
  await expect(page.getByRole('heading', { name: 'Our fresh start' })).toBeVisible();
}

async function unlockWithCode(lockedPage, unlockedPage) {
  await openRoute(unlockedPage, 'Members');
  await unlockedPage.getByRole('button', { name: 'Unlock a new phone' }).click();
  await unlockedPage.getByRole('button', { name: 'Show a code' }).click();
  await lockedPage.getByRole('button', { name: 'Enter a code' }).click();
  await lockedPage.getByRole('textbox', { name: 'Unlock code' }).fill(await readInviteCode(unlockedPage));
}

test.describe('a new phone', () => {
  test('unlocks with a code from the partner', async ({ openPlan, openPhone }) => {
    const { couple, page: alexPage } = await openPlan();
    const newPage = await openPhone({ user: couple.sam });

    await unlockWithCode(newPage, alexPage);

    await expectReadablePlan(newPage);
  });

  test('unlocks with a code from the old phone', async ({ openPlan, openPhone }) => {
    const { couple, page: oldPage } = await openPlan({ hasPartner: false });
    const newPage = await openPhone({ user: couple.alex });

    await unlockWithCode(newPage, oldPage);

    await expectReadablePlan(newPage);
  });

  test('unlocks with the copied recovery key', async ({ openPlan, openPhone }) => {
    const { couple, page: oldPage } = await openPlan();
    await openRoute(oldPage, 'RecoveryKey');
    await oldPage.getByRole('button', { name: 'Copy key' }).click();
    await expect(oldPage.getByRole('button', { name: 'Copied' })).toBeVisible();
    const recoveryKey = await oldPage.evaluate(() => navigator.clipboard.readText());
    const newPage = await openPhone({ user: couple.alex });

    await newPage.getByRole('button', { name: 'Use your recovery key' }).click();
    await newPage
      .getByRole('textbox', { name: 'Recovery key' })
      .fill(`our key:\n${recoveryKey.toLowerCase()}`);
    await newPage.getByRole('button', { name: 'Unlock' }).click();

    await expectReadablePlan(newPage);
  });

  test('unlocks with the exported recovery key file', async ({ openPlan, openPhone }) => {
    const { couple, page: oldPage } = await openPlan();
    await openRoute(oldPage, 'RecoveryKey');
    const downloadPromise = oldPage.waitForEvent('download');
    await oldPage.getByRole('button', { name: 'Save as a file' }).click();
    const download = await downloadPromise;
    const newPage = await openPhone({ user: couple.alex });

    await newPage.getByRole('button', { name: 'Use your recovery key' }).click();
    const fileChooserPromise = newPage.waitForEvent('filechooser');
    await newPage.getByRole('button', { name: 'Choose a file' }).click();
    const fileChooser = await fileChooserPromise;
    await fileChooser.setFiles(await download.path());

    await expectReadablePlan(newPage);
  });
});
