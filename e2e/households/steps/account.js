import { attachListeners } from '../../support/attachListeners';
import { waitForRoute } from '../../support/phone';
import { readEmailCode } from '../../support/readEmailCode';
import { fillField, pressButton } from './controls';

/** From Welcome, signs in as `phone.email`. `messageCount` counts this sign-in and the earlier ones. */
export async function signInWithCode(phone, { messageCount }) {
  const { email } = phone;
  await fillField(phone, 'auth.fields.email', email);
  await pressButton(phone, 'auth.welcome.requestCode');
  await fillField(phone, 'auth.code.label', await readEmailCode(email, { messageCount }));
}

/** Runs `action`, which opens the plan on `phone`, and resolves once it shows `routeName` and syncs. */
export async function openPlanThrough(phone, routeName, action) {
  await attachListeners(phone.page, async () => {
    await action();
    await waitForRoute(phone.page, routeName);
  });
}

/** Resolves to the code that Invite Partner or Unlock Code shows. */
export function readInviteCode({ page, t }) {
  return page.getByRole('img', { name: t('household.code.spelledOut', { characters: '' }) }).textContent();
}
