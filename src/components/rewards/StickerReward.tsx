import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../../config/durations';
import { spacing } from '../../config/theme';
import { phrases } from '../../content/phrases';
import type { Sticker } from '../../content/types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useRecords } from '../../hooks/useRecords';
import { useViewport } from '../../hooks/useViewport';
import { useAppRuntime } from '../../state/appRuntimeContext';
import { getNarrationClip, getSoundClip } from '../../voice/clips';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';
import { PopIn } from '../common/PopIn';
import { AlbumTile } from './AlbumTile';
import { CelebrationOverlay, getRewardFrame } from './CelebrationOverlay';
import { DottedArc } from './DottedArc';

const ALBUM_SIZE = 76;
const MOVE_DURATION_MS = 750;
/** Follows both the sound and the move. */
const CLOSE_DELAY_MS = 200;

interface StickerRewardProps {
  sticker: Sticker;
  onClose: () => void;
}

/** A new sticker pops in, then flies along an arc into the album. */
export function StickerReward({ sticker, onClose }: StickerRewardProps): ReactElement {
  const { t } = useTranslation();
  const viewport = useViewport();
  const isMotionReduced = useReducedMotion();
  const shouldAnimate = useIsScreenActive() && !isMotionReduced;
  const { haptics } = useAppRuntime().services;
  useEffect(() => {
    haptics.triggerLightImpact();
  }, [haptics]);
  useAnnouncement(phrases.newSticker.audio, sticker.soundAsset);
  const language = useRecords(records => records.settings.language);
  const audioDurationMs =
    getNarrationClip(phrases.newSticker.audio, language).durationMs +
    getSoundClip(sticker.soundAsset).durationMs;
  const durationMs = Math.max(durationsMs.stickerReward, audioDurationMs + CLOSE_DELAY_MS);
  const moveDelayMs = durationMs - MOVE_DURATION_MS - CLOSE_DELAY_MS;

  const { centerX, centerY, size } = getRewardFrame(viewport);
  const albumSize = ALBUM_SIZE * viewport.scale;
  const margin = spacing.screen * viewport.scale;
  const translationX = viewport.width - margin - albumSize / 2 - centerX;
  const translationY = margin + albumSize / 2 - centerY;
  const finalScale = (0.5 * albumSize) / size;

  const moveProgress = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: MOVE_DURATION_MS, easing: Easing.inOut(Easing.quad) };
    moveProgress.set(shouldAnimate ? withDelay(moveDelayMs, withTiming(1, timing)) : 0);
  }, [shouldAnimate, moveDelayMs, moveProgress]);

  // A quadratic Bézier curve whose control point is straight above the start.
  const stickerStyle = useAnimatedStyle(() => ({
    opacity: interpolate(moveProgress.get(), [0, 0.9, 1], [1, 1, 0]),
    transform: [
      { translateX: translationX * moveProgress.get() ** 2 },
      { translateY: translationY * (1 - (1 - moveProgress.get()) ** 2) },
      { scale: interpolate(moveProgress.get(), [0, 1], [1, finalScale]) },
      { rotate: `${20 * moveProgress.get()}deg` },
    ],
  }));
  const albumStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(moveProgress.get(), [0, 0.6, 0.92, 1], [1, 1, 1.2, 1]) }],
  }));

  const decoration = (
    <>
      <DottedArc
        left={centerX}
        top={centerY + translationY}
        width={translationX}
        height={-translationY}
      />
      <Animated.View style={[layoutStyles.decoration, { top: margin, right: margin }, albumStyle]}>
        <AlbumTile size={albumSize} />
      </Animated.View>
    </>
  );

  return (
    <CelebrationOverlay
      title={t('album.newSticker')}
      durationMs={durationMs}
      onClose={onClose}
      testID="sticker-reward"
      decoration={decoration}
    >
      <Animated.View style={stickerStyle}>
        <PopIn>
          <Picture assetId={sticker.imageAsset} size={size} />
        </PopIn>
      </Animated.View>
    </CelebrationOverlay>
  );
}
