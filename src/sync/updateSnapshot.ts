import mapValues from 'lodash/mapValues';
import { shallowEqual } from 'react-redux';

import { listChangedIds, mergeChanges, type ServerChanges, type Tables } from '../domain/snapshot';
import { cursorStored, tablesStored } from '../store/snapshotSlice';
import { writeCursor, writeTableChanges } from '../store/snapshotStorage';
import type { AppThunk } from '../store/types';

/** `changedIds`, if given, includes every row that `updater` changes. */
export function updateTables(
  updater: (tables: Tables) => Tables,
  changedIds?: string[],
): AppThunk<Promise<void>> {
  return (dispatch, getState, { accountStorage, locks }) =>
    locks.snapshot.runExclusive(async () => {
      const previous = getState().snapshot.tables;
      const next = updater(previous);
      if (shallowEqual(previous, next)) return;
      await writeTableChanges(accountStorage, previous, next, changedIds);
      dispatch(tablesStored(next));
    });
}

export function storeServerChanges({ rows, deleted }: ServerChanges): AppThunk<Promise<void>> {
  return (dispatch, _getState, { deletedRecordIds }) => {
    for (const { id } of deleted) deletedRecordIds.add(id);
    const liveRows = mapValues(rows, (list) => list?.filter(({ id }) => !deletedRecordIds.has(id)));
    const changes = { rows: liveRows, deleted };
    return dispatch(
      updateTables((tables) => mergeChanges(tables, changes), listChangedIds(changes)),
    );
  };
}

export function storeCursor(cursor: number | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { accountStorage }) => {
    if (cursor === getState().snapshot.cursor) return;
    await writeCursor(accountStorage, cursor);
    dispatch(cursorStored(cursor));
  };
}
