import { range } from 'es-toolkit/math';
import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNativeViews } from '../../services/nativeViewsContext';
import { layoutStyles } from './layoutStyles';

interface WindowedPagerProps {
  pageCount: number;
  pageIndex: number;
  /** Called when a swipe selects another page. */
  onSwipe: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
}

/** A pager that mounts at most three pages: the current one and, after it is shown, its neighbors. */
export function WindowedPager({
  pageCount,
  pageIndex,
  onSwipe,
  renderPage,
}: WindowedPagerProps): ReactElement {
  const { Pager } = useNativeViews();
  const deferredIndex = useDeferredValue<number | null>(pageIndex, null);
  const emptyPages = useMemo(
    () => range(pageCount).map(index => <View key={index} collapsable={false} />),
    [pageCount],
  );

  function isMounted(index: number): boolean {
    if (deferredIndex === null || Math.abs(pageIndex - deferredIndex) > 1) {
      return index === pageIndex;
    }
    return Math.abs(index - deferredIndex) <= 1;
  }

  function handlePageSelected(selectedIndex: number): void {
    if (selectedIndex !== pageIndex) {
      onSwipe(selectedIndex);
    }
  }

  function renderMountedPage(index: number): ReactElement {
    const isNeighbor = index !== pageIndex;
    return (
      <View
        key={index}
        collapsable={false}
        aria-hidden={isNeighbor}
        style={[layoutStyles.centeredFill, isNeighbor && styles.inactive]}
      >
        {renderPage(index)}
      </View>
    );
  }

  return (
    <Pager key={pageCount} pageIndex={pageIndex} onPageSelected={handlePageSelected}>
      {emptyPages.map((emptyPage, index) =>
        isMounted(index) ? renderMountedPage(index) : emptyPage,
      )}
    </Pager>
  );
}

const styles = StyleSheet.create({
  inactive: { pointerEvents: 'none' },
});
