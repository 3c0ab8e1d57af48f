import { randomUUID } from 'expo-crypto';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDraftStorage, type FormDraft } from './formDraft';
import { pickImages, readPendingImages, type PhotoSource, type PickResult } from './pickImages';
import { limits } from '../../domain/limits.generated';
import { getPhotoId, getPhotoUrl } from '../../domain/photos';
import { useServices } from '../../services/ServicesContext';

type PhotoErrorCode = `${PhotoSource}Denied` | 'importFailed' | 'limitExceeded';

export type PhotoPicker = {
  photoUrls: string[];
  /** A form must not save meanwhile, or it would miss the photos being added. */
  isImporting: boolean;
  errorCode: PhotoErrorCode | null;
  addPhotos(source: PhotoSource): Promise<void>;
  removePhoto(photoUrl: string): void;
  /** Call after a save: the queue then owns the files, which are otherwise deleted on unmount. */
  commitPhotos(): void;
};

type PhotoPickerOptions = {
  /** The form's field of photo URLs. */
  field: { value: string[]; onChange: (photoUrls: string[]) => void };
  /** The form's values, which are stored as a draft while the system picker is open. */
  getValues: () => object;
  /** The draft that the form was restored from, if any. */
  draft: FormDraft<object> | undefined;
};

/** The state of a PhotoField. Call it in the form, whose lifetime the unsaved files share. */
export function usePhotoPicker({
  field: { value: photoUrls, onChange },
  getValues,
  draft,
}: PhotoPickerOptions): PhotoPicker {
  const { photoFiles } = useServices();
  const { writeDraft, deleteDraft } = useDraftStorage();
  const unsavedPhotoIds = useRef(new Set(draft?.unsavedPhotoIds));
  const hasStoredDraft = useRef(false);
  const isMounted = useRef(false);
  const isRestored = draft !== undefined;
  const [isImporting, setIsImporting] = useState(isRestored);
  const [errorCode, setErrorCode] = useState<PhotoErrorCode | null>(null);
  const remainingCount = limits.MAX_PHOTOS - photoUrls.length;

  const deleteUnsavedFile = useCallback(
    (photoId: string): void => {
      if (!unsavedPhotoIds.current.delete(photoId)) return;
      // A file that cannot be deleted only wastes space.
      photoFiles.deletePhoto(photoId).catch(() => undefined);
    },
    [photoFiles],
  );

  useEffect(() => {
    const photoIds = unsavedPhotoIds.current;
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      if (!hasStoredDraft.current) photoIds.forEach(deleteUnsavedFile);
    };
  }, [deleteUnsavedFile]);

  /** Imports in sequence, since each decoded image takes tens of megabytes. */
  async function importImages(images: ImagePickerAsset[]): Promise<void> {
    if (images.length > remainingCount) setErrorCode('limitExceeded');
    const importedUrls: string[] = [];
    for (const image of images.slice(0, remainingCount)) {
      const photoId = randomUUID();
      try {
        await photoFiles.importPhoto(photoId, image);
      } catch {
        setErrorCode('importFailed');
        continue;
      }
      unsavedPhotoIds.current.add(photoId);
      if (!isMounted.current) {
        deleteUnsavedFile(photoId);
        return;
      }
      importedUrls.push(getPhotoUrl(photoId));
      onChange([...photoUrls, ...importedUrls]);
    }
  }

  async function openPicker(source: PhotoSource): Promise<PickResult> {
    await writeDraft({ values: getValues(), unsavedPhotoIds: [...unsavedPhotoIds.current] });
    hasStoredDraft.current = true;
    try {
      return await pickImages(source, remainingCount);
    } finally {
      hasStoredDraft.current = false;
      await deleteDraft();
    }
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    setErrorCode(null);
    setIsImporting(true);
    try {
      const images = await openPicker(source);
      if (images === 'denied') {
        setErrorCode(`${source}Denied`);
        return;
      }
      await importImages(images);
    } catch {
      setErrorCode('importFailed');
    } finally {
      setIsImporting(false);
    }
  }

  const addPendingPhotos = useEffectEvent(() => {
    if (!isRestored) return;
    readPendingImages()
      .then(importImages)
      .catch(() => setErrorCode('importFailed'))
      .finally(() => setIsImporting(false));
  });
  useEffect(() => addPendingPhotos(), []);

  return {
    photoUrls,
    isImporting,
    errorCode,
    addPhotos,
    removePhoto(photoUrl) {
      setErrorCode(null);
      onChange(photoUrls.filter((url) => url !== photoUrl));
      deleteUnsavedFile(getPhotoId(photoUrl));
    },
    commitPhotos() {
      setErrorCode(null);
      unsavedPhotoIds.current.clear();
    },
  };
}
