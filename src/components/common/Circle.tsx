import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../config/theme';

interface CircleProps {
  size: number;
  color: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

/** A filled circle that centers its content. */
export function Circle({ size, color, style, testID, children }: CircleProps): ReactElement {
  return (
    <View
      testID={testID}
      style={[styles.circle, { width: size, height: size, backgroundColor: color }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
