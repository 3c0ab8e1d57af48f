import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage, SecureStore } from '../../src/services/types';

const store = createStore('cropkin-storage', 'values');

/** In a browser AsyncStorage uses localStorage, whose 5 MB cannot hold a large logbook. */
export const fakeStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  async multiGet(readKeys) {
    const values = await getMany<string | undefined>([...readKeys], store);
    return readKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      store,
    ),
  multiRemove: (removedKeys) => delMany([...removedKeys], store),
  getAllKeys: () => keys<string>(store),
};

export const fakeSecureStore: SecureStore = {
  getItemAsync: async (key) => localStorage.getItem(key),
  setItemAsync: async (key, value) => localStorage.setItem(key, value),
  deleteItemAsync: async (key) => localStorage.removeItem(key),
};
