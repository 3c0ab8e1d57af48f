import { classifyError, type FailureKind } from './classifyError';
import { photoSettled, photoUploadProgressed } from './events';
import { updateQueue } from './updateQueue';
import { markPhotoUploaded, removePhoto } from '../domain/mutations';
import { getPhotoId } from '../domain/photos';
import { selectPendingMutations } from '../store/queueSlice';
import type { AppThunk, SessionResources } from '../store/types';

const UPLOAD_TIMEOUT_MS = 180_000;

async function uploadPhoto(
  photoUrl: string,
  { apiClient, services: { photoFiles } }: SessionResources,
  onProgress: (fraction: number) => void,
): Promise<'done' | FailureKind> {
  const photoId = getPhotoId(photoUrl);
  if (!photoFiles.findPhotoUri(photoId)) {
    // An entry saved again from "Not saved" can hold photos that the server already has.
    const { error } = await apiClient.sendRequest({ url: photoUrl, params: { size: 'thumbnail' } });
    return error ? classifyError(error) : 'done';
  }

  const formData = new FormData();
  formData.append('ids', photoId);
  photoFiles.appendPhoto(formData, 'files', photoId);
  const { error } = await apiClient.sendRequest({
    method: 'POST',
    url: '/media',
    data: formData,
    // Without it, axios labels the body as URL-encoded, which Android's HTTP stack refuses.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return error ? classifyError(error) : 'done';
}

/**
 * Tries each pending photo once, apart from the replay so that a slow upload delays only its own
 * entry. Resolves to false when one must be tried again.
 */
export function uploadPhotos(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, resources) =>
    resources.locks.upload.runExclusive(async () => {
      const skippedUrls = new Set<string>();
      for (;;) {
        const photoUrl = selectPendingMutations(getState())
          .flatMap(({ pendingPhotoUrls }) => pendingPhotoUrls)
          .find((url) => !skippedUrls.has(url));
        if (!photoUrl) return skippedUrls.size === 0;

        const outcome = await uploadPhoto(photoUrl, resources, (fraction) =>
          dispatch(photoUploadProgressed({ photoUrl, fraction })),
        );
        if (outcome === 'offline' || outcome === 'unauthorized') return false;
        if (outcome === 'retry') {
          skippedUrls.add(photoUrl);
          continue;
        }

        // A refused or missing photo leaves its entry, which is then sent without it.
        const updateMutation = outcome === 'done' ? markPhotoUploaded : removePhoto;
        await dispatch(
          updateQueue((mutations) =>
            mutations.map((mutation) =>
              mutation.pendingPhotoUrls.includes(photoUrl)
                ? updateMutation(mutation, photoUrl)
                : mutation,
            ),
          ),
        );
        dispatch(photoSettled({ isDropped: outcome === 'rejected' }));
      }
    });
}
