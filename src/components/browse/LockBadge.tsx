import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, shadows, spacing } from '../../config/theme';
import { interfaceImages } from '../../content/interfaceImages';
import { Circle } from '../common/Circle';
import { Picture } from '../common/Picture';

interface LockBadgeProps {
  size: number;
}

/** Marks a tile whose later cards are locked. */
export function LockBadge({ size }: LockBadgeProps): ReactElement {
  return (
    <Circle size={size} color={colors.white} style={styles.badge} testID="lock-badge">
      <Picture assetId={interfaceImages.padlock} size={size * 0.62} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.small,
    right: spacing.small,
    boxShadow: shadows.badge,
  },
});
