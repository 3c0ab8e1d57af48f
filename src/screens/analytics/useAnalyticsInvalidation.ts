import { useEffect } from 'react';

import { api } from '../../api/generated';
import { syncFinished } from '../../store/connectionSlice';
import type { AppStore } from '../../store/createSessionStore';
import { useAppStore } from '../../store/hooks';

/** A stalled sync delays the refresh for the writes before it by at most this long. */
const SYNC_TIMEOUT_MS = 5_000;

const observedStores = new WeakSet<AppStore>();

function startInvalidation(store: AppStore): void {
  const invalidateAnalytics = (): void =>
    void store.dispatch(api.util.invalidateTags(['analytics']));

  store.startListening({
    predicate: (_action, { snapshot: { tables } }, { snapshot: previous }) =>
      tables.activity !== previous.tables.activity || tables.plot !== previous.tables.plot,
    async effect(_action, { cancelActiveListeners, condition }) {
      // Each change cancels the wait of the one before it, so a long replay causes one request.
      cancelActiveListeners();
      await condition(syncFinished.match, SYNC_TIMEOUT_MS);
      invalidateAnalytics();
    },
  });
  // The region, skill level, time zone and peer opt-in all change the figures.
  store.startListening({
    predicate: (_action, state, previous) => state.session?.user !== previous.session?.user,
    effect: invalidateAnalytics,
  });
}

/**
 * Refetches analytics when its inputs change on the server. The listeners live as long as the store,
 * because a blurred tab does not render and a cached response outlives its screen.
 */
export function useAnalyticsInvalidation(): void {
  const store = useAppStore();

  useEffect(() => {
    if (observedStores.has(store)) return;
    observedStores.add(store);
    startInvalidation(store);
  }, [store]);
}
