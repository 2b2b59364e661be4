import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openRoute } from '../support/phone';

test('a new free plan', async ({ openPlan, t }) => {
  const { page } = await openPlan();
  await openRoute(page, 'CsvExport');
  await captureScreen(page, 'settings-export-locked');

  await openRoute(page, 'CsvExport', { isFree: true });
  await captureScreen(page, 'settings-export-free');

  await openRoute(page, 'Settings');
  await captureScreen(page, 'settings-free');

  await page.getByRole('button', { name: t('settings.account.signOut') }).click();
  await captureScreen(page, 'settings-sign-out');
});

test('a Pro plan', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, isPro: true });
  await openRoute(page, 'CsvExport');
  await captureScreen(page, 'settings-export');

  // A share sheet that never closes keeps the progress bar on screen.
  await page.evaluate(() => {
    globalThis.zeroward.services.files.shareFile = () => new Promise(() => {});
  });
  await page.getByRole('button', { name: t('csvExport.exportAll') }).click();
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
  await page.getByRole('heading', { name: t('appLock.title') }).waitFor();
  await captureScreen(page, 'settings-app-lock');
});
