import { expect } from '@playwright/test';

import { createEmailAddress } from '../dev/seed/seedUser';
import { test } from './support/fixtures';
import { enterEmailCode, readInviteCode, requestEmailCode } from './support/onboarding';
import { openRoute, waitForRoute } from './support/phone';
import { readEmailCode } from './support/readEmailCode';

async function openPasswordSignIn(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Use a password' }).click();
}

async function submitPassword(page, password) {
  const passwordInput = page.getByRole('textbox', { name: 'Password' });
  await passwordInput.fill(password);
  await passwordInput.press('Enter');
}

test('refuses a wrong code, then signs in with the e-mailed one', async ({ openPhone }) => {
  const page = await openPhone();
  const email = createEmailAddress();
  await requestEmailCode(page, email);
  const code = await readEmailCode(email);

  await enterEmailCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code didn’t match');
  await enterEmailCode(page, code);

  await expect(page.getByRole('heading', { name: 'Set up your plan' })).toBeVisible();
});

test('signs back in with the password chosen at sign-up', async ({ openPhone }) => {
  const page = await openPhone();
  const email = createEmailAddress();
  await openPasswordSignIn(page, email);
  await page.getByRole('button', { name: 'Create an account' }).click();
  await waitForRoute(page, 'PasswordSignUp');
  await submitPassword(page, 'correct-horse');
  await waitForRoute(page, 'HouseholdSetup');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await openPasswordSignIn(page, email);
  await submitPassword(page, 'correct-horse');

  await expect(page.getByRole('heading', { name: 'Set up your plan' })).toBeVisible();
});

test('joins from an invite link opened while signed out', async ({ openPlan, openPhone }) => {
  const { couple, page: alexPage } = await openPlan({ hasPartner: false });
  await openRoute(alexPage, 'InvitePartner');
  const samPage = await openPhone({ path: `/join/${await readInviteCode(alexPage)}` });

  await openPasswordSignIn(samPage, couple.sam.email);
  await submitPassword(samPage, couple.sam.password);
  await waitForRoute(samPage, 'JoinPlan');
  await samPage.getByRole('textbox', { name: 'Your name' }).fill('Sam');
  await samPage.getByRole('button', { name: 'Join plan' }).click();

  await waitForRoute(samPage, 'Home');
  await expect(alexPage.getByRole('heading', { name: 'Sam has joined' })).toBeVisible();
});
