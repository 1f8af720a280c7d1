import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AppNavigation } from '../../config/routes';
import { colors } from '../../config/theme';
import { stickers } from '../../content/catalog';
import { useRecords } from '../../hooks/useRecords';
import { Circle } from '../common/Circle';
import { SpringPressable } from '../common/SpringPressable';
import { GlyphText } from '../common/ThemedText';
import { AlbumTile } from './AlbumTile';

interface AlbumButtonProps {
  size: number;
}

export function AlbumButton({ size }: AlbumButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const earnedCount = useRecords(records => records.progress.earnedStickers.length);
  return (
    <SpringPressable
      label={t('album.open', { part: earnedCount, total: stickers.length })}
      testID="open-album"
      onPress={() => navigation.navigate('Album')}
    >
      <AlbumTile size={size} />
      {earnedCount > 0 && (
        <Circle size={size * 0.4} color={colors.primary} style={styles.badge}>
          <GlyphText size={size * 0.21} color={colors.white}>
            {earnedCount}
          </GlyphText>
        </Circle>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -5, right: -5 },
});
