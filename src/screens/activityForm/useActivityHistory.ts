import { useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Activity } from '../../domain/records';
import { useActionListener, useAppStore } from '../../store/hooks';
import { selectActivities } from '../../store/recordSelectors';
import { tablesStored } from '../../store/snapshotSlice';

function listTreatments(activities: Activity[]): Activity[] {
  return activities.filter(({ treatment }) => treatment);
}

/** Returns the activities without subscribing to them, so that a save does not render the form. */
export function useActivityHistory(): { history: Activity[]; refreshHistory(): void } {
  const store = useAppStore();
  const [history, setHistory] = useState(() => selectActivities(store.getState()));
  const refreshHistory = useCallback(() => setHistory(selectActivities(store.getState())), [store]);

  // A treatment that arrives from another device must raise the harvest warning at once.
  useActionListener(tablesStored, () => {
    const treatments = listTreatments(selectActivities(store.getState()));
    if (!shallowEqual(treatments, listTreatments(history))) refreshHistory();
  });

  return { history, refreshHistory };
}
