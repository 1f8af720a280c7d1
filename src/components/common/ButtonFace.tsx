import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, EDGE_HEIGHT, fontSizes, MAX_FONT_SCALE, radii, spacing } from '../../config/theme';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

const TONES = {
  primary: { fill: colors.primary, edgeColor: colors.primaryEdge, textColor: colors.white },
  secondary: { fill: colors.secondary, edgeColor: colors.secondaryEdge, textColor: colors.text },
  neutral: { fill: colors.primaryTint, edgeColor: colors.whiteEdge, textColor: colors.primaryText },
  destructive: { fill: colors.error, edgeColor: colors.errorEdge, textColor: colors.white },
};

const SIZES = {
  parent: { minHeight: 50, fontSize: fontSizes.body, maxFontScale: MAX_FONT_SCALE },
  child: { minHeight: 62, fontSize: fontSizes.subtitle, maxFontScale: 1 },
};

export interface ButtonFaceProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  audience?: keyof typeof SIZES;
  isBusy?: boolean;
}

/** The appearance of a wide button, for a child's or a parent's pressable. */
export function ButtonFace({
  label,
  icon,
  tone = 'primary',
  audience = 'parent',
  isBusy = false,
}: ButtonFaceProps): ReactElement {
  const { fill, edgeColor, textColor } = TONES[tone];
  const { minHeight, fontSize, maxFontScale } = SIZES[audience];
  return (
    <View style={[styles.edge, { backgroundColor: edgeColor }]}>
      <View style={[styles.face, { minHeight, backgroundColor: fill }]}>
        {isBusy && <ActivityIndicator color={textColor} aria-hidden />}
        {icon && <Icon name={icon} size={fontSize * 1.35} color={textColor} />}
        <ThemedText
          size={fontSize}
          maxFontScale={maxFontScale}
          color={textColor}
          align="center"
          style={styles.label}
        >
          {label}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderRadius: radii.panel, paddingBottom: EDGE_HEIGHT - 1 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: radii.panel,
  },
  label: { flexShrink: 1 },
});
