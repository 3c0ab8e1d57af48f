import { getPhotoId } from '../domain/photos';
import type { Services } from '../services/types';
import { createAccountStorage, createDeviceStorage } from '../store/jsonStorage';
import { readQueue } from '../store/queueStorage';

const PENDING_ERASURE_KEY_PREFIX = 'pendingErasures/';

/** Lets the next launch resume an interrupted erasure. A failed write is ignored. */
export function markAccountForErasure({ storage }: Services, userId: string): Promise<void> {
  return createDeviceStorage(storage)
    .writeValue(PENDING_ERASURE_KEY_PREFIX + userId, true)
    .catch(() => undefined);
}

/** Erases the local data of userId. The queues and photos of other accounts are kept. */
export async function eraseAccountData(services: Services, userId: string): Promise<void> {
  const { storage, photoFiles, downloads, reminders, clearMediaCaches } = services;
  const accountStorage = createAccountStorage(storage, userId);
  const { mutations } = await readQueue(accountStorage);
  const photoUrls = mutations.flatMap(({ addedPhotoUrls }) => addedPhotoUrls);

  // A file that cannot be deleted must not keep the records on the phone.
  const results = await Promise.allSettled([
    ...photoUrls.map((url) => photoFiles.deletePhoto(getPhotoId(url))),
    downloads.deleteDownloads(),
    reminders.clearReminders(),
    clearMediaCaches(),
  ]);
  await accountStorage.removeValues(await accountStorage.listKeys(''));
  if (results.some(({ status }) => status === 'rejected')) return;
  await createDeviceStorage(storage).removeValues([PENDING_ERASURE_KEY_PREFIX + userId]);
}

export async function resumePendingErasures(services: Services): Promise<void> {
  const keys = await createDeviceStorage(services.storage).listKeys(PENDING_ERASURE_KEY_PREFIX);
  for (const key of keys) {
    await eraseAccountData(services, key.slice(PENDING_ERASURE_KEY_PREFIX.length));
  }
}
