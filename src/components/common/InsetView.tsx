import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the part of a full-window parent that is inside the safe-area insets. */
export function InsetView({ style, ...viewProps }: ViewProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const margins = { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left };
  return <View style={[styles.fill, margins, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
