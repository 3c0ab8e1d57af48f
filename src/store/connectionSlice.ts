import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// The Date header has a precision of one second, and arrives late on a slow connection.
const CLOCK_TOLERANCE_MS = 60_000;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false, hasSyncFailed: false, clockOffsetMs: 0 },
  reducers: {
    /** The payload is the server's clock minus the phone's, or NaN without a Date header. */
    serverResponded(connection, action: PayloadAction<number>) {
      connection.isOffline = false;
      if (Math.abs(action.payload - connection.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        connection.clockOffsetMs = action.payload;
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
