import { useEffect, useState } from 'react';

type Countdown = { remainingSeconds: number; restartCountdown(): void };

/** Starts on mount. It reads the clock, because timers pause while another app is open. */
export function useCountdown(durationSeconds: number): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const endTime = Date.now() + durationSeconds * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(Math.round((endTime - Date.now()) / 1000), 0)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isRunning, durationSeconds]);

  return { remainingSeconds, restartCountdown: () => setRemainingSeconds(durationSeconds) };
}
