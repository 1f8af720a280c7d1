import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { blockColors, colors, radii, spacing } from '../../config/theme';
import { getShownTerms } from '../../domain/mathFacts';
import { layoutStyles } from '../common/layoutStyles';
import { GlyphText } from '../common/ThemedText';
import { AnswerSlot } from './AnswerSlot';
import type { MathPictureProps } from './mathPictureProps';
import { QuantityTower } from './QuantityTower';
import { getTowerLayout } from './towerLayout';

/** Three terms and a gap on a track, each below a tower that shows its quantity. */
export function NumberTrack({ card, answer, width, height }: MathPictureProps): ReactElement {
  const facts = card.mathFacts;
  const shownTerms = getShownTerms(facts);
  const terms = [...shownTerms, facts.answer];
  const columnWidth = width / terms.length;
  const slotSize = Math.min(columnWidth - spacing.medium, height * 0.27);
  const lastTower = getTowerLayout(facts.answer, facts);
  const cubeSize = Math.min(
    (columnWidth - spacing.screen) / Math.max(2, lastTower.width),
    (height - slotSize - spacing.medium) / lastTower.height,
  );
  const slotShape = { width: slotSize, height: slotSize, borderRadius: slotSize * 0.28 };

  return (
    <View accessible aria-label={[...shownTerms, answer ?? '?'].join(', ')} style={styles.track}>
      <View
        style={[
          styles.rail,
          { bottom: slotSize / 2 - 3, left: columnWidth / 2, right: columnWidth / 2 },
        ]}
      />
      {terms.map((term, termIndex) => (
        <View key={term} style={[styles.column, { width: columnWidth }]}>
          <QuantityTower
            facts={facts}
            term={term}
            previousTerm={terms[termIndex - 1] ?? term}
            cubeSize={cubeSize}
          />
          {term === facts.answer ? (
            <AnswerSlot size={slotSize} answer={answer} />
          ) : (
            <View style={[layoutStyles.centered, styles.term, slotShape]}>
              <GlyphText size={slotSize * 0.56}>{term}</GlyphText>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'flex-end' },
  rail: {
    position: 'absolute',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.whiteEdge,
  },
  column: { alignItems: 'center', gap: spacing.small },
  term: { backgroundColor: blockColors.tens.tint },
});
