import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import { layoutStyles } from '../common/layoutStyles';
import { PopIn } from '../common/PopIn';
import { GlyphText } from '../common/ThemedText';

interface AnswerSlotProps {
  size: number;
  /** Replaces the question mark. */
  answer: string | null;
}

export function AnswerSlot({ size, answer }: AnswerSlotProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[layoutStyles.centered, answer === null ? styles.empty : styles.filled, shape]}>
      {answer === null ? (
        <GlyphText size={size * 0.58} color={colors.mutedText}>
          ?
        </GlyphText>
      ) : (
        <PopIn>
          <GlyphText size={size * Math.min(0.62, 1.25 / answer.length)} color={colors.successText}>
            {answer}
          </GlyphText>
        </PopIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.slotBorder,
    backgroundColor: colors.card,
  },
  filled: {
    borderWidth: 3,
    borderStyle: 'solid',
    borderColor: colors.success,
    backgroundColor: colors.successTint,
  },
});
