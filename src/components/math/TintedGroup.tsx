import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import type { Size } from '../common/gridLayout';

export const GROUP_GAP = spacing.small;
export const GROUP_PADDING = 6;

interface GroupRowProps extends Size {
  label?: string;
  /** Joins the groups into one whole. */
  color?: string;
  children: ReactNode;
}

interface TintedGroupProps {
  color: string;
  children: ReactNode;
}

/** A row that its tinted groups fill. */
export function GroupRow({ width, height, label, color, children }: GroupRowProps): ReactElement {
  return (
    <View
      accessible={label !== undefined}
      aria-label={label}
      style={[
        styles.row,
        color !== undefined && styles.joined,
        { width, height, backgroundColor: color },
      ]}
    >
      {children}
    </View>
  );
}

export function TintedGroup({ color, children }: TintedGroupProps): ReactElement {
  return <View style={[styles.group, { backgroundColor: color }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GROUP_GAP, borderRadius: radii.panel },
  joined: { padding: GROUP_GAP },
  group: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    padding: GROUP_PADDING,
    borderRadius: radii.panel,
  },
});
