import { test } from '../support/fixtures';
import { openRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';

test('a render error', async ({ openPlan, t }) => {
  const { page } = await openPlan();
  // Without this service, rendering the reminder time row throws.
  await page.evaluate(() => delete globalThis.zeroward.services.DateTimePicker);

  await openRoute(page, 'Reminders');
  await page.getByRole('switch', { name: t('reminders.settings.enable') }).click();

  await page.getByText(t('common.crash.title')).waitFor();
  await captureScreen(page, 'crash');
});
