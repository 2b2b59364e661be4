import { expect } from '@playwright/test';

import { seedCouple } from '../../dev/seed/seedCouple';
import { test } from '../support/fixtures';
import { getButton, getHeading, getTextbox } from '../support/locators';
import { goOnline, openRoute, signIn, waitForRoute } from '../support/phone';
import { captureScreen } from './support/captureScreen';
import { stallStorage } from './support/storageStates';

test('an edit that is unsent, then refused', async ({ openPlan, t }) => {
  const { page } = await openPlan();
  await openRoute(page, 'SyncStatus');
  await captureScreen(page, 'sync-status');

  await page.context().setOffline(true);
  await captureScreen(page, 'sync-status-offline-empty');

  await openRoute(page, 'PlanDetails');
  await getTextbox(page, t('household.fields.planName')).fill('Year of zero');
  await getButton(page, t('common.actions.saveChanges')).click();
  await waitForRoute(page, 'SyncStatus');
  await captureScreen(page, 'sync-status-offline');

  await openRoute(page, 'Settings');
  await captureScreen(page, 'settings-offline');

  await openRoute(page, 'LeaveHousehold');
  await captureScreen(page, 'account-leave-unsent');

  await openRoute(page, 'SyncStatus');
  await page.evaluate(() => {
    globalThis.zeroward.services.database.updateDocuments = () =>
      Promise.reject({ code: 'permissionDenied' });
  });
  await goOnline(page);
  const discardButton = getButton(page, t('sync.discard.action'));
  await expect(discardButton).toBeVisible();
  await captureScreen(page, 'sync-status-refused');

  await discardButton.click();
  await captureScreen(page, 'sync-status-discard');
});

test('the first sync, then offline', async ({ openPhone, t }) => {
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

  await page.context().setOffline(true);
  await expect(getHeading(page, t('sync.firstSync.errorTitle'))).toBeVisible();
  await captureScreen(page, 'sync-first-offline');

  await stallStorage(page);
  await getButton(page, t('sync.firstSync.signOut')).click();
  await captureScreen(page, 'sync-first-signing-out');
});
