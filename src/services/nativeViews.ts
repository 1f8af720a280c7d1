import type { ComponentType, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { GradientColors } from '../config/bandThemes';

/** A controlled horizontal pager that fills its parent. */
export interface PagerProps {
  /** The pager slides to this page whenever it changes. */
  pageIndex: number;
  /** Reports the page that a swipe selected, possibly more than once. */
  onPageSelected: (pageIndex: number) => void;
  /** One keyed `View` per page. Remount the pager to change their count. */
  children: ReactElement[];
}

/** A top-to-bottom gradient. It is a background and takes no children. */
export interface GradientProps {
  colors: GradientColors;
  style: StyleProp<ViewStyle>;
}

/** The native-only views that `<App>` renders. */
export interface NativeViews {
  Pager: ComponentType<PagerProps>;
  Gradient: ComponentType<GradientProps>;
}
