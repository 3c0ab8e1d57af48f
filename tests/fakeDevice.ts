import type { KeyValueStorage, PhotoFiles, SecureStore } from '../src/services/types';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;
  writtenByteCount = 0;

  getItem = async (key: string) => this.values.get(key) ?? null;

  getAllKeys = async () => [...this.values.keys()];

  setItem = async (key: string, value: string) => {
    if (this.isFull) throw new Error('database or disk is full');
    this.writtenByteCount += Buffer.byteLength(value);
    this.values.set(key, value);
  };

  multiGet = (keys: readonly string[]) =>
    Promise.all(
      keys.map(async (key): Promise<[string, string | null]> => [key, await this.getItem(key)]),
    );

  multiSet = async (entries: readonly (readonly [string, string])[]) => {
    for (const [key, value] of entries) await this.setItem(key, value);
  };

  multiRemove = async (keys: readonly string[]) => {
    for (const key of keys) this.values.delete(key);
  };
}

export class FakeSecureStore implements SecureStore {
  readonly values = new Map<string, string>();

  getItemAsync = async (key: string) => this.values.get(key) ?? null;

  setItemAsync = async (key: string, value: string) => void this.values.set(key, value);

  deleteItemAsync = async (key: string) => void this.values.delete(key);
}

export class FakePhotoFiles implements PhotoFiles {
  readonly photoIds = new Set<string>();

  constructor(private readonly content: BlobPart = 'jpeg') {}

  importPhoto = async (photoId: string) => void this.photoIds.add(photoId);

  findPhotoUri = (photoId: string) =>
    this.photoIds.has(photoId) ? `file:///${photoId}.jpg` : null;

  appendPhoto = (formData: FormData, fieldName: string, photoId: string) =>
    formData.append(fieldName, new Blob([this.content]), `${photoId}.jpg`);

  deletePhoto = async (photoId: string) => void this.photoIds.delete(photoId);
}
