import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../config/theme';
import { getFittingFontSize } from './textFit';
import { ThemedText, type ThemedTextProps } from './ThemedText';

interface FittedTextProps extends ThemedTextProps {
  children: string;
  width: number;
  height: number;
  /** The font size when the text fits. */
  size: number;
}

/**
 * Text in a fixed slot. It shrinks to fit, and follows the system text scale as far as it fits.
 * `adjustsFontSizeToFit` cannot serve here: on several lines it breaks inside a word.
 */
export function FittedText({ width, height, size, ...textProps }: FittedTextProps): ReactElement {
  const fittingSize = getFittingFontSize(textProps.children, width, height);
  const fontSize = Math.min(size, fittingSize);
  return (
    <View style={[styles.slot, { width, height }]}>
      <ThemedText
        size={fontSize}
        maxFontScale={Math.min(MAX_FONT_SCALE, fittingSize / fontSize)}
        {...textProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center' },
});
