import { DEMO_PLAN } from '../../dev/seed/demoPlan';
import { test } from '../support/fixtures';
import { openRoute, setClock } from '../support/phone';
import { setPushState } from '../support/push';
import { captureScreen } from './support/captureScreen';
import { hideAmounts } from './support/planStates';

test('reminder settings and in-app reminders', async ({ openPlan, t }) => {
  const { page } = await openPlan({ ...DEMO_PLAN, today: '2027-01-19', isPro: true });
  await openRoute(page, 'Reminders');
  await page.getByRole('switch', { name: t('reminders.settings.enable') }).click();
  await captureScreen(page, 'reminders');

  await setPushState(page, { permission: 'denied' });
  await setClock(page, '2027-01-29T09:41');
  await captureScreen(page, 'reminders-denied');

  await openRoute(page, 'ReminderList');
  await captureScreen(page, 'reminders-list');

  await openRoute(page, 'Home');
  await captureScreen(page, 'reminders-home');

  await hideAmounts(page, t);
  await openRoute(page, 'ReminderList');
  await captureScreen(page, 'reminders-list-hidden');
});

test('disabled, unreachable and empty @regular-width-only', async ({ openPlan, t }) => {
  const { page } = await openPlan();
  await openRoute(page, 'ReminderList');
  await captureScreen(page, 'reminders-list-empty');

  await openRoute(page, 'Reminders');
  await captureScreen(page, 'reminders-disabled');

  await setPushState(page, { isReachable: false });
  await page.getByRole('switch', { name: t('reminders.settings.enable') }).click();
  await captureScreen(page, 'reminders-unreachable');

  await page.getByRole('button', { name: t('reminders.settings.time') }).click();
  await captureScreen(page, 'reminders-time');
});
