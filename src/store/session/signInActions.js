import { i18n } from '../../i18n';
import { clearSessionMarker } from './accountStorage';

function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

/** A successful action changes the stage through the auth listener. */
export function createSignInActions({ services, sessionStore }) {
  const { auth, functions, storage } = services;

  return {
    async requestEmailCode({ email }) {
      await functions.call('requestEmailCode', { email: normalizeEmail(email), language: i18n.language });
    },

    async verifyEmailCode({ email, code }) {
      const { token, wasPasswordReplaced } = await functions.call('verifyEmailCode', {
        email: normalizeEmail(email),
        code: code.normalize('NFKC').replace(/\D/g, ''),
      });
      await auth.signInWithToken(token);
      sessionStore.setState({ wasPasswordReplaced });
    },

    signInWithPassword: ({ email, password }) => auth.signInWithPassword(normalizeEmail(email), password),

    signUpWithPassword: ({ email, password }) => auth.signUpWithPassword(normalizeEmail(email), password),

    sendPasswordReset: ({ email }) => auth.sendPasswordReset(normalizeEmail(email), i18n.language),

    /** Keeps the household key, the cache and unsent edits for the user's next sign-in. */
    async signOut() {
      await clearSessionMarker(storage);
      await auth.signOut();
    },
  };
}
