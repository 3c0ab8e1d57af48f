const MAX_DELAY_MS = 500;

/** Runs `callback` after the pending renders, so that it does not delay them. */
export function runWhenIdle(callback: () => void): void {
  requestIdleCallback(callback, { timeout: MAX_DELAY_MS });
}
