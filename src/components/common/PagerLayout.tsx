import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, targetSizes } from '../../config/theme';
import { useViewport, type Viewport } from '../../hooks/useViewport';
import type { Size } from './gridLayout';
import { layoutStyles } from './layoutStyles';
import { RoundButton } from './RoundButton';

const MAX_PAGE_WIDTH = 940;
const MAX_PAGE_HEIGHT_RATIO = 1.4;
const WRIST_REST_MIN_HEIGHT = 700;

interface PagerLayoutProps {
  previousLabel: string;
  nextLabel: string;
  /** An arrow without a handler is disabled. */
  onPrevious: (() => void) | null;
  onNext: (() => void) | null;
  /** The arrows' testIDs are `previous-<pageName>` and `next-<pageName>`. */
  pageName: string;
  indicator?: ReactElement;
  /** The pager. */
  children: ReactNode;
}

/** Wrists rest on the bottom edge, so the arrows stay above it where the height allows. */
function getBottomMargin({ height, scale }: Viewport): number {
  return height >= WRIST_REST_MIN_HEIGHT ? spacing.huge * scale : spacing.small;
}

/** Returns the size of a page's content when `usedHeight` of the viewport is above the pager. */
export function getPageSize(viewport: Viewport, usedHeight: number): Size {
  const { width, height, isWide, scale } = viewport;
  const arrowSpace = (targetSizes.child + spacing.tiny) * scale;
  const sideMargin = spacing.screen * scale + (isWide ? arrowSpace + spacing.medium * scale : 0);
  const verticalMargins =
    getBottomMargin(viewport) + spacing.screen * scale + (isWide ? 0 : arrowSpace);
  const pageWidth = Math.min(MAX_PAGE_WIDTH, width - 2 * sideMargin);
  const freeHeight = height - usedHeight - verticalMargins;
  return { width: pageWidth, height: Math.min(freeHeight, pageWidth * MAX_PAGE_HEIGHT_RATIO) };
}

/** Fills the rest of a screen with a pager and its arrows: below it, or beside it in a wide window. */
export function PagerLayout({
  previousLabel,
  nextLabel,
  onPrevious,
  onNext,
  pageName,
  indicator,
  children,
}: PagerLayoutProps): ReactElement {
  const viewport = useViewport();
  const { isWide, scale } = viewport;
  return (
    <View style={[layoutStyles.fill, { marginBottom: getBottomMargin(viewport) }]}>
      {children}
      <View
        style={[
          styles.arrows,
          isWide && StyleSheet.absoluteFill,
          { paddingHorizontal: spacing.screen * scale },
        ]}
      >
        <RoundButton
          label={previousLabel}
          icon="arrowLeft"
          testID={`previous-${pageName}`}
          isDisabled={onPrevious === null}
          onPress={() => onPrevious?.()}
        />
        {!isWide && indicator}
        <RoundButton
          label={nextLabel}
          icon="arrowRight"
          testID={`next-${pageName}`}
          isDisabled={onNext === null}
          onPress={() => onNext?.()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  arrows: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
