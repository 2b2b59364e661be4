import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import {
  openNewAccount,
  readInviteCode,
  startPlan,
  startSharedPlan,
  submitInviteCode,
} from './support/onboarding';
import { openRoute } from './support/phone';
import { findHouseholdRef } from './support/storedData';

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
