import { sendPasswordResetEmail, signInWithEmailAndPassword } from 'firebase/auth';

import { createAuthService } from './auth';

jest.mock('firebase/auth', () => ({
  sendPasswordResetEmail: jest.fn(),
  signInWithEmailAndPassword: jest.fn(),
}));

const auth = createAuthService({});

test.each([
  ['auth/wrong-password', 'invalidCredentials'],
  ['auth/user-not-found', 'invalidCredentials'],
  ['auth/network-request-failed', 'unreachable'],
  ['auth/internal-error', 'unknown'],
])('reports %s as %s', async (firebaseCode, code) => {
  signInWithEmailAndPassword.mockRejectedValue({ code: firebaseCode });

  await expect(auth.signInWithPassword('alex@example.com', 'password')).rejects.toMatchObject({ code });
});

test('does not reveal that the address of a password reset has no account', async () => {
  sendPasswordResetEmail.mockRejectedValue({ code: 'auth/user-not-found' });

  await expect(auth.sendPasswordReset('robin@example.com', 'en')).resolves.toBeUndefined();
});

test('reports a password reset that could not be sent', async () => {
  sendPasswordResetEmail.mockRejectedValue({ code: 'auth/network-request-failed' });

  await expect(auth.sendPasswordReset('alex@example.com', 'en')).rejects.toMatchObject({
    code: 'unreachable',
  });
});
