import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

export const POP_SPRING = { duration: 420, dampingRatio: 0.55 };

interface PopInProps {
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Springs its content from nothing to full size on mount. */
export function PopIn({ delayMs = 0, style, children }: PopInProps): ReactElement {
  const scale = useSharedValue(0);
  useEffect(() => scale.set(withDelay(delayMs, withSpring(1, POP_SPRING))), [delayMs, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
}
