import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bandThemes } from '../../config/bandThemes';
import { colors, EDGE_HEIGHT, fontSizes, radii, spacing } from '../../config/theme';
import { interfaceImages } from '../../content/interfaceImages';
import type { Section } from '../../content/types';
import { hasLockedCards } from '../../domain/cardAccess';
import { countCompletedCards } from '../../domain/progress';
import { useContentText } from '../../hooks/useContentText';
import { useRecords } from '../../hooks/useRecords';
import { FittedText } from '../common/FittedText';
import type { Size } from '../common/gridLayout';
import { Picture } from '../common/Picture';
import { RaisedSurface } from '../common/RaisedSurface';
import { SpringPressable } from '../common/SpringPressable';
import { GlyphText } from '../common/ThemedText';
import { LockBadge } from './LockBadge';
import { ProgressRing } from './ProgressRing';

/** The tile side at which text and badges have their base size. */
const BASE_TILE_SIDE = 170;

interface SectionTileProps extends Size {
  section: Section;
  onPress: () => void;
}

export function SectionTile({ section, width, height, onPress }: SectionTileProps): ReactElement {
  const { t } = useTranslation();
  const title = useContentText()(section.title);
  const completedCount = useRecords(({ progress }) =>
    countCompletedCards(progress, section.cardIds),
  );
  const isLocked = useRecords(({ entitlement }) => hasLockedCards(section, entitlement));
  const { tileColors, tintColor } = bandThemes[section.bandId];

  const cardCount = section.cardIds.length;
  const isComplete = completedCount === cardCount;
  const name = t('browse.sectionLabel', { title, part: completedCount, total: cardCount });
  const scale = clamp(Math.min(width, height) / BASE_TILE_SIDE, 0.85, 1.45);
  const titleHeight = 40 * scale;
  const ringSize = Math.min(
    width * 0.72,
    height - EDGE_HEIGHT - titleHeight - spacing.screen * scale,
  );

  return (
    <SpringPressable
      label={isLocked ? `${name}. ${t('browse.lockBadge')}` : name}
      testID={`section-${section.id}`}
      onPress={onPress}
    >
      <RaisedSurface
        width={width}
        height={height}
        radius={radii.tile * scale}
        contentStyle={{ paddingTop: spacing.medium * scale }}
      >
        <ProgressRing
          size={ringSize}
          fraction={completedCount / cardCount}
          color={isComplete ? colors.success : tileColors[1]}
        >
          <Picture assetId={section.iconAsset} size={ringSize * 0.6} />
          <View
            style={[styles.count, { backgroundColor: isComplete ? colors.successTint : tintColor }]}
          >
            <GlyphText
              size={13 * scale}
              weight="extraBold"
            >{`${completedCount}/${cardCount}`}</GlyphText>
          </View>
        </ProgressRing>
        <FittedText
          align="center"
          size={fontSizes.body * scale}
          width={width - spacing.screen}
          height={titleHeight}
        >
          {title}
        </FittedText>
        {isLocked && <LockBadge size={28 * scale} />}
        {isComplete && (
          <Picture assetId={interfaceImages.star} size={32 * scale} style={styles.star} />
        )}
      </RaisedSurface>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    bottom: -spacing.tiny,
    paddingHorizontal: spacing.small,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  star: { position: 'absolute', top: spacing.small, right: spacing.small },
});
