/**
 * Adapts `storage` (AsyncStorage) for Firebase Auth's persistence. At launch the SDK reads, parses and rewrites
 * the stored user. If any of those steps throws, it never reports an auth state, even after a later sign-in.
 */
export function createAuthStorage(storage) {
  /** An unreadable or corrupt value counts as missing, so the user is asked to sign in. */
  async function getItem(key) {
    try {
      const json = await storage.getItem(key);
      JSON.parse(json);
      return json;
    } catch {
      return null;
    }
  }

  /** After a failure, as on a full disk, the session continues in memory. */
  async function setItem(key, json) {
    await storage.setItem(key, json).catch(() => {});
  }

  /** Rejects only if the value is still readable, because the next launch would then undo a sign-out. */
  async function removeItem(key) {
    try {
      await storage.removeItem(key);
    } catch (error) {
      if ((await getItem(key)) !== null) throw error;
    }
  }

  return { getItem, setItem, removeItem };
}
