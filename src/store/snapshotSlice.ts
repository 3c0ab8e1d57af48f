import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_TABLES, type Tables } from '../domain/snapshot';

type SnapshotState = { tables: Tables; cursor: number | null };

const initialState: SnapshotState = { tables: EMPTY_TABLES, cursor: null };

export const snapshotSlice = createSlice({
  name: 'snapshot',
  initialState,
  reducers: {
    tablesStored(snapshot, action: PayloadAction<Tables>) {
      // Immer skips a frozen value, and would otherwise visit every row.
      snapshot.tables = Object.freeze(action.payload);
    },
    cursorStored(snapshot, action: PayloadAction<number | null>) {
      snapshot.cursor = action.payload;
    },
  },
  selectors: {
    /** False until the first page of records has arrived on this phone. */
    selectHasPulled: (snapshot) => snapshot.cursor !== null,
  },
});

export const { tablesStored, cursorStored } = snapshotSlice.actions;
export const { selectHasPulled } = snapshotSlice.selectors;
