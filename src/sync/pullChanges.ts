import { updateQueue } from './updateQueue';
import { storeCursor, storeServerChanges, updateTables } from './updateSnapshot';
import type { ApiClient, ApiError } from '../api/apiClient';
import type { SyncResponse } from '../api/generated';
import { findLostChanges, type RestoredServer } from '../domain/lostChanges';
import { EMPTY_TABLES, mergeChanges, type ServerChanges } from '../domain/snapshot';
import type { AppThunk } from '../store/types';

/** Passes each page after `startCursor` to `onPage`. Resolves to the error that stopped it, if any. */
async function fetchPages(
  apiClient: ApiClient,
  startCursor: number,
  onPage: (changes: ServerChanges, page: SyncResponse) => Promise<void> | void,
): Promise<ApiError | undefined> {
  let cursor = startCursor;
  for (;;) {
    const { data: page, error } = await apiClient.sendRequest<SyncResponse>({
      url: '/sync',
      params: { cursor },
    });
    if (error) return error;

    const rows = { plot: page.plots, activity: page.activities, task: page.tasks };
    await onPage({ rows, deleted: page.deleted }, page);
    if (!page.hasMore) return undefined;
    cursor = page.cursor;
  }
}

/** Replaces the snapshot with a restored server's, and keeps what it lost under "Not saved". */
function recoverFromRestore(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { apiClient, deletedRecordIds }) => {
    const server: RestoredServer = { tables: EMPTY_TABLES, deletedIds: new Set() };
    let serverCursor = 0;
    const error = await fetchPages(apiClient, 0, (changes, page) => {
      server.tables = mergeChanges(server.tables, changes);
      server.backupRevision = page.backupRevision;
      for (const { id } of changes.deleted) server.deletedIds.add(id);
      serverCursor = page.cursor;
    });
    if (error) return false;

    const lostChanges = findLostChanges(getState().snapshot.tables, server);
    await dispatch(updateQueue((mutations) => [...mutations, ...lostChanges]));
    deletedRecordIds.clear();
    await dispatch(updateTables(() => server.tables));
    await dispatch(storeCursor(serverCursor));
    return true;
  };
}

/** Resolves to false when the pull must be retried. */
export function pullChanges(): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { apiClient, locks }) =>
    locks.pull.runExclusive(async () => {
      const startCursor = getState().snapshot.cursor ?? 0;
      const error = await fetchPages(apiClient, startCursor, async (changes, { cursor }) => {
        // Rows are stored before the cursor, so an interruption repeats a page and skips none.
        await dispatch(storeServerChanges(changes));
        await dispatch(storeCursor(cursor));
      });
      return error?.code === 'cursor_ahead' ? dispatch(recoverFromRestore()) : !error;
    });
}
