import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openRoute, waitForRoute } from '../support/phone';

test('a couple', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: true });
  await openRoute(page, 'Members');
  await captureScreen(page, 'account-members');

  await openRoute(page, 'LeaveHousehold');
  await captureScreen(page, 'account-leave');

  await page.getByRole('button', { name: t('account.leave.action') }).click();
  await captureScreen(page, 'account-leave-confirm');
});

test('one member, offline', async ({ openPlan, t }) => {
  const { page } = await openPlan({ hasPartner: false });
  await page.context().setOffline(true);
  await openRoute(page, 'Members');
  await page.getByRole('button', { name: t('household.fields.planName') }).click();
  await page.getByRole('textbox', { name: t('household.fields.planName') }).fill('Team zero');
  await captureScreen(page, 'account-plan-details');

  await page.getByRole('button', { name: t('common.actions.saveChanges') }).click();
  await waitForRoute(page, 'Members');
  await captureScreen(page, 'account-members-alone');

  await openRoute(page, 'DeleteAccount');
  await captureScreen(page, 'account-delete');
});
