import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { durationsMs } from '../../config/durations';
import { interfaceImages } from '../../content/interfaceImages';
import { useLoopProgress } from '../../hooks/useLoopProgress';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';

interface PointingHandProps {
  size: number;
}

/** Shows an idle child where to tap. */
export function PointingHand({ size }: PointingHandProps): ReactElement {
  const tap = useLoopProgress({ durationMs: durationsMs.hintPulse, motion: 'swing' });
  const tapStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: '-25deg' }, { translateY: -0.25 * size * tap.get() }],
  }));
  return (
    <Animated.View
      style={[layoutStyles.decoration, styles.corner, tapStyle]}
      testID="pointing-hand"
    >
      <Picture assetId={interfaceImages.pointingHand} size={size} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  corner: { right: '6%', bottom: 0 },
});
