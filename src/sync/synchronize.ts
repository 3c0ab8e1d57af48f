import { pullChanges } from './pullChanges';
import { replayQueue } from './replayQueue';
import { syncFinished } from '../store/connectionSlice';
import type { AppThunk } from '../store/types';

/** Exchanges records with the server once. Resolves to false when something must be tried again. */
export function synchronizeRecords(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    let isComplete = false;
    try {
      // Pulling first detects a restored database before this phone's writes raise its revision.
      const isPulled = await dispatch(pullChanges());
      const { tables } = getState().snapshot;
      const isReplayed = await dispatch(replayQueue());
      // Moves the cursor past the writes just sent.
      if (getState().snapshot.tables !== tables) await dispatch(pullChanges());
      isComplete = isPulled && isReplayed;
    } catch (error) {
      // Typically a full storage. Nothing has been dequeued, so a later attempt repeats the work.
      console.warn('Sync stopped by an exception', error);
    }
    dispatch(syncFinished({ isComplete }));
    return isComplete;
  };
}
