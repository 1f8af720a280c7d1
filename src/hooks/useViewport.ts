import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const TABLET_MIN_SIDE = 600;
const TABLET_SCALE = 1.25;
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
    scale: Math.min(width, height) >= TABLET_MIN_SIDE ? TABLET_SCALE : 1,
  };
}
