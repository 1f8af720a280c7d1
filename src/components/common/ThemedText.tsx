import { useContext, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { colors, fonts, fontSizes, LINE_HEIGHT_RATIO, MAX_FONT_SCALE } from '../../config/theme';
import { FontScaleContext } from './FontScaleProvider';

export interface ThemedTextProps extends TextProps {
  size?: keyof typeof fontSizes | number;
  weight?: keyof typeof fonts;
  color?: string;
  align?: TextStyle['textAlign'];
  maxFontScale?: number;
}

export function ThemedText({
  size = 'body',
  weight = 'extraBold',
  color = colors.text,
  align,
  maxFontScale = MAX_FONT_SCALE,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  // Scaled here, because Android applies `maxFontSizeMultiplier` to the size but not the line height.
  const fontScale = Math.min(useContext(FontScaleContext), maxFontScale);
  const fontSize = (typeof size === 'number' ? size : fontSizes[size]) * fontScale;
  const fontStyle = {
    color,
    fontFamily: fonts[weight],
    fontSize,
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO),
    textAlign: align,
  };
  return <Text allowFontScaling={false} style={[fontStyle, style]} {...textProps} />;
}

/** Secondary text. */
export function MutedText(props: ThemedTextProps): ReactElement {
  return <ThemedText size="caption" weight="semiBold" color={colors.mutedText} {...props} />;
}

/** A numeral, letter or sign that is part of a picture, and so is sized by the layout alone. */
export function GlyphText(props: ThemedTextProps): ReactElement {
  return <ThemedText weight="black" align="center" maxFontScale={1} {...props} />;
}
