import type { AppStateStatus } from 'react-native';
import { durationsMs } from '../config/durations';

/** Decides when time in the background closes the parent screens. */
export interface ParentSession {
  /** Runs `openDialog`, whose permission dialog or store sheet Android reports as `background`. */
  extendTimeoutDuring<Result>(openDialog: () => Promise<Result>): Promise<Result>;
  /** Returns `expired` when the change to `appState` ends a background period that timed out. */
  trackAppState(appState: AppStateStatus): 'valid' | 'expired';
}

export function createParentSession(): ParentSession {
  let openDialogCount = 0;
  // Wall-clock time, because the monotonic clock stops while the device sleeps.
  let backgroundPeriod: { startMs: number; timeoutMs: number } | null = null;

  return {
    async extendTimeoutDuring(openDialog) {
      openDialogCount += 1;
      try {
        return await openDialog();
      } finally {
        openDialogCount -= 1;
      }
    },
    trackAppState(appState) {
      if (appState === 'background') {
        const timeoutMs =
          openDialogCount > 0 ? durationsMs.systemDialogTimeout : durationsMs.parentAreaTimeout;
        backgroundPeriod ??= { startMs: Date.now(), timeoutMs };
      }
      if (appState !== 'active' || backgroundPeriod === null) {
        return 'valid';
      }
      const elapsedMs = Date.now() - backgroundPeriod.startMs;
      const hasExpired = elapsedMs < 0 || elapsedMs >= backgroundPeriod.timeoutMs;
      backgroundPeriod = null;
      return hasExpired ? 'expired' : 'valid';
    },
  };
}
