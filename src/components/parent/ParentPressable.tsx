import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { targetSizes } from '../../config/theme';
import { useFocusedPress } from '../../hooks/useFocusedPress';

export interface ParentControlProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  testID?: string;
}

interface ParentPressableProps
  extends
    ParentControlProps,
    Pick<PressableProps, 'role' | 'aria-checked' | 'aria-busy' | 'aria-expanded'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What a parent taps. It dims while pressed. */
export function ParentPressable({
  label,
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}: ParentPressableProps): ReactElement {
  const handlePress = useFocusedPress(onPress);
  const isFaded = isDisabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      needsOffscreenAlphaCompositing
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isFaded && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: targetSizes.parent, minHeight: targetSizes.parent, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
