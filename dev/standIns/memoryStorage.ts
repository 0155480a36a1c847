import type {KeyValueStorage} from '@services/KeyValueStorage';

export function createMemoryStorage(): KeyValueStorage {
  const valuesByKey = new Map<string, string>();

  return {
    async getAllKeys() {
      return [...valuesByKey.keys()];
    },
    async getMany(keys) {
      return Object.fromEntries(keys.map(key => [key, valuesByKey.get(key) ?? null]));
    },
    async setMany(values) {
      Object.entries(values).forEach(([key, value]) => valuesByKey.set(key, value));
    },
  };
}
