import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { syncRequested } from './events';
import { refreshCatalog } from './refreshCatalog';
import { createRetryingJob } from './retryingJob';
import { startSyncScheduler } from './syncScheduler';
import { baseApi } from '../api/baseApi';
import { connectionLost, selectIsOffline } from '../store/connectionSlice';
import { useAppStore } from '../store/hooks';

// The default reachability probe calls a third-party host. Our own requests tell more.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Syncs at launch, after each local change, on reconnection and on return to the foreground. */
export function useBackgroundSync(): void {
  const store = useAppStore();

  useEffect(() => {
    const stopScheduler = startSyncScheduler(store);
    const catalogJob = createRetryingJob(() => store.dispatch(refreshCatalog()));

    const stopNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
      store.dispatch(isConnected === false ? connectionLost() : syncRequested());
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      store.dispatch(syncRequested());
      store.dispatch(baseApi.internalActions.onFocus());
    });
    const stopConnectionListener = store.startListening({
      predicate: (_action, state, previous) => selectIsOffline(state) !== selectIsOffline(previous),
      effect() {
        // Offline, the retries of this sync are what notices that the server is back.
        store.dispatch(syncRequested());
        if (selectIsOffline(store.getState())) return;
        store.dispatch(baseApi.internalActions.onOnline());
        catalogJob.requestRun();
      },
    });

    store.dispatch(syncRequested());
    catalogJob.requestRun();

    return () => {
      stopScheduler();
      catalogJob.stop();
      stopNetworkListener();
      appStateSubscription.remove();
      stopConnectionListener();
    };
  }, [store]);
}
