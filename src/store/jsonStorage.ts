import type { KeyValueStorage } from '../services/types';

const FORMAT_VERSION = 1;

/** JSON values in one namespace of the phone's storage. */
export type JsonStorage = {
  /** Returns undefined when the key is absent or its value is unreadable. */
  readValue<Value>(key: string): Promise<Value | undefined>;
  /** Like readValue for each of `keys`, in one storage call. */
  readValues<Value>(keys: string[]): Promise<(Value | undefined)[]>;
  writeValue(key: string, value: unknown): Promise<void>;
  writeValues(entries: [key: string, value: unknown][]): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
  listKeys(keyPrefix: string): Promise<string[]>;
};

function parseValue<Value>(json: string | null): Value | undefined {
  try {
    return json === null ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}

function createJsonStorage(storage: KeyValueStorage, namespace: string): JsonStorage {
  const prefix = `v${FORMAT_VERSION}/${namespace}/`;

  async function readValue<Value>(key: string): Promise<Value | undefined> {
    return parseValue(await storage.getItem(prefix + key).catch(() => null));
  }

  return {
    readValue,
    async readValues<Value>(keys: string[]) {
      if (keys.length === 0) return [];
      try {
        const entries = await storage.multiGet(keys.map((key) => prefix + key));
        return entries.map(([, json]) => parseValue<Value>(json));
      } catch {
        // One unreadable value fails the whole call.
        return Promise.all(keys.map(readValue<Value>));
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
