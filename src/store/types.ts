import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';

import type { JsonStorage } from './jsonStorage';
import type { rootReducer } from './rootReducer';
import type { ApiClient } from '../api/apiClient';
import type { Services } from '../services/types';

export type RootState = ReturnType<typeof rootReducer>;

/** The dependencies shared by the thunks of one session. */
export type SessionResources = {
  services: Services;
  apiClient: ApiClient;
  accountStorage: JsonStorage;
  deviceStorage: JsonStorage;
  locks: Record<'queue' | 'snapshot' | 'pull' | 'replay' | 'upload' | 'like', Mutex>;
  /** Ids seen deleted since launch. A response that was already in flight must not restore one. */
  deletedRecordIds: Set<string>;
};

export type AppThunk<Result> = ThunkAction<Result, RootState, SessionResources, UnknownAction>;
