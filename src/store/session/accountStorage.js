import { eraseLocalData } from '../../sync/localStore';
import { erasePendingSetup } from './pendingSetup';

// Nothing in this file rejects, because a full or failing disk must not keep anyone from signing in, signing
// out or leaving.

const LAST_USER_KEY = 'zeroward.sessionUser';
const PENDING_SIGN_OUT_KEY = 'zeroward.pendingSignOut';

function getAccountKey(userId) {
  return `zeroward.account.${userId}`;
}

async function readJson(storage, key) {
  try {
    return JSON.parse(await storage.getItem(key));
  } catch {
    return null;
  }
}

async function writeJson(storage, key, value) {
  await storage.setItem(key, JSON.stringify(value)).catch(() => {});
}

/** Resolves with the `{ id, email }` of the last user who signed in, or null once their session has ended. */
export function readSessionUser(storage) {
  return readJson(storage, LAST_USER_KEY);
}

export function writeSessionUser(storage, user) {
  return writeJson(storage, LAST_USER_KEY, user);
}

export async function clearSessionUser(storage) {
  await storage.removeItem(LAST_USER_KEY).catch(() => {});
}

/** Resolves with whether the user asked for a sign-out that the auth service has not completed. */
export async function hasPendingSignOut(storage) {
  return (await readJson(storage, PENDING_SIGN_OUT_KEY)) === true;
}

export function writePendingSignOut(storage) {
  return writeJson(storage, PENDING_SIGN_OUT_KEY, true);
}

export async function clearPendingSignOut(storage) {
  await storage.removeItem(PENDING_SIGN_OUT_KEY).catch(() => {});
}

/** Resolves with `{ household }`, whose value is null for a user without one, or null if nothing is cached. */
export function readCachedAccount(storage, userId) {
  return readJson(storage, getAccountKey(userId));
}

/** The cache is not encrypted: the household document holds only what the server can read. */
export function writeCachedAccount(storage, userId, account) {
  return writeJson(storage, getAccountKey(userId), account);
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
