import { pullChanges } from './pullChanges';
import { replayQueue } from './replayQueue';
import { reportSyncException } from './reportSyncException';
import { syncFinished } from '../store/connectionSlice';
import type { AppThunk } from '../store/types';

/** Exchanges records with the server once. Resolves to false when something must be retried. */
export function synchronizeRecords(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const pullRecords = (): Promise<boolean> => dispatch(pullChanges()).catch(reportSyncException);

    // Pulling first detects a restored database before this phone's writes raise its revision.
    const isPulled = await pullRecords();
    const { tables } = getState().snapshot;
    const isReplayed = await dispatch(replayQueue());
    // Moves the cursor past the writes just sent.
    if (getState().snapshot.tables !== tables) await pullRecords();

    const isComplete = isPulled && isReplayed;
    dispatch(syncFinished({ isComplete }));
    return isComplete;
  };
}
