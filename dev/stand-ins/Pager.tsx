import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { PagerProps } from '../../src/services/nativeViews';

const DRAG_SLOP = 16;
const MIN_SWIPE_DISTANCE = 60;
const SLIDE_TIMING = { duration: 260 };
/** One full-width column per page. */
const STRIP_STYLE: object = {
  display: 'grid',
  gridAutoFlow: 'column',
  gridAutoColumns: '100%',
  gridAutoRows: '100%',
};

export function Pager({ pageIndex, onPageSelected, children }: PagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const position = useSharedValue(pageIndex);
  useEffect(() => position.set(withTiming(pageIndex, SLIDE_TIMING)), [pageIndex, position]);

  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    onUpdate: event => position.set(pageIndex - event.translationX / width),
    onDeactivate: event => {
      position.set(withTiming(pageIndex, SLIDE_TIMING));
      const targetIndex = pageIndex - Math.sign(event.translationX);
      if (Math.abs(event.translationX) >= MIN_SWIPE_DISTANCE && targetIndex in children) {
        onPageSelected(targetIndex);
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${-100 * position.get()}%` }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View style={styles.window}>
        <Animated.View style={[StyleSheet.absoluteFill, STRIP_STYLE, slideStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Shows the crash fallback as soon as a card or the album opens. */
export function CrashingPager(): never {
  throw new Error('Cannot render the pager: pager=crash');
}

const styles = StyleSheet.create({
  // CSS `clip`, unlike `hidden`, keeps the browser from scrolling a focused neighbor into view.
  window: { flex: 1, overflow: 'clip' as 'hidden' },
});
