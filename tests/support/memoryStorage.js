/** The AsyncStorage of one device. The packaged mock is a singleton, which devices would share. */
export function createMemoryStorage() {
  const valuesByKey = new Map();

  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    getAllKeys: async () => [...valuesByKey.keys()],
    async setItem(key, value) {
      valuesByKey.set(key, value);
    },
    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
}

/** Makes `methodName` reject for keys that start with `keyPrefix`, until the returned function is called. */
export function failStorageCalls(asyncStorage, methodName, keyPrefix = '') {
  const originalMethod = asyncStorage[methodName];
  asyncStorage[methodName] = (key = '', value) =>
    key.startsWith(keyPrefix) ? Promise.reject(new Error('disk I/O error')) : originalMethod(key, value);

  return function restoreStorage() {
    asyncStorage[methodName] = originalMethod;
  };
}
