import { useRef } from 'react';

/**
 * Returns a function that ignores calls while `submit` is pending, and after it has resolved to
 * true. Resolve to true when the form closes: its button accepts presses during the transition.
 */
export function useSingleSubmit<Args extends unknown[]>(
  submit: (...args: Args) => Promise<boolean>,
): (...args: Args) => Promise<void> {
  const isLocked = useRef(false);

  return async (...args) => {
    if (isLocked.current) return;
    isLocked.current = true;
    isLocked.current = await submit(...args);
  };
}
