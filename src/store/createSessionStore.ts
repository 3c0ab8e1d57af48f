import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import { connectionLost, serverResponded } from './connectionSlice';
import { createAccountStorage, createDeviceStorage } from './jsonStorage';
import { persistOnChange, readStoredState } from './persistence';
import { rootReducer } from './rootReducer';
import type { RootState, SessionResources } from './types';
import { createApiClient } from '../api/apiClient';
import { baseApi } from '../api/baseApi';
import type { AuthResponse } from '../api/generated';
import type { Services } from '../services/types';

export type AppDispatch = ThunkDispatch<RootState, SessionResources, UnknownAction>;

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
  startListening: TypedStartListening<RootState>;
  abortRequests(): void;
};

type StoreOptions = {
  services: Services;
  session: AuthResponse | null;
  onUnauthorized: (code: string) => void;
};

/**
 * Each session has its own store, API client and storage namespace, so a late response can never
 * reach the next account.
 */
export async function createSessionStore(options: StoreOptions): Promise<AppStore> {
  const { services, session, onUnauthorized } = options;
  const deviceStorage = createDeviceStorage(services.storage);
  const accountStorage = createAccountStorage(services.storage, session?.user.id ?? 'anonymous');

  const apiClient = createApiClient({
    httpClient: services.httpClient,
    token: session?.token ?? null,
    onResponse(clockOffsetMs): void {
      store.dispatch(serverResponded(clockOffsetMs));
    },
    onUnreachable(): void {
      store.dispatch(connectionLost());
    },
    onUnauthorized,
  });

  const resources: SessionResources = {
    services,
    apiClient,
    accountStorage,
    deviceStorage,
    locks: {
      queue: new Mutex(),
      snapshot: new Mutex(),
      pull: new Mutex(),
      replay: new Mutex(),
      upload: new Mutex(),
      like: new Mutex(),
    },
    deletedRecordIds: new Set(),
  };

  const { middleware: listenerMiddleware, startListening } = createListenerMiddleware<RootState>();
  persistOnChange(startListening, resources);

  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { ...(await readStoredState(resources)), session },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: resources },
        // Both checks visit every row on each action, which stalls a development build.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(baseApi.middleware),
  });

  return { ...store, startListening, abortRequests: apiClient.abortRequests };
}
