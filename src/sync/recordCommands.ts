/** The thunks that change records. Each promise resolves once the change is persisted. */
import compact from 'lodash/compact';
import difference from 'lodash/difference';

import { syncRequested } from './events';
import { updateQueue } from './updateQueue';
import {
  buildDeleteMutation,
  buildSaveMutation,
  type RecordChange,
  type TaggedRecord,
} from '../domain/mutations';
import { convertToDraft, findRejectedDependents } from '../domain/queueRejection';
import { inheritSharing } from '../domain/queueSharing';
import type { AppThunk } from '../store/types';

/** Longer than the toast that offers the undo. */
export const UNDO_TIMEOUT_MS = 7_000;

/**
 * `fixedMutationId` names the "Not saved" entry that the changes replace. Entries that were refused
 * only because of a fixed record are queued again behind it.
 */
export function saveRecords(
  changes: RecordChange[],
  fixedMutationId?: number,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      updateQueue((mutations) => {
        const remaining = mutations.filter(({ id }) => id !== fixedMutationId);
        const savedIds = changes.map(({ record }) => record.id);
        const unblocked = findRejectedDependents(remaining, savedIds);
        return [
          ...difference(remaining, unblocked),
          ...compact(changes.map(buildSaveMutation)).map((draft) =>
            inheritSharing(draft, remaining),
          ),
          ...unblocked.map(convertToDraft),
        ];
      }),
    );
    dispatch(syncRequested());
  };
}

export function deleteRecord(taggedRecord: TaggedRecord): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const draft = buildDeleteMutation(taggedRecord, Date.now() + UNDO_TIMEOUT_MS);
    await dispatch(updateQueue((mutations) => [...mutations, draft]));
    dispatch(syncRequested());
  };
}

/** Does nothing after the undo deadline, when the delete may already have been sent. */
export function undoDelete(recordId: string): AppThunk<Promise<void>> {
  return updateQueue((mutations) =>
    mutations.filter(
      ({ record, undoDeadline = 0 }) => record.id !== recordId || undoDeadline <= Date.now(),
    ),
  );
}

/** Queues every "Not saved" entry again, unchanged. */
export function requeueRejectedMutations(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      updateQueue((mutations) =>
        mutations.map((item) =>
          item.rejectionCode ? { ...item, rejectionCode: undefined } : item,
        ),
      ),
    );
    dispatch(syncRequested());
  };
}
