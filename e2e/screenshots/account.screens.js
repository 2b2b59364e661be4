import { expect } from '@playwright/test';

import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { test } from '../support/fixtures';
import { getButton, getTextbox } from '../support/locators';
import { openRoute, waitForRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { fillStorage } from './support/storageStates';

async function enterPlanName(page, t) {
  await page.getByRole('button', { name: t('household.fields.planName') }).click();
  await getTextbox(page, t('household.fields.planName')).fill('Team zero');
}

test('the members of a couple, leaving, and a failed save', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: true });
  await openRoute(page, 'LeaveHousehold');
  await captureScreen(page, 'account-leave');

  await getButton(page, t('account.leave.action')).click();
  await captureScreen(page, 'account-leave-confirm');

  await getButton(page, t('account.leave.cancel')).click();
  await expect(page.getByText(t('account.leave.confirmTitle'))).toBeHidden();
  await openRoute(page, 'Members');
  await captureScreen(page, 'account-members');

  await enterPlanName(page, t);
  await fillStorage(page);
  await getButton(page, t('common.actions.saveChanges')).click();
  await expect(page.getByText(t('common.errors.storageFull'))).toBeVisible();
  await captureScreen(page, 'account-plan-details-failed');
});

test('a plan of one and deleting its account, offline', async ({ openPlan, t }) => {
  const { page } = await openPlan({ hasPartner: false });
  await page.context().setOffline(true);
  await openRoute(page, 'DeleteAccount');
  await captureScreen(page, 'account-delete');

  await getButton(page, t('account.delete.action')).click();
  await getButton(page, t('account.delete.confirm')).click();
  await expect(page.getByText(t('common.errors.unreachable'))).toBeVisible();
  await captureScreen(page, 'account-delete-failed');

  await getButton(page, t('account.delete.cancel')).click();
  await expect(page.getByText(t('account.delete.confirmTitle'))).toBeHidden();
  await openRoute(page, 'Members');
  await enterPlanName(page, t);
  await captureScreen(page, 'account-plan-details');

  await getButton(page, t('common.actions.saveChanges')).click();
  await waitForRoute(page, 'Members');
  await captureScreen(page, 'account-members-alone');
});
