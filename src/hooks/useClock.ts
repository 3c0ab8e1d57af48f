import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { selectClockOffsetMs } from '../store/connectionSlice';
import { useAppSelector } from '../store/hooks';

const TICK_INTERVAL_MS = 60_000;

/** Returns a function that gives the current time, corrected by the offset to the server's clock. */
export function useClock(): () => Date {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  return useCallback(() => new Date(Date.now() + clockOffsetMs), [clockOffsetMs]);
}

/** Returns the current time, and renders again each minute and on return to the foreground. */
export function useNow(): Date {
  const getNow = useClock();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const updateNow = (): void => setNow(getNow());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getNow]);

  return now;
}
