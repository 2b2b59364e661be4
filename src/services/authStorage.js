/**
 * Adapts `storage` (AsyncStorage) for Firebase Auth's persistence. At launch the SDK reads the stored user, then
 * rewrites or removes it. If any of those steps throws, the SDK never reports an auth state, even after a later
 * sign-in, so no method here rejects.
 */
export function createAuthStorage(storage) {
  /** An unreadable value leads to sign-in, and is removed so that the next launch does not restore it. */
  async function getItem(key) {
    try {
      return await storage.getItem(key);
    } catch {
      await removeItem(key);
      return null;
    }
  }

  /** After a failure, as on a full disk, the session continues in memory. */
  async function setItem(key, json) {
    await storage.setItem(key, json).catch(() => {});
  }

  /** The session's `signOut` action reports a storage that cannot remove values. */
  async function removeItem(key) {
    await storage.removeItem(key).catch(() => {});
  }

  return { getItem, setItem, removeItem };
}
