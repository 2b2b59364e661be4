import { ServiceError } from '../../src/services/ServiceError';

const MIN_PASSWORD_LENGTH = 6;

/**
 * One device's auth service on the `accounts` of a `createMemoryBackend()`. A sign-in token is the account's
 * e-mail address. Calling `signOut` directly simulates an expired session.
 */
export function createMemoryAuth({ accounts, network, signedInEmail }) {
  const listeners = new Set();
  const passwordResetEmails = [];
  let user = null;

  function setAccount(account) {
    user = account ? { id: account.id, email: account.email } : null;
    for (const listener of [...listeners]) listener(user);
  }

  function assertOnline() {
    if (!network.isOnline()) throw new ServiceError('unreachable');
  }

  setAccount(accounts.findAccount(signedInEmail));

  return {
    passwordResetEmails,
    getUser: () => user,

    subscribe(onChange) {
      listeners.add(onChange);
      onChange(user);
      return () => listeners.delete(onChange);
    },

    async signInWithPassword(email, password) {
      assertOnline();
      const account = accounts.findAccount(email);
      if (account?.password !== password) throw new ServiceError('invalidCredentials');
      setAccount(account);
    },

    async signUpWithPassword(email, password) {
      assertOnline();
      if (accounts.findAccount(email)) throw new ServiceError('emailInUse');
      if (password.length < MIN_PASSWORD_LENGTH) throw new ServiceError('weakPassword');
      setAccount(accounts.addAccount({ email, password }));
    },

    async signInWithToken(token) {
      assertOnline();
      setAccount(accounts.findAccount(token));
    },

    async sendPasswordReset(email) {
      assertOnline();
      passwordResetEmails.push(email);
    },

    async signOut() {
      if (user) setAccount(null);
    },
  };
}
