import { expect } from '@playwright/test';

import { adminAuth } from '../../dev/backend/admin';
import { createEmailAddress } from '../../dev/seed/seedUser';
import { test } from '../support/fixtures';
import { getButton, getTextbox } from '../support/locators';
import { readEmailCode } from '../support/readEmailCode';
import { captureScreen } from './support/captureScreen';

test('sign-in by code', async ({ openPhone, t }) => {
  const page = await openPhone();
  const { email } = await adminAuth.createUser({ email: createEmailAddress(), password: 'unverified' });
  await captureScreen(page, 'auth-welcome');

  await page.getByRole('textbox').fill('alex@example');
  await getButton(page, t('auth.welcome.requestCode')).click();
  await captureScreen(page, 'auth-welcome-invalid');

  await page.getByRole('textbox').fill(email);
  await page.context().setOffline(true);
  await getButton(page, t('auth.welcome.requestCode')).click();
  await expect(page.getByText(t('common.errors.unreachable'))).toBeVisible();
  await captureScreen(page, 'auth-welcome-offline');

  await page.context().setOffline(false);
  await getButton(page, t('auth.welcome.requestCode')).click();
  const code = await readEmailCode(email);
  const codeInput = getTextbox(page, t('auth.code.label'));
  await expect(codeInput).toBeFocused();
  await captureScreen(page, 'auth-code');

  await codeInput.fill(code === '482917' ? '482918' : '482917');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-code-mismatch');

  await codeInput.fill(code);
  await expect(page.getByText(t('auth.passwordReplaced.title'))).toBeVisible();
  await captureScreen(page, 'auth-password-replaced');

  await page.evaluate(() => globalThis.zeroward.services.auth.signOut());
  await expect(page.getByText(t('auth.welcome.expiredTitle'))).toBeVisible();
  await captureScreen(page, 'auth-welcome-expired');
});

test('sign-in by password', async ({ openPhone, t }) => {
  const page = await openPhone({ path: '/join/K7M4QX' });
  await captureScreen(page, 'auth-welcome-invited');

  await page.getByRole('textbox').fill(createEmailAddress());
  await getButton(page, t('auth.welcome.usePassword')).click();
  await captureScreen(page, 'auth-password-sign-in');

  await page.getByLabel(t('auth.fields.password'), { exact: true }).fill('wrong-password');
  await getButton(page, t('auth.signIn.submit')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-password-refused');

  await getButton(page, t('auth.signIn.forgotPassword')).click();
  await captureScreen(page, 'auth-password-reset');

  await getButton(page, t('auth.reset.submit')).click();
  const backButton = getButton(page, t('auth.reset.backToSignIn'));
  await expect(backButton).toBeVisible();
  await captureScreen(page, 'auth-password-reset-sent');

  await backButton.click();
  await getButton(page, t('auth.signIn.signUp')).click();
  await captureScreen(page, 'auth-password-sign-up');
});
