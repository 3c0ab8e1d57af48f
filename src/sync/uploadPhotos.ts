import { classifyError, type FailureKind } from './classifyError';
import { photoSettled, photoUploadProgressed } from './events';
import { reportSyncException } from './reportSyncException';
import { updateQueue } from './updateQueue';
import { markPhotoUploaded, removePhoto } from '../domain/mutations';
import { getPhotoId } from '../domain/photos';
import { selectPendingMutations } from '../store/queueSlice';
import type { AppThunk, SessionResources } from '../store/types';

const UPLOAD_TIMEOUT_MS = 180_000;
const CONCURRENT_UPLOAD_COUNT = 2;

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

/** Resolves to false when the upload must be retried. */
function settlePhoto(photoUrl: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, resources) => {
    const outcome = await uploadPhoto(photoUrl, resources, (fraction) =>
      dispatch(photoUploadProgressed({ photoUrl, fraction })),
    );
    if (outcome !== 'done' && outcome !== 'rejected') return false;

    // A refused or missing photo is removed from its mutation, which is then sent without it.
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
    return true;
  };
}

/**
 * Tries each pending photo once, apart from the replay so that a slow upload delays only its own
 * entry. Resolves to false when one must be retried.
 */
export function uploadPhotos(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { locks }) =>
    locks.upload.runExclusive(async () => {
      const attemptedUrls = new Set<string>();
      let isComplete = true;

      // A network error does not end the run: React Native reports an unreadable file as one.
      async function runWorker(): Promise<void> {
        for (;;) {
          const photoUrl = selectPendingMutations(getState())
            .flatMap(({ pendingPhotoUrls }) => pendingPhotoUrls)
            .find((url) => !attemptedUrls.has(url));
          if (!photoUrl) return;
          attemptedUrls.add(photoUrl);
          const isSettled = await dispatch(settlePhoto(photoUrl)).catch(reportSyncException);
          isComplete &&= isSettled;
        }
      }

      await Promise.all(Array.from({ length: CONCURRENT_UPLOAD_COUNT }, runWorker));
      return isComplete;
    });
}
