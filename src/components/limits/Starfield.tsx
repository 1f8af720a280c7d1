import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../config/theme';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import type { Size } from '../common/gridLayout';
import { layoutStyles } from '../common/layoutStyles';

const STAR_COUNT = 30;
const TWINKLE_DURATION_MS = 2400;
/** The steps of the R2 low-discrepancy sequence, which scatters points evenly. */
const SCATTER_STEP = { x: 0.7549, y: 0.5698 };

export function Starfield({ width, height }: Size): ReactElement {
  const twinkle = useLoopProgress({ durationMs: TWINKLE_DURATION_MS, motion: 'swing' });
  const twinkleStyle = useAnimatedStyle(() => ({ opacity: 1 - 0.45 * twinkle.get() }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, layoutStyles.decoration, twinkleStyle]}>
      <Svg width={width} height={height}>
        {range(1, STAR_COUNT + 1).map(starNumber => (
          <Circle
            key={starNumber}
            cx={((starNumber * SCATTER_STEP.x) % 1) * width}
            cy={((starNumber * SCATTER_STEP.y) % 1) * height}
            r={1.2 + (starNumber % 3) * 0.7}
            fill={colors.starlight}
            opacity={0.3 + (starNumber % 4) * 0.2}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
