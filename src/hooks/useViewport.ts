import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const TABLET_MIN_SIDE = 600;
const PHONE_SCALES = { scale: 1, displayScale: 1 };
const TABLET_SCALES = { scale: 1.25, displayScale: 1.55 };
const SHORT_WINDOW_MAX_HEIGHT = 500;

/** The window inside its safe-area insets. */
export interface Viewport {
  width: number;
  height: number;
  isWide: boolean;
  /** A wide window with room for one header row only. */
  isShort: boolean;
  /** Multiplies the size of controls, gaps and text on child screens. */
  scale: number;
  /** Multiplies display text and wide margins, which grow more than controls do. */
  displayScale: number;
}

export function useViewport(): Viewport {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const width = frame.width - insets.left - insets.right;
  const height = frame.height - insets.top - insets.bottom;
  const isWide = width > height;
  return {
    width,
    height,
    isWide,
    isShort: isWide && height < SHORT_WINDOW_MAX_HEIGHT,
    ...(Math.min(width, height) >= TABLET_MIN_SIDE ? TABLET_SCALES : PHONE_SCALES),
  };
}
