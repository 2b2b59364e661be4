/**
 * In-memory implementation of the AsyncStorage methods that the app uses. After `setFull(true)`, writes
 * fail with Android's message for a full disk.
 */
export function createMemoryStorage() {
  const valuesByKey = new Map();
  let isFull = false;

  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => {
      if (isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      valuesByKey.set(key, value);
    },
    removeItem: async (key) => {
      valuesByKey.delete(key);
    },
    getAllKeys: async () => [...valuesByKey.keys()],
    multiGet: async (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => valuesByKey.delete(key)),
    setFull: (isNowFull) => {
      isFull = isNowFull;
    },
  };
}
