import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once `isRunning` has been true for `delayMs`. */
export function useTimeout(isRunning: boolean, delayMs: number, onTimeout: () => void): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timeout = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timeout);
  }, [isRunning, delayMs]);
}
