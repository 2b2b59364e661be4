import { randomUUID } from 'node:crypto';

import { ServiceError } from '../../src/services/ServiceError';
import { createHouseholdCallables } from './memoryHouseholdCallables';
import { createMemoryServer } from './memoryServer';

/** The code that every `requestEmailCode` sends. */
export const EMAIL_CODE = '482913';

function createAccounts() {
  const accountsByEmail = new Map();

  return {
    findAccount: (email) => accountsByEmail.get(email),
    removeAccount: (email) => accountsByEmail.delete(email),
    addAccount({ id = randomUUID(), email, password = null, isVerified = false }) {
      accountsByEmail.set(email, { id, email, password, isVerified });
      return accountsByEmail.get(email);
    },
  };
}

/** What the devices of one test share: Firestore's content, the accounts and the callables. */
export function createMemoryBackend(clock) {
  const server = createMemoryServer({ clock });
  const accounts = createAccounts();
  const householdCallables = createHouseholdCallables({ server, clock });
  const emailsWithCode = new Set();

  function requestEmailCode(_user, { email }) {
    emailsWithCode.add(email);
  }

  function verifyEmailCode(_user, { email, code }) {
    if (!emailsWithCode.has(email)) throw new ServiceError('codeExpired');
    if (code !== EMAIL_CODE) throw new ServiceError('codeMismatch');
    emailsWithCode.delete(email);

    const account = accounts.findAccount(email) ?? accounts.addAccount({ email });
    const wasPasswordReplaced = !account.isVerified && account.password !== null;
    if (wasPasswordReplaced) account.password = null;
    account.isVerified = true;
    return { token: email, wasPasswordReplaced };
  }

  function deleteAccount(user) {
    householdCallables.leaveHousehold(user);
    server.setUser(user.id, null);
    accounts.removeAccount(user.email);
  }

  /** Accepts the purchases of dev/fakeBilling.js. */
  function setEntitlement(user, { purchase }) {
    const { householdId } = server.getUser(user.id);
    if (purchase) {
      const { expiresAt, planId, isTrial } = JSON.parse(purchase.reference);
      const isActive = expiresAt > clock.now();
      server.setHousehold(householdId, {
        entitlement: isActive ? 'pro' : 'free',
        entitlementExpiresAt: expiresAt,
        subscription: { subscriberId: user.id, store: purchase.store, planId, isTrial, willRenew: isActive },
      });
    }
    return { entitlement: server.getHousehold(householdId).entitlement, accountToken: user.id };
  }

  const callables = {
    ...householdCallables,
    requestEmailCode,
    verifyEmailCode,
    deleteAccount,
    setEntitlement,
  };
  return { clock, server, accounts, callables };
}
