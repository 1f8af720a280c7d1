import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { durationsMs } from '../../config/durations';
import { colors, spacing } from '../../config/theme';
import { phrases } from '../../content/phrases';
import type { Sticker } from '../../content/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useViewport } from '../../hooks/useViewport';
import { useAppRuntime } from '../../state/appRuntime';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';
import { PopIn } from '../common/PopIn';
import { AlbumTile } from './AlbumTile';
import { CelebrationOverlay, getPrizeFrame } from './CelebrationOverlay';

const ALBUM_SIZE = 76;
const FLIGHT_DURATION_MS = 750;
const FLIGHT_DELAY_MS = durationsMs.stickerReward - FLIGHT_DURATION_MS - 200;

interface StickerRewardProps {
  sticker: Sticker;
  onClose: () => void;
}

/** A new sticker pops in, then flies along an arc into the album. */
export function StickerReward({ sticker, onClose }: StickerRewardProps): ReactElement {
  const { t } = useTranslation();
  const viewport = useViewport();
  const isMotionReduced = useReducedMotion();
  const canFly = useIsScreenActive() && !isMotionReduced;
  const { haptics } = useAppRuntime().services;
  useEffect(() => {
    haptics.triggerLightImpact();
  }, [haptics]);
  useAnnouncement(phrases.newSticker.audio, sticker.soundAsset);

  const { centerX, centerY, size } = getPrizeFrame(viewport);
  const albumSize = ALBUM_SIZE * viewport.scale;
  const margin = spacing.screen * viewport.scale;
  const flightX = viewport.width - margin - albumSize / 2 - centerX;
  const flightY = margin + albumSize / 2 - centerY;
  const landedScale = (0.5 * albumSize) / size;

  const flight = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: FLIGHT_DURATION_MS, easing: Easing.inOut(Easing.quad) };
    flight.set(canFly ? withDelay(FLIGHT_DELAY_MS, withTiming(1, timing)) : 0);
  }, [canFly, flight]);

  // A quadratic Bézier curve whose control point is straight above the start.
  const flightStyle = useAnimatedStyle(() => ({
    opacity: interpolate(flight.get(), [0, 0.9, 1], [1, 1, 0]),
    transform: [
      { translateX: flightX * flight.get() ** 2 },
      { translateY: flightY * (1 - (1 - flight.get()) ** 2) },
      { scale: interpolate(flight.get(), [0, 1], [1, landedScale]) },
      { rotate: `${20 * flight.get()}deg` },
    ],
  }));
  const landingStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(flight.get(), [0, 0.6, 0.92, 1], [1, 1, 1.2, 1]) }],
  }));

  const decoration = (
    <>
      <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
        <Path
          d={`M${centerX} ${centerY}q0 ${flightY} ${flightX} ${flightY}`}
          fill="none"
          stroke={colors.starlight}
          strokeWidth={6}
          strokeLinecap="round"
          strokeDasharray={[1, 17]}
        />
      </Svg>
      <Animated.View
        style={[layoutStyles.decoration, { top: margin, right: margin }, landingStyle]}
      >
        <AlbumTile size={albumSize} />
      </Animated.View>
    </>
  );

  return (
    <CelebrationOverlay
      title={t('album.newSticker')}
      durationMs={durationsMs.stickerReward}
      onClose={onClose}
      testID="sticker-reward"
      decoration={decoration}
    >
      <Animated.View style={flightStyle}>
        <PopIn>
          <Picture assetId={sticker.imageAsset} size={size} />
        </PopIn>
      </Animated.View>
    </CelebrationOverlay>
  );
}
