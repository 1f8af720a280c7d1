import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bandThemes } from '../../config/bandThemes';
import { colors, radii, spacing } from '../../config/theme';
import type { Section } from '../../content/types';
import { getCompletedCardIds } from '../../domain/progress';
import { useRecords } from '../../hooks/useRecords';

interface ProgressDotsProps {
  section: Section;
  cardIndex: number;
}

interface DotProps {
  isCurrent: boolean;
  /** Null while the card is incomplete. */
  completedColor: string | null;
}

function DotView({ isCurrent, completedColor }: DotProps): ReactElement {
  const completedStyle = completedColor !== null && [
    styles.completedDot,
    { backgroundColor: completedColor },
  ];
  return <View style={[styles.dot, completedStyle, isCurrent && styles.currentDot]} />;
}

const Dot = memo(DotView);

/** One dot per card: wide for the current card, tall and colored for a completed one. */
export function ProgressDots({ section, cardIndex }: ProgressDotsProps): ReactElement {
  const { t } = useTranslation();
  const completedCardIds = getCompletedCardIds(useRecords(records => records.progress));
  const bandColor = bandThemes[section.bandId].tileColors[1];
  return (
    <View
      accessible
      role="img"
      aria-label={t('play.position', { part: cardIndex + 1, total: section.cardIds.length })}
      style={styles.track}
    >
      {section.cardIds.map((cardId, index) => (
        <Dot
          key={cardId}
          isCurrent={index === cardIndex}
          completedColor={completedCardIds.has(cardId) ? bandColor : null}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    maxWidth: 440,
    height: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginHorizontal: spacing.medium,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  dot: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.inactiveDot },
  completedDot: { height: 12 },
  currentDot: { flex: 2.2, height: 12, backgroundColor: colors.text },
});
