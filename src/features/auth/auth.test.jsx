import { fireEvent, screen } from '@testing-library/react-native';

import { EMAIL_CODE } from '../../../test/support/memoryBackend';
import { renderApp } from '../../../test/support/renderApp';
import { enterText, pressButton } from '../../../test/support/screenActions';
import { ALEX } from '../../../test/support/testHousehold';

const NEW_EMAIL = 'jo@example.com';

async function renderWelcome(email = ALEX.email) {
  const app = await renderApp({ stage: 'signedOut' });
  await enterText(app, 'Email', email);
  return app;
}

async function renderCodeEntry(email) {
  const app = await renderWelcome(email);
  await pressButton(app, 'Email me a code');
  return app;
}

async function renderPasswordSignIn(email) {
  const app = await renderWelcome(email);
  await pressButton(app, 'Use a password');
  return app;
}

async function signUpWithPassword(email, password) {
  const app = await renderPasswordSignIn(email);
  await pressButton(app, 'Create an account');
  await enterText(app, 'Password', password);
  await pressButton(app, 'Create account');
  return app;
}

describe('Welcome', () => {
  test('keeps an invalid address and explains it at the field', async () => {
    const app = await renderWelcome('alex@example');

    await pressButton(app, 'Email me a code');

    expect(screen.getByRole('alert')).toHaveTextContent(/like name@example.com/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@example');
  });

  test('sends the code on a retry after an unreachable request', async () => {
    const app = await renderWelcome();
    app.services.functions.refuseNextCall('requestEmailCode');
    await pressButton(app, 'Email me a code');

    await pressButton(app, 'Email me a code');

    expect(screen.getByText(/code we sent to alex@example.com/)).toBeVisible();
  });

  test('sends one code for a double tap', async () => {
    const app = await renderWelcome();
    const button = screen.getByRole('button', { name: 'Email me a code' });

    await app.runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(app.services.functions.calls).toHaveLength(1);
  });

  test('explains a session that ended without signing out', async () => {
    const app = await renderApp();

    await app.runAction(app.services.auth.signOut);

    expect(screen.getByRole('alert')).toHaveTextContent(/Please sign in again/);
  });

  test('fills in the address of an expired session', async () => {
    const app = await renderApp();

    await app.runAction(app.services.auth.signOut);

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(ALEX.email);
  });
});

describe('code entry', () => {
  test('signs in when the sixth digit arrives', async () => {
    const app = await renderCodeEntry();

    await enterText(app, '6-digit code', EMAIL_CODE);

    expect(app.getCurrentRoute().name).toBe('Home');
  });

  test('keeps a wrong code editable under the error banner', async () => {
    const app = await renderCodeEntry();

    await enterText(app, '6-digit code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/That code didn’t match/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('000000');
  });

  test('sends a new code and clears the wrong one', async () => {
    const app = await renderCodeEntry();
    await enterText(app, '6-digit code', '000000');

    await pressButton(app, 'Send a new code');

    expect(app.services.functions.calls.at(-1).name).toBe('requestEmailCode');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('offers a reset link after removing an unverified password', async () => {
    const app = await renderCodeEntry(NEW_EMAIL);
    app.backend.accounts.addAccount({ email: NEW_EMAIL, password: 'unverified' });
    await enterText(app, '6-digit code', EMAIL_CODE);

    await pressButton(app, 'Email me a password link');

    expect(app.services.auth.passwordResetEmails).toEqual([NEW_EMAIL]);
  });
});

describe('passwords', () => {
  test('signs in with the address typed on Welcome', async () => {
    const app = await renderPasswordSignIn(' Alex@Example.com ');
    await enterText(app, 'Password', ALEX.password);

    await pressButton(app, 'Sign in');

    expect(app.getCurrentRoute().name).toBe('Home');
  });

  test('shows the error banner for a wrong password', async () => {
    const app = await renderPasswordSignIn();
    await enterText(app, 'Password', 'wrong-password');

    await pressButton(app, 'Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/email and password didn’t match/);
  });

  test('leads a new account to Household Setup', async () => {
    const app = await signUpWithPassword(NEW_EMAIL, 'long-enough');

    expect(app.getCurrentRoute().name).toBe('HouseholdSetup');
  });

  test.each([
    ['a short password', NEW_EMAIL, 'short', /Use at least 8 characters/],
    ['a registered address', ALEX.email, 'long-enough', /already has an account/],
  ])('refuses a sign-up with %s', async (_description, email, password, expectedMessage) => {
    await signUpWithPassword(email, password);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('sends a reset link without revealing whether the account exists', async () => {
    const app = await renderPasswordSignIn();
    await pressButton(app, 'Forgot your password?');

    await pressButton(app, 'Email me a link');

    expect(app.services.auth.passwordResetEmails).toEqual([ALEX.email]);
    expect(screen.getByText(/If alex@example.com has an account/)).toBeVisible();
  });
});
