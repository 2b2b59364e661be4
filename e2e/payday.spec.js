import { expect } from '@playwright/test';

import { addDebt, getDebtRow } from './support/debts';
import { dumpFirestore, dumpPhoneStorage, findHouseholdRef } from './support/dumpStoredData';
import { test } from './support/fixtures';
import { createPlan, joinPlan, readInviteCode, signUp, submitInviteCode } from './support/onboarding';
import { enterPaycheckAmount, getLineInput, openPlanner, recordPaycheck } from './support/paychecks';
import { confirmLine, getLineRow } from './support/payments';
import { goOnline, openRoute, restartApp, waitForRoute } from './support/phone';

/** Signs up on a new phone and creates a plan. Resolves to `{ page, email, inviteCode }`. */
async function startPlan(openPhone, planValues) {
  const page = await openPhone();
  const email = await signUp(page);
  return { page, email, inviteCode: await createPlan(page, planValues) };
}

/** Signs up on a new phone, and resolves to its page on Household Setup. */
async function openNewAccount(openPhone) {
  const page = await openPhone();
  await signUp(page);
  return page;
}

async function startSharedPlan(openPhone) {
  const [{ page: alexPage, inviteCode }, samPage] = await Promise.all([
    startPlan(openPhone),
    openNewAccount(openPhone),
  ]);
  await joinPlan(samPage, inviteCode);
  return { alexPage, samPage };
}

/** From the Debts tab, replaces the text of one field of the debt `name`, and returns to the tab. */
async function editDebt(page, name, { label, text }) {
  await getDebtRow(page, name).click();
  await page.getByRole('button', { name: 'Edit debt' }).click();
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  await page.getByRole('button', { name: /^Save/ }).click();
  await waitForRoute(page, 'DebtDetail');
  await openRoute(page, 'Debts');
}

test('acceptance check 1: a new plan’s Debts tab is empty and offers "Add debt"', async ({ openPhone }) => {
  const { page } = await startPlan(openPhone);

  await page.getByRole('tab', { name: 'Debts' }).click();

  await expect(page.getByRole('heading', { name: 'Start with just one' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add debt' })).toBeVisible();
});

test('acceptance check 2: a minimum of 50 is protected and leaves 950 to assign', async ({ openPhone }) => {
  const { page } = await startPlan(openPhone);
  await addDebt(page, { name: 'Visa card', minimum: '50' });

  await openPlanner(page);
  await enterPaycheckAmount(page, '1,000');

  await expect(page.getByText('Protected', { exact: true })).toBeVisible();
  await expect(getLineRow(page, 'Visa card')).toContainText('$50.00');
  await expect(page.getByRole('status', { name: '$950.00 left to assign' })).toBeVisible();
});

test('acceptance check 4: a plan with 10 left to assign cannot be saved', async ({ openPhone }) => {
  const { page } = await startPlan(openPhone);
  await openPlanner(page);
  await enterPaycheckAmount(page, '1000');

  await getLineInput(page, 'Groceries').fill('990');

  await expect(page.getByRole('status', { name: '$10.00 left to assign' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
});

test('acceptance check 5: confirming 60 of 100 is partial and lowers the balance by 60', async ({
  openPhone,
}) => {
  const { page } = await startPlan(openPhone);
  await addDebt(page, { name: 'Visa card', balance: '1000', minimum: '100' });
  await recordPaycheck(page, { amount: '1000' });

  await confirmLine(page, 'Visa card', { amount: '60' });

  await expect(getLineRow(page, 'Visa card')).toContainText('Partial');
  await openRoute(page, 'Debts');
  await expect(getDebtRow(page, 'Visa card')).toContainText('$940.00');
});

test('acceptance check 6: a confirmation leaves the partner’s open commitments', async ({ openPhone }) => {
  const { alexPage, samPage } = await startSharedPlan(openPhone);
  await addDebt(alexPage, { name: 'Visa card' });
  await recordPaycheck(alexPage, { amount: '1000' });
  await expect(getLineRow(samPage, 'Visa card')).toBeVisible();

  await confirmLine(alexPage, 'Visa card');

  await expect(getLineRow(samPage, 'Visa card')).toBeHidden();
  await expect(getLineRow(samPage, 'Groceries')).toBeVisible();
});

test('acceptance check 11: an expired invite code shows an error', async ({ openPhone }) => {
  const [{ email, inviteCode }, samPage] = await Promise.all([
    startPlan(openPhone),
    openNewAccount(openPhone),
  ]);
  const householdRef = await findHouseholdRef(email);
  const [inviteRef] = await householdRef.collection('invites').listDocuments();
  await inviteRef.update({ expiresAt: new Date(0) });

  await submitInviteCode(samPage, inviteCode);

  await expect(samPage.getByRole('alert')).toContainText('That code has expired');
});

test('acceptance check 11: a valid code for a full household is refused', async ({ openPhone }) => {
  const [{ alexPage }, joPage] = await Promise.all([startSharedPlan(openPhone), openNewAccount(openPhone)]);
  await openRoute(alexPage, 'UnlockCode');
  await alexPage.getByRole('button', { name: 'Show a code' }).click();

  await submitInviteCode(joPage, await readInviteCode(alexPage), { displayName: 'Jo' });

  await expect(joPage.getByRole('alert')).toContainText('Plan already has two members');
});

test('acceptance check 12: a debt added offline is "Not synced" until back online', async ({ openPhone }) => {
  const { page } = await startPlan(openPhone);
  await page.context().setOffline(true);

  await addDebt(page, { name: 'Visa card' });
  await expect(getDebtRow(page, 'Visa card')).toContainText('Not synced');

  await goOnline(page);
  await expect(getDebtRow(page, 'Visa card')).not.toContainText('Not synced');
});

test('stores no name, note or amount in Firestore or on the phone', async ({ openPhone }) => {
  const { page, email } = await startPlan(openPhone, {
    displayName: 'Wilhelmina',
    planName: 'Marigold plan',
  });
  // The amounts are too long to occur by chance in a timestamp or in ciphertext.
  await addDebt(page, { name: 'Sapphire card', balance: '7364821.37', minimum: '1928374.65' });
  await recordPaycheck(page, { amount: '5647382.91' });
  await confirmLine(page, 'Sapphire card', { note: 'Birthday money' });
  await expect(getLineRow(page, 'Sapphire card')).not.toContainText('Not synced');
  await page.context().setOffline(true);
  await addDebt(page, { name: 'Unsent mortgage' });

  const householdRef = await findHouseholdRef(email);
  const firestoreText = await dumpFirestore(householdRef);
  const phoneText = await dumpPhoneStorage(page);

  const plaintextPattern =
    /Wilhelmina|Marigold|Sapphire|Groceries|Birthday|mortgage|7364821\.?37|1928374\.?65|5647382\.?91/g;
  expect(firestoreText).toContain(`${householdRef.path}/confirmations/`);
  expect(firestoreText.match(plaintextPattern)).toBeNull();
  expect(phoneText).toContain('outbox');
  expect(phoneText.match(plaintextPattern)).toBeNull();
});

test('merges one partner’s offline APR change with the other’s offline rename', async ({ openPhone }) => {
  const { alexPage, samPage } = await startSharedPlan(openPhone);
  const pages = [alexPage, samPage];
  await addDebt(alexPage, { name: 'Visa card', apr: '19.99' });
  await openRoute(samPage, 'Debts');
  await expect(getDebtRow(samPage, 'Visa card')).toBeVisible();
  for (const page of pages) await page.context().setOffline(true);

  await editDebt(alexPage, 'Visa card', { label: 'APR', text: '12.5' });
  await editDebt(samPage, 'Visa card', { label: 'Name', text: 'Travel card' });
  for (const page of pages) await goOnline(page);

  for (const page of pages) await expect(getDebtRow(page, 'Travel card')).toContainText('12.5% APR');
});

test('opens and edits the plan offline after a restart', async ({ openPhone }) => {
  const { page } = await startPlan(openPhone);
  await addDebt(page, { name: 'Visa card' });
  await expect(getDebtRow(page, 'Visa card')).not.toContainText('Not synced');
  await page.context().setOffline(true);

  await restartApp(page);
  await page.getByRole('tab', { name: 'Debts' }).click();
  await editDebt(page, 'Visa card', { label: 'Name', text: 'Travel card' });

  await expect(getDebtRow(page, 'Travel card')).toContainText('Not synced');
});
