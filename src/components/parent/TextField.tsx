import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  colors,
  fonts,
  fontSizes,
  MAX_FONT_SCALE,
  radii,
  spacing,
  targetSizes,
} from '../../config/theme';
import { Icon, type IconName } from '../common/Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  icon?: IconName;
  hasError?: boolean;
  /** A control at the right end. */
  children?: ReactNode;
}

export function TextField({
  label,
  icon,
  hasError = false,
  children,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon && <Icon name={icon} size={20} color={colors.mutedText} />}
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.mutedText}
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.medium,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.white,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: targetSizes.parent,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: fontSizes.body,
  },
});
