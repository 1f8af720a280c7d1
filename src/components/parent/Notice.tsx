import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radii, spacing, targetSizes } from '../../config/theme';
import { Icon, type IconName } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';

const TONES = {
  info: { icon: 'info', color: colors.primaryText, backgroundColor: colors.primaryTint },
  success: { icon: 'checkCircle', color: colors.successText, backgroundColor: colors.successTint },
  error: { icon: 'warning', color: colors.error, backgroundColor: colors.errorTint },
} as const;

export type NoticeTone = keyof typeof TONES;

interface NoticeProps {
  tone: NoticeTone;
  message: string;
  icon?: IconName;
  /** An action at the right. */
  children?: ReactNode;
}

/** A result or a failure, which screen readers announce. */
export function Notice({ tone, message, icon, children }: NoticeProps): ReactElement {
  const { color, backgroundColor } = TONES[tone];
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View testID="notice" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon ?? TONES[tone].icon} size={22} color={color} />
      <ThemedText size="caption" color={color} style={styles.message}>
        {message}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: targetSizes.parent,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.small },
});
