/** expo-secure-store's interface on localStorage. */
export const browserSecureStore = {
  getItemAsync: async (name) => localStorage.getItem(name),
  setItemAsync: async (name, value) => localStorage.setItem(name, value),
  deleteItemAsync: async (name) => localStorage.removeItem(name),
};
