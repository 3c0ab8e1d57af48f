import { reportSyncException } from './reportSyncException';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export type RetryingJob = {
  /** Runs the job now, or once more after the run in progress. */
  requestRun(): void;
  stopJob(): void;
};

/** Exponential backoff. The jitter keeps clients from retrying simultaneously after an outage. */
export function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** `runJob` is repeated with backoff for as long as it resolves to false or rejects. */
export function createRetryingJob(runJob: () => Promise<boolean>): RetryingJob {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isRunRequested = false;
  let isStopped = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      const isComplete = await runJob().catch(reportSyncException);
      failureCount = isComplete ? 0 : failureCount + 1;
    }
    isRunning = false;
    if (failureCount > 0 && !isStopped) {
      retryTimer = setTimeout(requestRun, calculateRetryDelayMs(failureCount));
    }
  }

  function requestRun(): void {
    clearTimeout(retryTimer);
    isRunRequested = true;
    if (!isRunning) void runWhileRequested();
  }

  function stopJob(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestRun, stopJob };
}
