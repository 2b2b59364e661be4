import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { test } from '../support/fixtures';
import { getButton, getHeading } from '../support/locators';
import { openRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { stallStorage } from './support/storageStates';

test('Settings and the export of a free plan of one', async ({ openPlan, t }) => {
  const { page } = await openPlan({ hasPartner: false });
  await openRoute(page, 'CsvExport');
  await captureScreen(page, 'settings-export-locked');

  await openRoute(page, 'CsvExport', { isFree: true });
  await captureScreen(page, 'settings-export-free');

  await openRoute(page, 'Settings');
  await captureScreen(page, 'settings-free');

  await getButton(page, t('settings.account.signOut')).click();
  await captureScreen(page, 'settings-sign-out');

  await stallStorage(page);
  await getButton(page, t('settings.signOut.confirm')).click();
  await captureScreen(page, 'settings-signing-out');
});

test('the export of a Pro plan, About and Appearance', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: true });
  await openRoute(page, 'CsvExport');
  await captureScreen(page, 'settings-export');

  // A share sheet that never closes keeps the progress bar on screen.
  await page.evaluate(() => {
    globalThis.zeroward.services.files.shareFile = () => new Promise(() => {});
  });
  await getButton(page, t('csvExport.exportAll')).click();
  await captureScreen(page, 'settings-export-progress');

  await openRoute(page, 'About');
  await captureScreen(page, 'settings-about');

  await openRoute(page, 'Settings');
  await page.getByRole('button', { name: t('settings.appearance.title') }).click();
  await captureScreen(page, 'settings-appearance');
});

// Playwright dismisses the stand-in's confirm dialog, which cancels the prompt.
test('the lock screen', async ({ openPlan, t }) => {
  const { page } = await openPlan({}, { preferences: { isAppLockEnabled: true } });
  await page.reload();
  await getHeading(page, t('appLock.title')).waitFor();
  await captureScreen(page, 'settings-app-lock');

  await page.evaluate(() => {
    globalThis.zeroward.services.biometrics.authenticate = async () => 'failed';
  });
  await getButton(page, t('appLock.unlock')).click();
  await captureScreen(page, 'settings-app-lock-failed');
});
