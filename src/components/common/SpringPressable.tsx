import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useFocusedPress } from '../../hooks/useFocusedPress';

const PRESSED_SCALE = 0.94;
const PRESS_SPRING = { duration: 120, dampingRatio: 1 };
const RELEASE_SPRING = { duration: 320, dampingRatio: 0.45 };

interface SpringPressableProps {
  label: string;
  onPress: () => void;
  onPressIn?: () => void;
  isDisabled?: boolean;
  testID?: string;
  children: ReactNode;
}

/**
 * What a child taps. It squashes under the finger and springs back. Gesture Handler's button
 * accepts a tap beside a resting finger and after a long hold.
 */
export function SpringPressable({
  label,
  onPress,
  onPressIn,
  isDisabled = false,
  testID,
  children,
}: SpringPressableProps): ReactElement {
  const handlePress = useFocusedPress(onPress);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Touchable
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityState={{ disabled: isDisabled }}
      disabled={isDisabled}
      // An exclusive button ignores a tap while another finger is on the screen.
      exclusive={false}
      touchSoundDisabled
      testID={testID}
      onPress={handlePress}
      onPressIn={() => {
        onPressIn?.();
        scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING));
      }}
      onPressOut={() => scale.set(withSpring(1, RELEASE_SPRING))}
    >
      <Animated.View
        needsOffscreenAlphaCompositing={isDisabled}
        style={[isDisabled && styles.disabled, scaleStyle]}
      >
        {children}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
