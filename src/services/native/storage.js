import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// The library binds one SQL parameter for each key, and SQLite allows 999 before Android 12.
const MAX_BATCH_SIZE = 999;

const database = createAsyncStorage('lapel');

function splitIntoBatches(keys) {
  const batches = [];
  for (let index = 0; index < keys.length; index += MAX_BATCH_SIZE) {
    batches.push(keys.slice(index, index + MAX_BATCH_SIZE));
  }
  return batches;
}

export const storage = {
  getItem: key => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItem: key => database.removeItem(key),
  getAllKeys: () => database.getAllKeys(),

  async getMany(keys) {
    const results = await Promise.all(splitIntoBatches(keys).map(batch => database.getMany(batch)));
    return Object.assign({}, ...results);
  },

  async removeMany(keys) {
    await Promise.all(splitIntoBatches(keys).map(batch => database.removeMany(batch)));
  },
};
