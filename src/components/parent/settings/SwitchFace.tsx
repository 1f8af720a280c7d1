import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../../../config/theme';
import { Circle } from '../../common/Circle';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const SLIDE_DURATION_MS = 150;

interface SwitchFaceProps {
  isOn: boolean;
}

/** The appearance of a switch. The whole row around it is the touch target. */
export function SwitchFace({ isOn }: SwitchFaceProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: SLIDE_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.inputBorder }]}>
      <Animated.View style={thumbStyle}>
        <Circle size={THUMB_SIZE} color={colors.white} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    alignItems: 'flex-start',
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
});
