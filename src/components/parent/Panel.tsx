import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../config/theme';

interface PanelProps {
  children: ReactNode;
}

/** A white panel with a divider between its children. */
export function Panel({ children }: PanelProps): ReactElement {
  return (
    <View style={styles.panel}>
      {Children.toArray(children).map((child, childIndex) => (
        <View key={childIndex} style={childIndex > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** A padded child of a panel. */
export function PanelSection({ children }: PanelProps): ReactElement {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.screen,
    borderRadius: radii.panel,
    borderWidth: 1.5,
    borderColor: colors.parentBorder,
    backgroundColor: colors.white,
  },
  divided: { borderTopWidth: 1, borderColor: colors.parentBorder },
  section: { gap: 10, paddingVertical: spacing.medium },
});
