import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { durationsMs } from '../../config/durations';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { POP_SPRING } from '../common/PopIn';

const RESTING_SCALE = 0.82;
const PULSE_SCALE = 0.045;
const WIGGLE_ANGLES_DEG = [-7, 7, -5, 4, 0];

interface OptionMotionState {
  optionIndex: number;
  isCardCurrent: boolean;
  wrongTapCount: number;
  isHinted: boolean;
}

/** Returns the style of an option's staggered entrance, its wiggle and its hint pulse. */
export function useOptionMotion({
  optionIndex,
  isCardCurrent,
  wrongTapCount,
  isHinted,
}: OptionMotionState): AnimatedStyle<ViewStyle> {
  const entranceScale = useSharedValue(RESTING_SCALE);
  const angleDeg = useSharedValue(0);
  const pulse = useLoopProgress({
    durationMs: durationsMs.hintPulse,
    motion: 'swing',
    isRunning: isHinted,
  });

  useEffect(() => {
    if (isCardCurrent) {
      entranceScale.set(
        withDelay(optionIndex * durationsMs.optionStagger, withSpring(1, POP_SPRING)),
      );
    }
  }, [isCardCurrent, optionIndex, entranceScale]);

  useEffect(() => {
    if (wrongTapCount > 0) {
      const duration = durationsMs.wiggle / WIGGLE_ANGLES_DEG.length;
      angleDeg.set(
        withSequence(...WIGGLE_ANGLES_DEG.map(angle => withTiming(angle, { duration }))),
      );
    }
  }, [wrongTapCount, angleDeg]);

  return useAnimatedStyle(() => ({
    transform: [
      { scale: entranceScale.get() + PULSE_SCALE * pulse.get() },
      { rotate: `${angleDeg.get()}deg` },
    ],
  }));
}
