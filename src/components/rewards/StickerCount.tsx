import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fontSizes, radii, spacing } from '../../config/theme';
import { stickers } from '../../content/catalog';
import { interfaceImages } from '../../content/interfaceImages';
import { useViewport } from '../../hooks/useViewport';
import { Picture } from '../common/Picture';
import { GlyphText } from '../common/ThemedText';

export const STICKER_COUNT_WIDTH = 94;

interface StickerCountProps {
  earnedCount: number;
}

export function StickerCount({ earnedCount }: StickerCountProps): ReactElement {
  const { t } = useTranslation();
  const { scale } = useViewport();
  return (
    <View
      accessible
      role="img"
      aria-label={t('album.open', { part: earnedCount, total: stickers.length })}
      style={styles.pill}
    >
      <Picture assetId={interfaceImages.star} size={22 * scale} />
      <GlyphText size={fontSizes.body * scale}>{`${earnedCount}/${stickers.length}`}</GlyphText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
