import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing, targetSizes } from '../../config/theme';
import { ButtonFace, type ButtonFaceProps } from '../common/ButtonFace';
import { Circle } from '../common/Circle';
import { Icon, type IconName } from '../common/Icon';
import { ThemedText, type ThemedTextProps } from '../common/ThemedText';
import { ParentPressable, type ParentControlProps } from './ParentPressable';

interface ActionButtonProps extends ParentControlProps, Pick<ButtonFaceProps, 'tone' | 'isBusy'> {}

interface TextButtonProps extends ParentControlProps, Pick<ThemedTextProps, 'size'> {
  isBusy?: boolean;
}

interface IconButtonProps extends ParentControlProps {
  icon: IconName;
  size?: number;
}

export function ActionButton({ tone, isBusy, ...controlProps }: ActionButtonProps): ReactElement {
  return (
    <ParentPressable {...controlProps} aria-busy={isBusy}>
      <ButtonFace label={controlProps.label} tone={tone} isBusy={isBusy} />
    </ParentPressable>
  );
}

export function TextButton({ size, isBusy, ...controlProps }: TextButtonProps): ReactElement {
  return (
    <ParentPressable {...controlProps} aria-busy={isBusy} style={styles.textButton}>
      {isBusy && <ActivityIndicator color={colors.primaryText} aria-hidden />}
      <ThemedText size={size} color={colors.primaryText} align="center">
        {controlProps.label}
      </ThemedText>
    </ParentPressable>
  );
}

export function IconButton({
  icon,
  size = targetSizes.parent,
  ...controlProps
}: IconButtonProps): ReactElement {
  return (
    <ParentPressable {...controlProps}>
      <Circle size={size} color={colors.white} style={styles.outline}>
        <Icon name={icon} size={size * 0.45} />
      </Circle>
    </ParentPressable>
  );
}

const styles = StyleSheet.create({
  textButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  outline: { borderWidth: 1.5, borderColor: colors.parentBorder },
});
