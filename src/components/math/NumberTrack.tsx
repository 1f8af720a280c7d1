import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { blockColors, colors, radii, spacing } from '../../config/theme';
import { layoutStyles } from '../common/layoutStyles';
import { GlyphText } from '../common/ThemedText';
import { AnswerSlot } from './AnswerSlot';
import type { MathPictureProps } from './mathPictureProps';
import { QuantityTower, ROW_PITCH } from './QuantityTower';

/** Counting by twos and tens adds one row per term. Counting on past ten also needs two columns. */
function getCubesPerRow(step: number, largestTerm: number): number {
  if (step > 1) {
    return step;
  }
  return largestTerm > 10 ? 2 : 1;
}

/** Three terms and a gap on a track, each below a tower that shows its quantity. */
export function NumberTrack({ card, answer, width, height }: MathPictureProps): ReactElement {
  const { a: lastTerm, b: step, answer: nextTerm } = card.mathFacts;
  const shownTerms = [lastTerm - 2 * step, lastTerm - step, lastTerm];
  const terms = [...shownTerms, nextTerm];
  const columnWidth = width / terms.length;
  const slotSize = Math.min(columnWidth - spacing.medium, height * 0.3);
  const cubesPerRow = getCubesPerRow(step, nextTerm);
  const towerWidth = columnWidth - spacing.small;
  const towerHeight = height - slotSize - spacing.screen;
  const cubeHeight = Math.min(
    towerWidth * 0.4,
    towerHeight / (Math.ceil(nextTerm / cubesPerRow) * ROW_PITCH),
  );
  // A row of ten is a bar of narrow segments, since ten squares would be too small to see.
  const cubeWidth = Math.min(cubeHeight, towerWidth / cubesPerRow);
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
            value={term}
            addedCount={termIndex === 0 ? 0 : step}
            cubesPerRow={cubesPerRow}
            cubeWidth={cubeWidth}
            cubeHeight={step === 10 ? cubeHeight : cubeWidth}
          />
          {term === nextTerm ? (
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
