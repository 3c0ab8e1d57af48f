import NetInfo from '@react-native-community/netinfo';
import throttle from 'lodash/throttle';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { syncRequested } from './events';
import { startLiveUpdates } from './liveUpdates';
import { refreshCatalog } from './refreshCatalog';
import { createRetryingJob } from './retryingJob';
import { startSyncScheduler } from './syncScheduler';
import { baseApi } from '../api/baseApi';
import { api } from '../api/generated';
import { connectionLost, selectIsOffline } from '../store/connectionSlice';
import { useAppStore } from '../store/hooks';

// When one request keeps failing while others succeed, the connection state alternates. Without this
// interval, each change would send them all again at once.
const RECONNECTION_INTERVAL_MS = 15_000;

// The default reachability probe calls a third-party host. The API's responses give the state instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Syncs at launch, after each local or remote change, on reconnection and in the foreground. */
export function useBackgroundSync(): void {
  const store = useAppStore();

  useEffect(() => {
    const stopScheduler = startSyncScheduler(store);
    const stopLiveUpdates = store.dispatch(startLiveUpdates());
    const catalogJob = createRetryingJob(() => store.dispatch(refreshCatalog()));

    const stopNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
      store.dispatch(isConnected === false ? connectionLost() : syncRequested());
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      store.dispatch(syncRequested());
      store.dispatch(baseApi.internalActions.onFocus());
    });
    // While isOffline is true, the retries of this sync are what detects a reachable server.
    const handleDisconnection = throttle(
      () => store.dispatch(syncRequested()),
      RECONNECTION_INTERVAL_MS,
    );
    const handleReconnection = throttle(() => {
      store.dispatch(syncRequested());
      store.dispatch(baseApi.internalActions.onOnline());
      catalogJob.requestRun();
    }, RECONNECTION_INTERVAL_MS);
    const stopConnectionListener = store.startListening({
      predicate: (_action, state, previous) => selectIsOffline(state) !== selectIsOffline(previous),
      effect() {
        if (selectIsOffline(store.getState())) handleDisconnection();
        else handleReconnection();
      },
    });
    // Posts and groups carry the user's name, and depend on their language and region.
    const stopProfileListener = store.startListening({
      matcher: api.endpoints.updateCurrentUser.matchFulfilled,
      effect: () => void store.dispatch(api.util.invalidateTags(['posts', 'groups'])),
    });

    store.dispatch(syncRequested());
    catalogJob.requestRun();

    return () => {
      stopScheduler();
      stopLiveUpdates();
      catalogJob.stopJob();
      stopNetworkListener();
      appStateSubscription.remove();
      stopConnectionListener();
      stopProfileListener();
      handleDisconnection.cancel();
      handleReconnection.cancel();
    };
  }, [store]);
}
