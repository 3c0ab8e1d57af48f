import { useEffect } from 'react';

import { api } from '../api/generated';
import type { ApiTag } from '../api/pagedApi';
import { syncFinished } from '../store/connectionSlice';
import type { AppStore } from '../store/createSessionStore';
import { useAppStore } from '../store/hooks';

/** A stalled sync delays the refresh for the writes before it by at most this long. */
const SYNC_TIMEOUT_MS = 5_000;

const DERIVED_DATA_TAGS: ApiTag[] = ['analytics', 'badges', 'challenges', 'leaderboards'];

const observedStores = new WeakSet<AppStore>();

function startInvalidation(store: AppStore): void {
  const invalidateDerivedData = (): void =>
    void store.dispatch(api.util.invalidateTags(DERIVED_DATA_TAGS));

  store.startListening({
    predicate: (_action, { snapshot: { tables } }, { snapshot: previous }) =>
      tables.activity !== previous.tables.activity || tables.plot !== previous.tables.plot,
    async effect(_action, { cancelActiveListeners, condition }) {
      // Changes are debounced, so a long replay causes one request.
      cancelActiveListeners();
      await condition(syncFinished.match, SYNC_TIMEOUT_MS);
      invalidateDerivedData();
    },
  });
  // The responses depend on the profile: region, skill level, time zone, language and units.
  store.startListening({
    predicate: (_action, state, previous) => state.session?.user !== previous.session?.user,
    effect: invalidateDerivedData,
  });
}

/**
 * Refetches what the server computes from the records and the profile when those change. The
 * listeners live as long as the store, because a blurred tab does not render and a cached response
 * outlives its screen.
 */
export function useDerivedDataInvalidation(): void {
  const store = useAppStore();

  useEffect(() => {
    if (observedStores.has(store)) return;
    observedStores.add(store);
    startInvalidation(store);
  }, [store]);
}
