import { eraseLocalData } from '../../sync/localStore';
import { erasePendingSetup } from './pendingSetup';

// Nothing in this file rejects. The server can supply these values again, so a full or failing disk must
// not keep anyone from signing in, signing out or leaving.

// Present from sign-in until the user signs out. Without a user, it means that the session expired.
const SESSION_MARKER_KEY = 'zeroward.hasSession';

function getAccountKey(userId) {
  return `zeroward.account.${userId}`;
}

export async function hasSessionMarker(storage) {
  const marker = await storage.getItem(SESSION_MARKER_KEY).catch(() => null);
  return marker !== null;
}

export async function setSessionMarker(storage) {
  await storage.setItem(SESSION_MARKER_KEY, 'true').catch(() => {});
}

export async function clearSessionMarker(storage) {
  await storage.removeItem(SESSION_MARKER_KEY).catch(() => {});
}

/** Resolves with `{ household }`, whose value is null for a user without one, or null if nothing is cached. */
export async function readCachedAccount(storage, userId) {
  try {
    return JSON.parse(await storage.getItem(getAccountKey(userId)));
  } catch {
    return null;
  }
}

/** The cache is not encrypted: the household document holds only what the server can read. */
export async function writeCachedAccount(storage, userId, account) {
  await storage.setItem(getAccountKey(userId), JSON.stringify(account)).catch(() => {});
}

/** Erases the key, cache and outbox. Either step alone leaves this device without readable plan data. */
export async function eraseHouseholdData(services, userId, householdId) {
  await Promise.allSettled([
    services.keyStore.deleteKey(userId, householdId),
    eraseLocalData({ services, userId, householdId }),
  ]);
}

export async function eraseAccountData(services, userId) {
  await Promise.allSettled([
    services.storage.removeItem(getAccountKey(userId)),
    erasePendingSetup(services, userId),
  ]);
}
