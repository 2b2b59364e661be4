import { i18n } from '../../i18n';
import { ServiceError } from '../../services/ServiceError';
import { clearSessionUser, readSessionUser, writePendingSignOut } from './accountStorage';

/** `email` and `code` are a form's parsed values. A successful action changes the stage through the auth listener. */
export function createSignInActions({ services, sessionStore, controller }) {
  const { auth, functions, storage } = services;

  return {
    async requestEmailCode({ email }) {
      await functions.call('requestEmailCode', { email, language: i18n.language });
    },

    async verifyEmailCode({ email, code }) {
      const { token, wasPasswordReplaced } = await functions.call('verifyEmailCode', { email, code });
      await auth.signInWithToken(token);
      sessionStore.setState({ wasPasswordReplaced });
    },

    signInWithPassword: ({ email, password }) => auth.signInWithPassword(email, password),

    signUpWithPassword: ({ email, password }) => auth.signUpWithPassword(email, password),

    sendPasswordReset: ({ email }) => auth.sendPasswordReset(email, i18n.language),

    /** Keeps the household key, the cache and unsent edits for the user's next sign-in. */
    async signOut() {
      await clearSessionUser(storage);
      // Storage that cannot remove this user cannot remove Firebase Auth's, which the next launch would restore.
      if (await readSessionUser(storage)) throw new ServiceError('storageUnavailable');
      await writePendingSignOut(storage);
      await controller.finishSignOut();
    },
  };
}
