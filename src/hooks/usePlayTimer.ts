import { useEffect } from 'react';
import { getLocalDate } from '../domain/localDate';
import { getSaveDelayMs } from '../domain/playTime';
import { useAppRuntime } from '../state/appRuntime';
import { savePlayTime } from '../state/recordActions';
import { useIsScreenActive } from './useIsScreenActive';

/** Adds monotonic elapsed time to today's play day while the screen is active. It renders nothing. */
export function usePlayTimer(): void {
  const { records } = useAppRuntime();
  const isActive = useIsScreenActive();

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    let savedUntilMs = performance.now();
    let intervalDate: string;
    let timeout: ReturnType<typeof setTimeout>;

    function saveInterval(): void {
      const seconds = Math.round((performance.now() - savedUntilMs) / 1000);
      if (seconds > 0) {
        savedUntilMs += seconds * 1000;
        savePlayTime(records, intervalDate, seconds);
      }
    }

    function startInterval(): void {
      const now = new Date();
      intervalDate = getLocalDate(now);
      const delayMs = getSaveDelayMs(records.getState(), now);
      timeout = setTimeout(() => {
        saveInterval();
        startInterval();
      }, delayMs);
    }

    startInterval();
    return () => {
      clearTimeout(timeout);
      saveInterval();
    };
  }, [isActive, records]);
}
