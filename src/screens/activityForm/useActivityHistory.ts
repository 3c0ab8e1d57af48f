import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Activity } from '../../domain/records';
import { useAppStore } from '../../store/hooks';
import { selectPendingMutations } from '../../store/queueSlice';
import { selectActivities } from '../../store/recordSelectors';

function listTreatments(activities: Activity[]): Activity[] {
  return activities.filter(({ treatment }) => treatment);
}

/** Returns the activities without subscribing to them, so that a save does not render the form. */
export function useActivityHistory(): { history: Activity[]; refreshHistory(): void } {
  const store = useAppStore();
  const [history, setHistory] = useState(() => selectActivities(store.getState()));
  const refreshHistory = useCallback(() => setHistory(selectActivities(store.getState())), [store]);

  const refreshTreatments = useEffectEvent(() => {
    const treatments = listTreatments(selectActivities(store.getState()));
    if (!shallowEqual(treatments, listTreatments(history))) refreshHistory();
  });

  // A treatment that a sync brings, or an undo restores, must raise the harvest warning at once.
  useEffect(
    () =>
      store.startListening({
        predicate: (_action, state, previous) =>
          state.snapshot.tables !== previous.snapshot.tables ||
          selectPendingMutations(state).length < selectPendingMutations(previous).length,
        effect: () => refreshTreatments(),
      }),
    [store],
  );

  return { history, refreshHistory };
}
