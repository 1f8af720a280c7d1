import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { durationsMs } from '../../config/durations';
import { colors } from '../../config/theme';
import { layoutStyles } from '../common/layoutStyles';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { cx: 50, cy: 50, r: 46, strokeWidth: 7.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

interface ProgressRingProps {
  size: number;
  /** From 0 to 1. */
  fraction: number;
  color: string;
  children: ReactNode;
}

/** A ring around its content, which fills up to `fraction` when its screen appears. */
export function ProgressRing({ size, fraction, color, children }: ProgressRingProps): ReactElement {
  const shownFraction = useSharedValue(0);
  useFocusEffect(
    useCallback(
      () => shownFraction.set(withTiming(fraction, { duration: durationsMs.ringFill })),
      [fraction, shownFraction],
    ),
  );
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - shownFraction.get()),
  }));

  return (
    <View style={[layoutStyles.centered, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={colors.track} />
          {fraction > 0 && (
            <AnimatedCircle
              {...RING}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
