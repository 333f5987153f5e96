import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const database = createAsyncStorage('lapel');

export const storage = {
  getItem: key => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItem: key => database.removeItem(key),
  getAllKeys: () => database.getAllKeys(),
  getMany: keys => database.getMany(keys),
  removeMany: keys => database.removeMany(keys),
};
