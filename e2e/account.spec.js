import { expect } from '@playwright/test';

import { adminAuth, adminFirestore } from '../dev/backend/admin';
import { seedUser } from '../dev/seed/seedUser';
import { RECORD_COLLECTIONS } from '../src/domain/collections';
import { test } from './support/fixtures';
import { joinPlan, readInviteCode } from './support/onboarding';
import { openRoute, waitForRoute } from './support/phone';
import { listChildDocuments } from './support/storedData';

const PLAN_WITH_DEBT = {
  buildPlan: (builder, { sam }) => builder.addDebt({ id: 'store-card', borrowerId: sam.id }),
};

async function leaveHousehold(page) {
  await openRoute(page, 'LeaveHousehold');
  await page.getByRole('button', { name: 'Leave household' }).click();
  await page.getByRole('button', { name: 'Yes, leave' }).click();
  await waitForRoute(page, 'HouseholdSetup');
}

/** Reads `collection` from Firestore as the phone's user. Resolves to 'allowed' or the error code. */
function attemptRead(page, householdId, collection) {
  return page.evaluate(
    (args) =>
      globalThis.zeroward.services.database.listDocuments(...args).then(
        () => 'allowed',
        (error) => error.code,
      ),
    [householdId, collection, { pageSize: 1 }],
  );
}

/** Resolves to the paths of the top-level Firestore documents whose path or data contains one of `ids`. */
async function listRootDocumentsMentioning(ids) {
  const documents = await listChildDocuments(adminFirestore);
  return documents
    .filter((document) => ids.some((id) => JSON.stringify([document.id, document.data()]).includes(id)))
    .map((document) => document.ref.path);
}

test('a member who leaves can read nothing, on the server or on the phone', async ({ openPlan }) => {
  const { couple, page } = await openPlan(PLAN_WITH_DEBT);
  expect(await attemptRead(page, couple.householdId, 'debts')).toBe('allowed');

  await leaveHousehold(page);

  for (const collection of RECORD_COLLECTIONS) {
    expect(await attemptRead(page, couple.householdId, collection), collection).toBe('permissionDenied');
  }
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(couple.householdId);
});

test('a new partner sees the history, in which the leaver is a former partner', async ({
  openCouple,
  openPhone,
}) => {
  const { alexPage, samPage } = await openCouple(PLAN_WITH_DEBT);
  await leaveHousehold(samPage);
  await openRoute(alexPage, 'Members');
  await alexPage.getByRole('button', { name: 'Invite your partner' }).click();
  const joPage = await openPhone({ user: await seedUser() });

  await joinPlan(joPage, await readInviteCode(alexPage), { displayName: 'Jo' });

  await expect(alexPage.getByRole('heading', { name: 'Jo has joined' })).toBeVisible();
  await openRoute(joPage, 'DebtDetail', { debtId: 'store-card' });
  await expect(joPage.getByText('Former partner').filter({ visible: true })).toBeVisible();
});

test('deleting the last member leaves nothing of the household or the account', async ({ openPlan }) => {
  const { couple, page } = await openPlan({ ...PLAN_WITH_DEBT, hasPartner: false, isPro: true });
  await openRoute(page, 'InvitePartner');
  await readInviteCode(page);

  await openRoute(page, 'DeleteAccount');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Yes, delete my account' }).click();
  await waitForRoute(page, 'Welcome');

  expect(await adminFirestore.doc(`households/${couple.householdId}`).listCollections()).toEqual([]);
  expect(await listRootDocumentsMentioning([couple.householdId, couple.alex.id])).toEqual([]);
  await expect(adminAuth.getUser(couple.alex.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
