import { useEffect, useReducer, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';
import type {
  PagerViewOnPageSelectedEvent,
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

  function handlePageSelected({ nativeEvent }: PagerViewOnPageSelectedEvent): void {
    nativePageIndexRef.current = nativeEvent.position;
    if (hasDraggedRef.current) {
      onPageSelected(nativeEvent.position);
      // Slides back if the parent keeps its `pageIndex`.
      requestSync();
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
      onPageSelected={handlePageSelected}
      onPageScrollStateChanged={handleScrollStateChanged}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
