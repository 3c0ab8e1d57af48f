import type { AxiosRequestConfig } from 'axios';
import omit from 'lodash/omit';

import { classifyError, type FailureKind } from './classifyError';
import { mutationRejected, mutationSynced, syncRequested } from './events';
import { reportSyncException } from './reportSyncException';
import { removeMutation, updateQueue } from './updateQueue';
import { storeServerChanges } from './updateSnapshot';
import type { ActivityWriteResponse, PostResponse } from '../api/generated';
import { buildRequestBody, type Mutation } from '../domain/mutations';
import { findSendableMutation } from '../domain/queueOrder';
import { rejectMutation } from '../domain/queueRejection';
import { withholdSharing } from '../domain/queueSharing';
import type { QueuedKind } from '../domain/records';
import type { Row } from '../domain/snapshot';
import { postDeleted, postPublished } from '../store/postsSlice';
import { selectPendingMutations } from '../store/queueSlice';
import type { AppThunk } from '../store/types';

const COLLECTION_PATHS: Record<QueuedKind, string> = {
  plot: '/plots',
  activity: '/activities',
  task: '/tasks',
  post: '/posts',
};

const HTTP_METHODS = { create: 'POST', update: 'PATCH', delete: 'DELETE' };

/** They describe one write, so they reach the listeners of `mutationSynced` but not the snapshot. */
const WRITE_ONLY_FIELDS: (keyof ActivityWriteResponse)[] = ['earnedBadges', 'shareRefusal'];

function buildRequest(mutation: Mutation): AxiosRequestConfig {
  const collectionPath = COLLECTION_PATHS[mutation.kind];
  return {
    method: HTTP_METHODS[mutation.operation],
    url:
      mutation.operation === 'create' ? collectionPath : `${collectionPath}/${mutation.record.id}`,
    data: buildRequestBody(mutation),
  };
}

/** `row` is absent after a delete, and after a create whose record has since been deleted. */
function completeMutation(
  mutation: Mutation,
  row: Row | PostResponse | undefined,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { kind, record } = mutation;
    // The row is stored before the mutation is dequeued, so selectors never miss the record.
    if (kind !== 'post') {
      await dispatch(
        storeServerChanges(
          row
            ? { rows: { [kind]: [omit(row, WRITE_ONLY_FIELDS)] }, deleted: [] }
            : { rows: {}, deleted: [{ kind, id: record.id }] },
        ),
      );
    } else if (row) {
      dispatch(postPublished(row as PostResponse));
    } else {
      dispatch(postDeleted(record.id));
    }
    await dispatch(removeMutation(mutation.id));
    dispatch(mutationSynced({ mutation, response: row }));
  };
}

function sendMutation(mutation: Mutation): AppThunk<Promise<'done' | FailureKind>> {
  return async (dispatch, _getState, { apiClient }) => {
    const { data, error } = await apiClient.sendRequest<Row | PostResponse | ''>(
      buildRequest(mutation),
    );
    const isAlreadyDeleted =
      mutation.operation === 'delete' && error?.code === `${mutation.kind}_not_found`;
    if (!error || isAlreadyDeleted) {
      await dispatch(completeMutation(mutation, data || undefined));
      return 'done';
    }

    if (error.code === 'photo_not_found') {
      // The server has deleted a photo that stayed unattached for months, or lost it in a restore.
      await dispatch(
        updateQueue((mutations) =>
          mutations.map((item) =>
            item.id === mutation.id ? { ...item, pendingPhotoUrls: item.addedPhotoUrls } : item,
          ),
        ),
      );
      dispatch(syncRequested());
      return 'retry';
    }

    const failureKind = classifyError(error);
    if (failureKind === 'rejected') {
      const code = error.fields[0]?.code ?? error.code;
      await dispatch(updateQueue((mutations) => rejectMutation(mutations, mutation.id, code)));
      dispatch(mutationRejected({ mutation, code }));
    }
    return failureKind;
  };
}

/** Tries each sendable mutation once. Resolves to false when one must be retried. */
export function replayQueue(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { locks }) =>
    locks.replay.runExclusive(async () => {
      const skippedIds = new Set<number>();
      for (;;) {
        const queue = selectPendingMutations(getState());
        const mutation = findSendableMutation(queue, { now: Date.now(), skippedIds });
        if (!mutation) return skippedIds.size === 0;

        const outcome = await dispatch(sendMutation(withholdSharing(mutation, queue))).catch(
          reportSyncException,
        );
        if (outcome === 'offline' || outcome === 'unauthorized') return false;
        if (outcome !== 'done' && outcome !== 'rejected') skippedIds.add(mutation.id);
      }
    });
}
