import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, fontSizes, spacing } from '../../config/theme';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useTimeout } from '../../hooks/useTimeout';
import { useViewport, type Viewport } from '../../hooks/useViewport';
import { FittedText } from '../common/FittedText';
import { InsetView } from '../common/InsetView';
import { layoutStyles } from '../common/layoutStyles';
import { PopIn } from '../common/PopIn';
import { TukiImage } from '../common/TukiImage';
import { Sunburst } from './Sunburst';

const FADE_DURATION_MS = 200;

/** The square of the reward, in viewport coordinates. */
export interface RewardFrame {
  centerX: number;
  centerY: number;
  size: number;
}

interface CelebrationOverlayProps {
  title: string;
  durationMs: number;
  onClose: () => void;
  testID: string;
  /** Drawn behind the reward, and positioned in the viewport. */
  decoration?: ReactElement;
  /** The reward, at the size of `getRewardFrame`. */
  children: ReactNode;
}

export function getRewardFrame({ width, height, isWide }: Viewport): RewardFrame {
  return {
    centerX: width / 2,
    centerY: height * 0.4,
    size: Math.min(width * 0.66, height * (isWide ? 0.58 : 0.38)),
  };
}

/** Covers the screen with a reward and a cheering Tuki, and closes itself after `durationMs`. */
export function CelebrationOverlay({
  title,
  durationMs,
  onClose,
  testID,
  decoration,
  children,
}: CelebrationOverlayProps): ReactElement {
  const viewport = useViewport();
  const { width, height, isWide, displayScale } = viewport;
  const { centerX, centerY, size } = getRewardFrame(viewport);
  useTimeout(useIsScreenActive(), durationMs, onClose);

  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const rewardStyle = [
    layoutStyles.decoration,
    layoutStyles.centered,
    { left: centerX - size / 2, top: centerY - size / 2, width: size, height: size },
  ];

  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
      <InsetView>
        <View style={rewardStyle}>
          <Sunburst size={size * 3} />
        </View>
        {decoration}
        <View style={[styles.title, { top: centerY + size / 2 + spacing.screen }]}>
          <FittedText
            role="heading"
            weight="black"
            align="center"
            color={colors.white}
            size={fontSizes.headline * displayScale}
            width={width - 2 * spacing.screen}
            height={56 * displayScale}
          >
            {title}
          </FittedText>
        </View>
        <PopIn delayMs={FADE_DURATION_MS} style={isWide ? styles.tukiInCorner : styles.tukiBelow}>
          <TukiImage pose="cheering" size={height * (isWide ? 0.42 : 0.24)} />
        </PopIn>
        <View style={rewardStyle}>{children}</View>
      </InsetView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.text },
  title: { position: 'absolute', alignSelf: 'center' },
  tukiBelow: { position: 'absolute', alignSelf: 'center', bottom: '3%' },
  tukiInCorner: { position: 'absolute', left: '6%', bottom: '6%' },
});
