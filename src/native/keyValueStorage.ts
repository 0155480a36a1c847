import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '@services/KeyValueStorage';

// Changing this name makes installed apps open a new, empty database.
const DATABASE_NAME = 'homestretch';

export function createKeyValueStorage(): KeyValueStorage {
  // AsyncStorage's default export is a legacy store whose setMany is not atomic on iOS.
  const database = createAsyncStorage(DATABASE_NAME);

  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const values = await database.getMany(keys);
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    },
    setMany: values => database.setMany(values),
  };
}
