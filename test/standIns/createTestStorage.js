export function createTestStorage() {
  const valuesByKey = new Map();
  const getValue = key => valuesByKey.get(key) ?? null;

  return {
    getItem: async key => getValue(key),
    getAllKeys: async () => [...valuesByKey.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, getValue(key)])),
    removeMany: async keys => keys.forEach(key => valuesByKey.delete(key)),

    async setItem(key, value) {
      valuesByKey.set(key, value);
    },

    async removeItem(key) {
      valuesByKey.delete(key);
    },
  };
}
