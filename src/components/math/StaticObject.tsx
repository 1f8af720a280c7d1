import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';

export const SUBTRACTED_OPACITY = 0.35;

interface StaticObjectProps {
  assetId: string;
  size: number;
  /** A subtracted object is faded and struck through. */
  isSubtracted: boolean;
}

export function StaticObject({ assetId, size, isSubtracted }: StaticObjectProps): ReactElement {
  return (
    <View style={[layoutStyles.centered, { width: size, height: size }]}>
      <Picture assetId={assetId} size={size * 0.9} style={isSubtracted && styles.faded} />
      {isSubtracted && (
        <View style={[styles.strike, { width: size * 0.98, height: Math.max(3, size * 0.07) }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: SUBTRACTED_OPACITY },
  strike: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.secondOperand,
    transform: [{ rotate: '-45deg' }],
  },
});
