/** In-memory implementation of the AsyncStorage methods that the app uses. */
export function createMemoryStorage() {
  const valuesByKey = new Map();

  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => {
      valuesByKey.set(key, value);
    },
    removeItem: async (key) => {
      valuesByKey.delete(key);
    },
    getAllKeys: async () => [...valuesByKey.keys()],
    multiGet: async (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => valuesByKey.delete(key)),
  };
}
