import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredFill: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  horizontal: { flexDirection: 'row' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  /** Floats above its parent and lets touches through. */
  decoration: { position: 'absolute', pointerEvents: 'none' },
});
