import { useCallback } from 'react';
import { getLocalDate } from '../domain/localDate';
import { getSaveDelayMs } from '../domain/playTime';
import { useAppRuntime } from '../state/appRuntimeContext';
import { savePlayTime } from '../state/recordActions';
import { useActiveEffect } from './useActiveEffect';

/** Adds monotonic elapsed time to today's play day while the screen is active. It renders nothing. */
export function usePlayTimer(): void {
  const { recordStore } = useAppRuntime();

  const startTimer = useCallback(() => {
    let savedUntilMs = performance.now();
    let intervalDate: string;
    let timeout: ReturnType<typeof setTimeout>;

    function saveInterval(): void {
      const seconds = Math.round((performance.now() - savedUntilMs) / 1000);
      if (seconds > 0) {
        savedUntilMs += seconds * 1000;
        savePlayTime(recordStore, intervalDate, seconds);
      }
    }

    function startInterval(): void {
      const now = new Date();
      intervalDate = getLocalDate(now);
      const delayMs = getSaveDelayMs(recordStore.getState(), now);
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
  }, [recordStore]);
  useActiveEffect(startTimer);
}
