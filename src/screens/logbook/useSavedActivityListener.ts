import { startTransition, useEffect, useEffectEvent } from 'react';

import type { Activity } from '../../domain/records';
import { useAppStore } from '../../store/hooks';
import { selectPendingMutations } from '../../store/queueSlice';

/**
 * Calls `listener` when an activity is created, or moved to another date, on this device. The
 * logbook tab mounts lazily, so a save that is still last in the queue on mount counts too.
 */
export function useSavedActivityListener(listener: (activity: Activity) => void): void {
  const store = useAppStore();
  const handleActivity = useEffectEvent(listener);

  useEffect(() => {
    let handledMutationId = 0;
    function checkQueue(): void {
      const mutation = selectPendingMutations(store.getState()).at(-1);
      if (!mutation || mutation.id <= handledMutationId) return;
      handledMutationId = mutation.id;
      const hasNewPosition =
        mutation.operation === 'create' || mutation.changedFields.includes('at');
      if (mutation.kind !== 'activity' || !hasNewPosition) return;
      // The form still covers the logbook, so these updates are not urgent.
      startTransition(() => handleActivity(mutation.record));
    }
    checkQueue();
    return store.subscribe(checkQueue);
  }, [store]);
}
