import { createStore, del, entries, set } from 'idb-keyval';

import type { PhotoFiles } from '../../src/services/types';

/** Keeps photos in IndexedDB, so that queued ones survive a reload. */
export async function createFakePhotoFiles(): Promise<PhotoFiles> {
  const store = createStore('cropkin-photos', 'blobs');
  const photos = new Map<string, { blob: Blob; uri: string }>();

  function indexPhoto(photoId: string, blob: Blob): void {
    photos.set(photoId, { blob, uri: URL.createObjectURL(blob) });
  }

  for (const [photoId, blob] of await entries<string, Blob>(store)) indexPhoto(photoId, blob);

  return {
    async importPhoto(photoId, { uri }) {
      const blob = await (await fetch(uri)).blob();
      await set(photoId, blob, store);
      indexPhoto(photoId, blob);
    },
    findPhotoUri: (photoId) => photos.get(photoId)?.uri ?? null,
    appendPhoto(formData, fieldName, photoId) {
      const photo = photos.get(photoId);
      if (!photo) throw new Error(`photoId ${photoId} is not stored`);
      formData.append(fieldName, photo.blob, `${photoId}.jpg`);
    },
    async deletePhoto(photoId) {
      photos.delete(photoId);
      await del(photoId, store);
    },
  };
}
