import {openObjectStore} from '../openObjectStore';

const store = openObjectStore('lapel.storage');

export const storage = {
  getItem: store.get,
  setItem: store.set,
  removeItem: store.delete,
  getAllKeys: store.keys,

  async getMany(keys) {
    return Object.fromEntries(
      await Promise.all(keys.map(async key => [key, await store.get(key)])),
    );
  },

  async removeMany(keys) {
    await Promise.all(keys.map(store.delete));
  },
};
