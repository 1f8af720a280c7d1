import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../config/theme';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { layoutStyles } from '../common/layoutStyles';

const RAY_COUNT = 12;
const RAY_STEP_DURATION_MS = 2600;
const RADIUS = 100;
/** Android draws an SVG into a bitmap of its layout size, so a small one is scaled up. */
const BITMAP_SIZE = 320;

function getRimPoint(halfStepCount: number): string {
  const angle = (halfStepCount * Math.PI) / RAY_COUNT;
  return `${(RADIUS * Math.cos(angle)).toFixed(2)} ${(RADIUS * Math.sin(angle)).toFixed(2)}`;
}

const RAYS_PATH = range(RAY_COUNT)
  .map(rayIndex => `M0 0L${getRimPoint(2 * rayIndex)}L${getRimPoint(2 * rayIndex + 1)}Z`)
  .join('');

const GRADIENTS = [
  { id: 'glow', color: colors.rewardGlow, opacity: 1 },
  { id: 'rays', color: colors.white, opacity: 0.4 },
];

interface SunburstProps {
  size: number;
}

/** Slowly turning rays, centered behind the content of a centering parent. */
export function Sunburst({ size }: SunburstProps): ReactElement {
  const turn = useLoopProgress({ durationMs: RAY_STEP_DURATION_MS, motion: 'cycle' });
  const turnStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(turn.get() * 360) / RAY_COUNT}deg` }, { scale: size / BITMAP_SIZE }],
  }));
  return (
    <Animated.View style={[layoutStyles.decoration, turnStyle]}>
      <Svg
        width={BITMAP_SIZE}
        height={BITMAP_SIZE}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
      >
        <Defs>
          {GRADIENTS.map(({ id, color, opacity }) => (
            <RadialGradient
              key={id}
              id={id}
              cx={0}
              cy={0}
              r={RADIUS}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset={0.15} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        <Circle r={RADIUS} fill="url(#glow)" />
        <Path d={RAYS_PATH} fill="url(#rays)" />
      </Svg>
    </Animated.View>
  );
}
