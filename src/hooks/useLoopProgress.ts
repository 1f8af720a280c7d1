import { useCallback } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useActiveEffect } from './useActiveEffect';

const SETTLE_DURATION_MS = 150;

interface LoopOptions {
  /** The time from 0 to 1. */
  durationMs: number;
  /** `swing` eases from 0 to 1 and back; `cycle` runs from 0 to 1 linearly and restarts. */
  motion: 'swing' | 'cycle';
  isRunning?: boolean;
}

/** Returns a looping value. It rests at 0 on an inactive screen and under reduced motion. */
export function useLoopProgress({
  durationMs,
  motion,
  isRunning = true,
}: LoopOptions): SharedValue<number> {
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  const startLoop = useCallback(() => {
    const isSwing = motion === 'swing';
    const easing = isSwing ? Easing.inOut(Easing.sin) : Easing.linear;
    progress.set(0);
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing }), -1, isSwing));
    return () => {
      cancelAnimation(progress);
      progress.set(isSwing ? withTiming(0, { duration: SETTLE_DURATION_MS }) : 0);
    };
  }, [durationMs, motion, progress]);
  useActiveEffect(startLoop, isRunning && !isMotionReduced);

  return progress;
}
