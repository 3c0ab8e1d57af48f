import { combineSlices } from '@reduxjs/toolkit';

import { catalogSlice } from './catalogSlice';
import { connectionSlice } from './connectionSlice';
import { postsSlice } from './postsSlice';
import { preferencesSlice } from './preferencesSlice';
import { queueSlice } from './queueSlice';
import { sessionSlice } from './sessionSlice';
import { snapshotSlice } from './snapshotSlice';
import { baseApi } from '../api/baseApi';

export const rootReducer = combineSlices(
  baseApi,
  catalogSlice,
  connectionSlice,
  postsSlice,
  preferencesSlice,
  queueSlice,
  sessionSlice,
  snapshotSlice,
);
