import { photoSettled, syncRequested } from './events';
import { createRetryingJob } from './retryingJob';
import { synchronizeRecords } from './synchronize';
import { uploadPhotos } from './uploadPhotos';
import { runWhenIdle } from '../services/runWhenIdle';
import type { AppStore } from '../store/createSessionStore';
import { selectPendingMutations } from '../store/queueSlice';

/** Runs the sync on each syncRequested action, and retries it. Returns the function that stops it. */
export function startSyncScheduler(store: AppStore): () => void {
  let undoTimer: ReturnType<typeof setTimeout> | undefined;
  const photoJob = createRetryingJob(() => store.dispatch(uploadPhotos()));
  const recordJob = createRetryingJob(() => {
    scheduleRunAtUndoDeadline();
    return store.dispatch(synchronizeRecords());
  });

  function scheduleRunAtUndoDeadline(): void {
    const now = Date.now();
    const nextDeadline = selectPendingMutations(store.getState())
      .map(({ undoDeadline = 0 }) => undoDeadline)
      .find((deadline) => deadline > now);
    clearTimeout(undoTimer);
    if (nextDeadline) undoTimer = setTimeout(recordJob.requestRun, nextDeadline - now);
  }

  function runJobs(): void {
    photoJob.requestRun();
    recordJob.requestRun();
  }

  const cleanups = [
    store.startListening({ actionCreator: syncRequested, effect: () => runWhenIdle(runJobs) }),
    store.startListening({ actionCreator: photoSettled, effect: recordJob.requestRun }),
    photoJob.stopJob,
    recordJob.stopJob,
  ];
  return () => {
    clearTimeout(undoTimer);
    for (const runCleanup of cleanups) runCleanup();
  };
}
