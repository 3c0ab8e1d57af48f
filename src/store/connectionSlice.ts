import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// The Date header has a precision of one second, and arrives late on a slow connection.
const CLOCK_TOLERANCE_MS = 60_000;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false, hasSyncFailed: false, clockOffsetMs: 0 },
  reducers: {
    serverResponded(connection, { payload: clockOffsetMs }: PayloadAction<number | null>) {
      connection.isOffline = false;
      if (clockOffsetMs === null) return;
      if (Math.abs(clockOffsetMs - connection.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        connection.clockOffsetMs = clockOffsetMs;
      }
    },
    connectionLost(connection) {
      connection.isOffline = true;
    },
    syncFinished(connection, action: PayloadAction<{ isComplete: boolean }>) {
      connection.hasSyncFailed = !action.payload.isComplete;
    },
  },
  selectors: {
    selectIsOffline: (connection) => connection.isOffline,
    selectHasSyncFailed: (connection) => connection.hasSyncFailed,
    selectClockOffsetMs: (connection) => connection.clockOffsetMs,
  },
});

export const { serverResponded, connectionLost, syncFinished } = connectionSlice.actions;
export const { selectIsOffline, selectHasSyncFailed, selectClockOffsetMs } =
  connectionSlice.selectors;
