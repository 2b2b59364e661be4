import { seedCouple } from '../../dev/seed/seedCouple';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openRoute, signIn, waitForRoute } from '../support/phone';

test('synced, then offline with an unsent edit', async ({ openPlan, t }) => {
  const { page } = await openPlan();
  await openRoute(page, 'SyncStatus');
  await captureScreen(page, 'sync-status');

  await page.context().setOffline(true);
  await openRoute(page, 'PlanDetails');
  await page.getByRole('textbox', { name: t('household.fields.planName') }).fill('Year of zero');
  await page.getByRole('button', { name: t('common.actions.saveChanges') }).click();
  await waitForRoute(page, 'SyncStatus');
  await captureScreen(page, 'sync-status-offline');

  await openRoute(page, 'Settings');
  await captureScreen(page, 'settings-offline');
});

test('the first sync', async ({ openPhone }) => {
  const { alex, householdId, householdKey } = await seedCouple();
  const page = await openPhone();
  await page.evaluate(
    async ([userId, planId, keyBytes]) => {
      const { database, keyStore } = globalThis.zeroward.services;
      await keyStore.saveKey(userId, planId, Uint8Array.from(keyBytes));
      // A download that never resolves keeps the session in the 'syncing' stage.
      database.listDocuments = () => new Promise(() => {});
    },
    [alex.id, householdId, [...householdKey]],
  );

  await signIn(page, alex);
  await waitForRoute(page, 'FirstSync');
  await captureScreen(page, 'sync-first');
});
