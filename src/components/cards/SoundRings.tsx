import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { radii } from '../../config/theme';
import { useLoopProgress } from '../../hooks/useLoopProgress';

const RIPPLE_DURATION_MS = 1300;
const PHASE_OFFSETS = [0.15, 0.48, 0.81];

interface SoundRingsProps {
  color: string;
}

interface SoundRingProps extends SoundRingsProps {
  ripple: SharedValue<number>;
  phaseOffset: number;
}

function SoundRing({ color, ripple, phaseOffset }: SoundRingProps): ReactElement {
  const rippleStyle = useAnimatedStyle(() => {
    const phase = (ripple.get() + phaseOffset) % 1;
    return {
      opacity: 0.7 * Math.sin(Math.PI * phase),
      transform: [{ scale: 0.72 + 0.38 * phase }],
    };
  });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.ring, { borderColor: color }, rippleStyle]}
    />
  );
}

/** Rings that spread across a round parent. */
export function SoundRings({ color }: SoundRingsProps): ReactElement[] {
  const ripple = useLoopProgress({ durationMs: RIPPLE_DURATION_MS, motion: 'cycle' });
  return PHASE_OFFSETS.map(phaseOffset => (
    <SoundRing key={phaseOffset} color={color} ripple={ripple} phaseOffset={phaseOffset} />
  ));
}

const styles = StyleSheet.create({
  ring: { borderRadius: radii.pill, borderWidth: 7 },
});
