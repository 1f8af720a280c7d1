import { useLayoutEffect, useState } from 'react';
import { getLockoutRemainingMs, getLockoutUpdate } from '../domain/gate';
import { useAppRuntime } from '../state/appRuntimeContext';
import { updateSettings } from '../state/recordActions';
import { useInterval } from './useInterval';

const TICK_INTERVAL_MS = 250;

/** Returns the milliseconds left of the gate's lockout, and stores its end when they run out. */
export function useLockoutCountdown(gateLockedUntil: string): number {
  const { recordStore } = useAppRuntime();
  const [now, setNow] = useState(() => new Date());
  useInterval(TICK_INTERVAL_MS, () => setNow(new Date()));

  // A layout effect, so that a lockout which expired while the gate was closed is never painted.
  useLayoutEffect(() => {
    const gateState = getLockoutUpdate(gateLockedUntil, now);
    if (gateState) {
      updateSettings(recordStore, gateState);
    }
  }, [gateLockedUntil, now, recordStore]);

  return getLockoutRemainingMs(gateLockedUntil, now);
}
