import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../config/theme';
import { interfaceImages, tukiImages } from '../../content/interfaceImages';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';

const BREATH_DURATION_MS = 1900;
const RISE_DURATION_MS = 3800;
const Z_PHASE_OFFSETS = [0.18, 0.51, 0.84];

interface SleepingTukiProps {
  size: number;
}

interface RisingZProps extends SleepingTukiProps {
  rise: SharedValue<number>;
  phaseOffset: number;
}

function RisingZ({ size, rise, phaseOffset }: RisingZProps): ReactElement {
  const riseStyle = useAnimatedStyle(() => {
    const phase = (rise.get() + phaseOffset) % 1;
    return {
      opacity: Math.min(1, 2 * Math.sin(Math.PI * phase)),
      transform: [
        { translateX: 0.22 * size * phase },
        { translateY: -0.22 * size * phase },
        { scale: 0.4 + 0.8 * phase },
        { rotate: '-14deg' },
      ],
    };
  });
  return (
    <Animated.View
      style={[layoutStyles.decoration, { left: 0.66 * size, top: 0.2 * size }, riseStyle]}
    >
      <Svg width={0.1 * size} height={0.1 * size} viewBox="0 0 24 24">
        <Path
          d="M5 4H19L5 20H19"
          fill="none"
          stroke={colors.starlight}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

/** Tuki breathes on a cloud under the moon while the Zs rise. Positions are fractions of `size`. */
export function SleepingTuki({ size }: SleepingTukiProps): ReactElement {
  const breath = useLoopProgress({ durationMs: BREATH_DURATION_MS, motion: 'swing' });
  const rise = useLoopProgress({ durationMs: RISE_DURATION_MS, motion: 'cycle' });
  const breathStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -0.015 * size * breath.get() }, { scale: 1 + 0.035 * breath.get() }],
  }));
  return (
    <View style={{ width: size, height: size }} aria-hidden>
      <View style={[layoutStyles.decoration, { left: 0.02 * size, top: 0.02 * size }]}>
        <Picture assetId={interfaceImages.moon} size={0.24 * size} />
      </View>
      <Animated.View
        style={[layoutStyles.decoration, { left: 0.19 * size, top: 0.17 * size }, breathStyle]}
      >
        <Picture assetId={tukiImages.sleeping} size={0.7 * size} />
      </Animated.View>
      <View style={[layoutStyles.decoration, { left: 0.08 * size, top: 0.38 * size }]}>
        <Picture assetId={interfaceImages.cloud} size={0.84 * size} />
      </View>
      {Z_PHASE_OFFSETS.map(phaseOffset => (
        <RisingZ key={phaseOffset} size={size} rise={rise} phaseOffset={phaseOffset} />
      ))}
    </View>
  );
}
