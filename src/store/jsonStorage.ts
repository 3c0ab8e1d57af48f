import type { KeyValueStorage } from '../services/types';

const FORMAT_VERSION = 1;

/** JSON values in one namespace of the phone's storage. */
export type JsonStorage = {
  /** Returns undefined when the key is absent or its value is unreadable. */
  readValue<Value>(key: string): Promise<Value | undefined>;
  writeValue(key: string, value: unknown): Promise<void>;
  writeValues(entries: [key: string, value: unknown][]): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
  listKeys(keyPrefix: string): Promise<string[]>;
};

function createJsonStorage(storage: KeyValueStorage, namespace: string): JsonStorage {
  const prefix = `v${FORMAT_VERSION}/${namespace}/`;
  return {
    async readValue(key) {
      try {
        const json = await storage.getItem(prefix + key);
        return json === null ? undefined : JSON.parse(json);
      } catch {
        return undefined;
      }
    },
    writeValue: (key, value) => storage.setItem(prefix + key, JSON.stringify(value)),
    async writeValues(entries) {
      if (entries.length === 0) return;
      await storage.multiSet(entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]));
    },
    async removeValues(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
    },
    async listKeys(keyPrefix) {
      const keys = await storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(prefix + keyPrefix))
        .map((key) => key.slice(prefix.length));
    },
  };
}

export function createDeviceStorage(storage: KeyValueStorage): JsonStorage {
  return createJsonStorage(storage, 'device');
}

export function createAccountStorage(storage: KeyValueStorage, userId: string): JsonStorage {
  return createJsonStorage(storage, `accounts/${userId}`);
}
