import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { getWord } from '../../content/lookup';
import type { Sticker } from '../../content/types';
import { isStickerEarned } from '../../domain/stickers';
import { useContentText } from '../../hooks/useContentText';
import { useRecords } from '../../hooks/useRecords';
import { Picture } from '../common/Picture';
import { POP_SPRING } from '../common/PopIn';
import { SpringPressable } from '../common/SpringPressable';

const LIFT_DURATION_MS = 160;

interface AlbumStickerProps {
  sticker: Sticker;
  size: number;
  onPlay: (sticker: Sticker) => void;
}

/** An earned sticker, which jumps when tapped, or the silhouette of one that is not earned yet. */
export function AlbumSticker({ sticker, size, onPlay }: AlbumStickerProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const isEarned = useRecords(({ progress }) =>
    isStickerEarned(progress.earnedStickers, sticker.id),
  );
  const lift = useSharedValue(0);
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + 0.25 * lift.get() }, { rotate: `${-8 * lift.get()}deg` }],
  }));

  function handlePress(): void {
    onPlay(sticker);
    lift.set(
      withSequence(withTiming(1, { duration: LIFT_DURATION_MS }), withSpring(0, POP_SPRING)),
    );
  }

  if (!isEarned) {
    return (
      <View accessible role="img" aria-label={t('album.missingSticker')}>
        <Picture assetId={sticker.silhouetteAsset} size={size} />
      </View>
    );
  }
  return (
    <SpringPressable
      label={getText(getWord(sticker.wordId).name)}
      testID={`earned-${sticker.id}`}
      onPress={handlePress}
    >
      <Animated.View style={liftStyle}>
        <Picture assetId={sticker.imageAsset} size={size} />
      </Animated.View>
    </SpringPressable>
  );
}
