/** AsyncStorage's interface over a Map. */
export const createMemoryStorage = () => {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
  };
};

/** expo-secure-store's interface over a storage with AsyncStorage's interface. */
export const createFakeSecureStorage = (storage = createMemoryStorage()) => ({
  getItemAsync: (key) => storage.getItem(key),
  setItemAsync: (key, value) => storage.setItem(key, value),
  deleteItemAsync: (key) => storage.removeItem(key),
});
