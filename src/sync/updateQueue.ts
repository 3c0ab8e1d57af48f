import difference from 'lodash/difference';

import type { Mutation, MutationDraft } from '../domain/mutations';
import { getPhotoId } from '../domain/photos';
import { queueStored } from '../store/queueSlice';
import { writeQueueChanges } from '../store/queueStorage';
import type { AppThunk } from '../store/types';

function listPhotoUrls(mutations: Mutation[]): string[] {
  return mutations.flatMap(({ addedPhotoUrls }) => addedPhotoUrls);
}

/**
 * The only way to change the queue: storage first, then the store, so that a screen never shows a
 * change that a restart would lose. Drafts in the updater's result receive their ids.
 */
export function updateQueue(
  updater: (mutations: Mutation[]) => (Mutation | MutationDraft)[],
): AppThunk<Promise<void>> {
  return (dispatch, getState, { accountStorage, locks, services }) =>
    locks.queue.runExclusive(async () => {
      const { mutations: previous, lastMutationId } = getState().queue;
      let nextId = lastMutationId;
      const next = updater(previous).map((item) =>
        'id' in item ? item : { ...item, id: ++nextId },
      );

      await writeQueueChanges(accountStorage, previous, next);
      dispatch(queueStored(next));

      // A file that cannot be deleted only wastes space, and must not fail the queue change.
      const unusedPhotoUrls = difference(listPhotoUrls(previous), listPhotoUrls(next));
      await Promise.allSettled(
        unusedPhotoUrls.map((url) => services.photoFiles.deletePhoto(getPhotoId(url))),
      );
    });
}

export function removeMutation(mutationId: number): AppThunk<Promise<void>> {
  return updateQueue((mutations) => mutations.filter(({ id }) => id !== mutationId));
}
