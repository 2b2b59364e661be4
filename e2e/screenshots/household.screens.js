import { expect } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { seedCouple } from '../../dev/seed/seedCouple';
import { seedUser } from '../../dev/seed/seedUser';
import { test } from '../support/fixtures';
import { getButton, getHeading, getTextbox } from '../support/locators';
import { openRoute, setClock, waitForRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { stallStorage } from './support/storageStates';

async function waitForCode(page, t) {
  await expect(getButton(page, t('common.actions.copy'))).toBeEnabled();
}

test('setup and joining', async ({ openPhone, openPlan, t }) => {
  const page = await openPhone({ user: await seedUser() });
  await getTextbox(page, t('household.fields.displayName')).fill('Sam');
  await captureScreen(page, 'household-setup');

  await getButton(page, t('common.actions.back')).click();
  await captureScreen(page, 'household-setup-sign-out');

  await getButton(page, t('common.actions.close')).click();
  await expect(page.getByText(t('household.setup.signOutTitle'))).toBeHidden();
  await getButton(page, t('household.setup.join')).click();
  await captureScreen(page, 'household-join');

  await getButton(page, t('common.actions.back')).click();
  await getButton(page, t('household.setup.create')).click();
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
  const codeInput = getTextbox(page, t('household.join.code'));
  const joinButton = getButton(page, t('household.join.submit'));
  await codeInput.fill('K7M4QX');
  await joinButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'household-join-refused');

  await codeInput.fill(code);
  await joinButton.click();
  const replaceButton = getButton(page, t('household.join.replaceConfirm'));
  await expect(replaceButton).toBeVisible();
  await captureScreen(page, 'household-join-replace');

  await replaceButton.click();
  await expect(inviterPage.getByText(t('household.invite.joinedTitle', { name: 'Sam' }))).toBeVisible();
  await captureScreen(inviterPage, 'household-invite-joined');

  await openRoute(inviterPage, 'JoinPlan');
  await captureScreen(inviterPage, 'household-join-already-sharing');
});

test('a failed invite, an unlock code and the recovery key', async ({ openPlan, t }) => {
  const { page } = await openPlan({ hasPartner: false });
  await openRoute(page, 'UnlockCode');
  await captureScreen(page, 'household-unlock-code-start');

  await getButton(page, t('common.actions.back')).click();
  const heldRequest = new Promise((resolve) => page.route('**/createInvite', resolve, { times: 1 }));
  await openRoute(page, 'InvitePartner');
  await captureScreen(page, 'household-invite-loading');

  await (await heldRequest).abort();
  const retryButton = getButton(page, t('common.actions.retry'));
  await expect(retryButton).toBeVisible();
  await captureScreen(page, 'household-invite-failed');

  await retryButton.click();
  await getButton(page, t('household.invite.newCode')).click();
  await captureScreen(page, 'household-invite-replace');

  await getButton(page, t('common.actions.cancel')).click();
  await expect(page.getByText(t('household.invite.replaceTitle'))).toBeHidden();
  await getButton(page, t('household.invite.later')).click();
  await openRoute(page, 'UnlockCode');
  await captureScreen(page, 'household-unlock-code-warning');

  await getButton(page, t('household.unlockCode.create')).click();
  await waitForCode(page, t);
  await captureScreen(page, 'household-unlock-code');

  await openRoute(page, 'RecoveryKey');
  await captureScreen(page, 'household-recovery-key');

  await getButton(page, t('household.recoveryKey.copy')).click();
  await captureScreen(page, 'household-recovery-key-copied');

  await getButton(page, t('household.recoveryKey.confirm')).click();
  await waitForRoute(page, 'UnlockCode');
  await openRoute(page, 'RecoveryKey');
  await captureScreen(page, 'household-recovery-key-saved');
});

test('locked phone', async ({ openPhone, t }) => {
  const { alex } = await seedCouple();
  const page = await openPhone({ user: alex });
  await expect(getHeading(page, t('household.unlock.title'))).toBeVisible();
  await captureScreen(page, 'household-unlock');

  await stallStorage(page);
  await getButton(page, t('household.accountLinks.signOut')).click();
  await captureScreen(page, 'household-unlock-signing-out');

  await openRoute(page, 'LeaveHousehold');
  await captureScreen(page, 'account-leave-locked');

  await openRoute(page, 'UnlockWithCode');
  await captureScreen(page, 'household-unlock-with-code');

  await openRoute(page, 'UnlockWithKey');
  await captureScreen(page, 'household-unlock-with-key');

  await getTextbox(page, t('household.unlock.withKey.label')).fill('ZWK1-000G-40R4-0M30');
  await getButton(page, t('household.unlock.submit')).click();
  await captureScreen(page, 'household-unlock-with-key-refused');
});
