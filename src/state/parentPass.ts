import type { AppStateStatus } from 'react-native';
import { durationsMs } from '../config/durations';

/** Decides when time in the background ends a pass through the gate. */
export interface ParentPass {
  /** Runs `openDialog`, whose permission dialog or store sheet Android reports as `background`. */
  keepDuringDialog<Result>(openDialog: () => Promise<Result>): Promise<Result>;
  /** Returns `expired` when the change to `appState` ends a background period that was too long. */
  trackAppState(appState: AppStateStatus): 'valid' | 'expired';
}

export function createParentPass(): ParentPass {
  let isDialogOpen = false;
  // Wall-clock time, because the monotonic clock stops while the device sleeps.
  let backgroundStartMs: number | null = null;

  return {
    async keepDuringDialog(openDialog) {
      isDialogOpen = true;
      try {
        return await openDialog();
      } finally {
        isDialogOpen = false;
      }
    },
    trackAppState(appState) {
      if (appState === 'background' && !isDialogOpen) {
        backgroundStartMs ??= Date.now();
      }
      if (appState !== 'active') {
        return 'valid';
      }
      const elapsedMs = backgroundStartMs === null ? 0 : Date.now() - backgroundStartMs;
      backgroundStartMs = null;
      // A store call may never settle, but its sheet is closed once the app is active.
      isDialogOpen = false;
      return elapsedMs < 0 || elapsedMs >= durationsMs.parentAreaTimeout ? 'expired' : 'valid';
    },
  };
}
