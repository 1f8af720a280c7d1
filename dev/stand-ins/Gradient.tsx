import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../src/services/nativeViews';

export function Gradient({ colors, style }: GradientProps): ReactElement {
  const cssStyle = { backgroundImage: `linear-gradient(${colors.join(', ')})` } as ViewStyle;
  return <View style={[style, cssStyle]} />;
}
