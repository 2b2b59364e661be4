import { expect } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { seedCouple } from '../../dev/seed/seedCouple';
import { seedUser } from '../../dev/seed/seedUser';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openRoute, setClock } from '../support/phone';

async function waitForCode(page, t) {
  await expect(page.getByRole('button', { name: t('common.actions.copy') })).toBeEnabled();
}

test('setup and joining', async ({ openPhone, openPlan, t }) => {
  const page = await openPhone({ user: await seedUser() });
  await page.getByRole('textbox', { name: t('household.fields.displayName') }).fill('Sam');
  await captureScreen(page, 'household-setup');

  await page.getByRole('button', { name: t('common.actions.back') }).click();
  await captureScreen(page, 'household-setup-sign-out');

  await page.getByRole('button', { name: t('common.actions.close') }).click();
  await expect(page.getByText(t('household.setup.signOutTitle'))).toBeHidden();
  await page.getByRole('button', { name: t('household.setup.create') }).click();
  await waitForCode(page, t);
  await captureScreen(page, 'household-invite');

  const { couple, page: inviterPage } = await openPlan({ hasPartner: false });
  await openRoute(inviterPage, 'InvitePartner');
  await waitForCode(inviterPage, t);
  const code = await inviterPage.getByText(/^[A-Z2-9]{6}$/).textContent();
  await captureScreen(inviterPage, 'household-invite-reopened');

  await setClock(inviterPage, addDays(couple.currentTime, 8).getTime());
  await captureScreen(inviterPage, 'household-invite-expired');

  await openRoute(page, 'JoinPlan');
  const codeInput = page.getByRole('textbox', { name: t('household.join.code') });
  const joinButton = page.getByRole('button', { name: t('household.join.submit') });
  await codeInput.fill('K7M4QX');
  await joinButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'household-join-refused');

  await codeInput.fill(code);
  await joinButton.click();
  const replaceButton = page.getByRole('button', { name: t('household.join.replaceConfirm') });
  await expect(replaceButton).toBeVisible();
  await captureScreen(page, 'household-join-replace');

  await replaceButton.click();
  await expect(inviterPage.getByText(t('household.invite.joinedTitle', { name: 'Sam' }))).toBeVisible();
  await captureScreen(inviterPage, 'household-invite-joined');

  await openRoute(inviterPage, 'JoinPlan');
  await captureScreen(inviterPage, 'household-join-already-sharing');
});

test('recovery key and unlock code', async ({ openPlan, t }) => {
  const { page } = await openPlan();
  await openRoute(page, 'RecoveryKey');
  await captureScreen(page, 'household-recovery-key');

  await page.getByRole('button', { name: t('household.recoveryKey.copy') }).click();
  await captureScreen(page, 'household-recovery-key-copied');

  await openRoute(page, 'UnlockCode');
  await captureScreen(page, 'household-unlock-code-start');

  await page.getByRole('button', { name: t('household.unlockCode.create') }).click();
  await waitForCode(page, t);
  await captureScreen(page, 'household-unlock-code');
});

test('locked phone', async ({ openPhone, t }) => {
  const { alex } = await seedCouple();
  const page = await openPhone({ user: alex });
  await expect(page.getByRole('heading', { name: t('household.unlock.title') })).toBeVisible();
  await captureScreen(page, 'household-unlock');

  await openRoute(page, 'UnlockWithCode');
  await captureScreen(page, 'household-unlock-with-code');

  await openRoute(page, 'UnlockWithKey');
  await page.getByRole('textbox', { name: t('household.unlock.withKey.label') }).fill('ZWK1-000G-40R4-0M30');
  await page.getByRole('button', { name: t('household.unlock.submit') }).click();
  await captureScreen(page, 'household-unlock-with-key-refused');
});
