import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

import { adminAuth, adminFirestore } from '../dev/backend/admin';
import { seedUser } from '../dev/seed/seedUser';
import { RECORD_COLLECTIONS } from '../src/domain/collections';
import { test } from './support/fixtures';
import { joinPlan, readInviteCode } from './support/onboarding';
import { getLineRow } from './support/payments';
import { openRoute, waitForRoute } from './support/phone';
import { setPushState } from './support/push';

const PLAN_WITH_DEBT = {
  buildPlan: (builder, { sam }) =>
    builder.addDebt({
      id: 'store-card',
      name: 'Store card',
      type: 'card',
      balance: 2000_00,
      aprMilliPercent: 19_990,
      minimum: 60_00,
      dueDay: 18,
      borrowerId: sam.id,
    }),
};

async function expectReadablePlan(page) {
  await waitForRoute(page, 'Home');
  await openRoute(page, 'Members');
  await expect(page.getByRole('heading', { name: 'Our fresh start' })).toBeVisible();
}

async function unlockWithCode(lockedPage, unlockedPage) {
  await openRoute(unlockedPage, 'Members');
  await unlockedPage.getByRole('button', { name: 'Unlock a new phone' }).click();
  await unlockedPage.getByRole('button', { name: 'Show a code' }).click();
  await lockedPage.getByRole('button', { name: 'Enter a code' }).click();
  await lockedPage.getByRole('textbox', { name: 'Unlock code' }).fill(await readInviteCode(unlockedPage));
}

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
  const collections = await adminFirestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((document) => ids.some((id) => JSON.stringify([document.id, document.data()]).includes(id)))
    .map((document) => document.ref.path);
}

test.describe('a new phone', () => {
  test('unlocks with a code from the partner', async ({ openPlan, openPhone }) => {
    const { couple, page: alexPage } = await openPlan();
    const newPage = await openPhone({ user: couple.sam });

    await unlockWithCode(newPage, alexPage);

    await expectReadablePlan(newPage);
  });

  test('unlocks with a code from the old phone', async ({ openPlan, openPhone }) => {
    const { couple, page: oldPage } = await openPlan({ hasPartner: false });
    const newPage = await openPhone({ user: couple.alex });

    await unlockWithCode(newPage, oldPage);

    await expectReadablePlan(newPage);
  });

  test('unlocks with the copied recovery key', async ({ openPlan, openPhone }) => {
    const { couple, page: oldPage } = await openPlan();
    await openRoute(oldPage, 'RecoveryKey');
    await oldPage.getByRole('button', { name: 'Copy key' }).click();
    await expect(oldPage.getByRole('button', { name: 'Copied' })).toBeVisible();
    const recoveryKey = await oldPage.evaluate(() => navigator.clipboard.readText());
    const newPage = await openPhone({ user: couple.alex });

    await newPage.getByRole('button', { name: 'Use your recovery key' }).click();
    await newPage
      .getByRole('textbox', { name: 'Recovery key' })
      .fill(`our key:\n${recoveryKey.toLowerCase()}`);
    await newPage.getByRole('button', { name: 'Unlock' }).click();

    await expectReadablePlan(newPage);
  });

  test('unlocks with the exported recovery key file', async ({ openPlan, openPhone }) => {
    const { couple, page: oldPage } = await openPlan();
    await openRoute(oldPage, 'RecoveryKey');
    const downloadPromise = oldPage.waitForEvent('download');
    await oldPage.getByRole('button', { name: 'Save as a file' }).click();
    const download = await downloadPromise;
    const newPage = await openPhone({ user: couple.alex });

    await newPage.getByRole('button', { name: 'Use your recovery key' }).click();
    const fileChooserPromise = newPage.waitForEvent('filechooser');
    await newPage.getByRole('button', { name: 'Choose a file' }).click();
    const fileChooser = await fileChooserPromise;
    await fileChooser.setFiles(await download.path());

    await expectReadablePlan(newPage);
  });
});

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

test('the CSV export parses back to the plan', async ({ openPlan }) => {
  const { page } = await openPlan({
    isPro: true,
    today: '2027-01-15',
    buildPlan(builder, couple) {
      PLAN_WITH_DEBT.buildPlan(builder, couple);
      const restTargetId = builder.addBucket({ name: '家賃, "joint"', kind: 'spending', icon: 'spending' });
      builder.recordPaycheck({ amount: 1000_50, restTargetId });
      builder.confirmPayment({ targetId: 'store-card', dueMonth: '2027-01' }, { note: '=2+3' });
    },
  });

  await openRoute(page, 'Settings');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export everything' }).click(),
  ]);

  const text = await readFile(await download.path(), 'utf8');
  const { data: rows } = Papa.parse(text, { header: true, dynamicTyping: true });
  expect(rows).toContainEqual(expect.objectContaining({ Record: 'Bucket', Name: '家賃, "joint"' }));
  expect(rows.filter((row) => row.Record !== 'Bucket')).toMatchObject([
    { Record: 'Debt', Name: 'Store card', Member: 'Sam', Balance: 1940, 'APR (%)': 19.99 },
    { Record: 'Paycheck', Date: '2027-01-15', Member: 'Alex', Amount: 1000.5 },
    { Record: 'Assignment', Name: 'Store card', Amount: 60, Paid: 60 },
    { Record: 'Assignment', Name: '家賃, "joint"', Amount: 940.5, Paid: 0 },
    { Record: 'Payment', Name: 'Store card', Amount: 60, Note: "'=2+3" },
  ]);
});

test('with permission denied, a reminder shows in the app until the partner pays', async ({ openCouple }) => {
  const { alexPage, samPage } = await openCouple({
    today: '2027-01-19',
    buildPlan(builder) {
      builder.addBucket({
        id: 'phone',
        name: 'Phone bill',
        kind: 'bill',
        icon: 'bill',
        amount: 60_00,
        dueDay: 20,
      });
    },
  });

  await test.step('Alex enables reminders and denies the permission', async () => {
    await setPushState(alexPage, { promptResult: 'denied' });
    await openRoute(alexPage, 'Reminders');
    await alexPage.getByRole('switch', { name: 'Remind me' }).click();

    await expect(alexPage.getByRole('button', { name: /Open your phone’s settings/ })).toBeVisible();
  });

  await test.step('Home links to the reminder', async () => {
    await alexPage.getByRole('button', { name: 'Back' }).click();
    await alexPage.getByRole('button', { name: /^1 reminder/ }).click();

    await expect(getLineRow(alexPage, 'Phone bill')).toContainText('$60 due tomorrow');
  });

  await test.step('Sam’s confirmation removes it', async () => {
    await openRoute(samPage, 'ConfirmAction', {
      targetType: 'bucket',
      targetId: 'phone',
      dueMonth: '2027-01',
    });
    await samPage.getByRole('button', { name: /^Confirm .* paid$/ }).click();

    await expect(getLineRow(alexPage, 'Phone bill')).toBeHidden();
  });
});
