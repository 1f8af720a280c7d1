import { useCallback, useEffect, useRef } from 'react';
import { durationsMs } from '../config/durations';

/**
 * Calls `onIdle` when the returned function has not been called for the idle duration. A new
 * `onIdle` also restarts the timer.
 */
export function useIdleTimer(isRunning: boolean, onIdle: () => void): () => void {
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartTimer = useCallback(() => {
    clearTimeout(timeout.current);
    if (isRunning) {
      timeout.current = setTimeout(onIdle, durationsMs.idleRepeat);
    }
  }, [isRunning, onIdle]);

  useEffect(() => {
    restartTimer();
    return () => clearTimeout(timeout.current);
  }, [restartTimer]);

  return restartTimer;
}
