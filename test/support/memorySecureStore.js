/** In-memory implementation of the expo-secure-store functions that the key store uses. */
export function createMemorySecureStore() {
  const valuesByName = new Map();

  return {
    getItemAsync: async (name) => valuesByName.get(name) ?? null,
    setItemAsync: async (name, value) => {
      if (!/^[\w.-]+$/.test(name)) throw new Error(`SecureStore rejects the entry name "${name}"`);
      valuesByName.set(name, value);
    },
    deleteItemAsync: async (name) => {
      valuesByName.delete(name);
    },
  };
}
