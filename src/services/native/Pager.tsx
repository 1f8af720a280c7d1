import { useEffect, useReducer, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';
import type {
  PagerViewOnPageScrollEvent,
  PagerViewRef,
  PageScrollStateChangedNativeEvent,
} from 'react-native-pager-view';
import type { PagerProps } from '../nativeViews';

export function Pager({ pageIndex, onPageSelected, children }: PagerProps): ReactElement {
  const pagerRef = useRef<PagerViewRef>(null);
  const nativePageIndexRef = useRef(pageIndex);
  // The native selection event also fires on mount and, possibly late, for every `setPage`. It
  // stands for a swipe only if a drag began after the latest `setPage`.
  const hasDraggedRef = useRef(false);
  const [syncCount, requestSync] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (nativePageIndexRef.current !== pageIndex) {
      hasDraggedRef.current = false;
      pagerRef.current?.setPage(pageIndex);
    }
  }, [pageIndex, syncCount]);

  function selectPage(selectedIndex: number): void {
    nativePageIndexRef.current = selectedIndex;
    if (hasDraggedRef.current) {
      onPageSelected(selectedIndex);
      // Slides back if the parent keeps its `pageIndex`.
      requestSync();
    }
  }

  // Android selects only a settled page, so consecutive swipes would reach unmounted content.
  function handlePageScroll({ nativeEvent }: PagerViewOnPageScrollEvent): void {
    const scrollPosition = nativeEvent.position + nativeEvent.offset;
    if (hasDraggedRef.current && Math.abs(scrollPosition - nativePageIndexRef.current) > 1) {
      selectPage(Math.round(scrollPosition));
    }
  }

  function handleScrollStateChanged({ nativeEvent }: PageScrollStateChangedNativeEvent): void {
    if (nativeEvent.pageScrollState === 'dragging') {
      hasDraggedRef.current = true;
    } else if (nativeEvent.pageScrollState === 'idle') {
      // A touch can interrupt `setPage` and leave the pager on another page.
      requestSync();
    }
  }

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={pageIndex}
      onPageSelected={event => selectPage(event.nativeEvent.position)}
      onPageScroll={handlePageScroll}
      onPageScrollStateChanged={handleScrollStateChanged}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
