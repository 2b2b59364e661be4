// Steps through the real sign-in and household screens, in English.
import { createEmailAddress } from '../../dev/seed/seedUser';
import { attachListeners } from './attachListeners';
import { waitForRoute } from './phone';
import { readEmailCode } from './readEmailCode';

/** From Welcome, requests a sign-in code for `email` and stops on the code screen. */
export async function requestEmailCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await waitForRoute(page, 'EmailCode');
}

/** The sixth digit submits the code. */
export async function enterEmailCode(page, code) {
  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

/** From Welcome, signs up with an e-mailed code and stops on Household Setup. Resolves to the address. */
export async function signUp(page, email = createEmailAddress()) {
  await requestEmailCode(page, email);
  await enterEmailCode(page, await readEmailCode(email));
  await waitForRoute(page, 'HouseholdSetup');
  return email;
}

/** Resolves to the code that Invite Partner or Unlock Code shows. */
export async function readInviteCode(page) {
  return page.getByRole('img', { name: /^Code: / }).textContent();
}

/** From Household Setup, creates a plan in the phone's currency and stops on Home. Resolves to the invite code. */
export async function createPlan(page, { displayName = 'Alex', planName = 'Our fresh start' } = {}) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await page.getByRole('textbox', { name: 'Plan name' }).fill(planName);
  await attachListeners(page, async () => {
    await page.getByRole('button', { name: 'Create our plan' }).click();
    await waitForRoute(page, 'InvitePartner');
  });
  const code = await readInviteCode(page);
  await page.getByRole('button', { name: 'Do this later' }).click();
  await waitForRoute(page, 'Home');
  return code;
}

/** From Household Setup, submits `code` on Join Plan without waiting for the outcome. */
export async function submitInviteCode(page, code, { displayName = 'Sam' } = {}) {
  await page.getByRole('button', { name: 'Join a plan' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await page.getByRole('button', { name: 'Join plan' }).click();
}

/** From Household Setup, joins the plan of `code` and stops on Home. */
export async function joinPlan(page, code, options) {
  await attachListeners(page, async () => {
    await submitInviteCode(page, code, options);
    await waitForRoute(page, 'Home');
  });
}

/** Signs up on a new phone and creates a plan. Resolves to `{ page, email, inviteCode }`. */
export async function startPlan(openPhone, planValues) {
  const page = await openPhone();
  const email = await signUp(page);
  return { page, email, inviteCode: await createPlan(page, planValues) };
}

/** Signs up on a new phone, and resolves to its page on Household Setup. */
export async function openNewAccount(openPhone) {
  const page = await openPhone();
  await signUp(page);
  return page;
}

/** Like `startPlan`, with a partner who signs up and joins. Resolves to `{ alexPage, samPage }`. */
export async function startSharedPlan(openPhone) {
  const [{ page: alexPage, inviteCode }, samPage] = await Promise.all([
    startPlan(openPhone),
    openNewAccount(openPhone),
  ]);
  await joinPlan(samPage, inviteCode);
  return { alexPage, samPage };
}
