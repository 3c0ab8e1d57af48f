import once from 'lodash/once';

const MAX_DELAY_MS = 500;

/** Runs `callback` after the pending renders, so that it does not delay them. */
export function runWhenIdle(callback: () => void): void {
  const runOnce = once(callback);
  requestIdleCallback(runOnce);
  // React Native ignores the `timeout` option of requestIdleCallback.
  setTimeout(runOnce, MAX_DELAY_MS);
}
