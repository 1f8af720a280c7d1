import { clamp } from 'es-toolkit/math';
import { spacing } from '../../config/theme';
import type { Viewport } from '../../hooks/useViewport';
import type { Size } from '../common/gridLayout';

/** Part of the viewport height above this value is left free below the tiles. */
const COMPACT_HEIGHT = 540;

/** Returns the area for tiles between a header of `headerHeight` and the scene's ground. */
export function getTileArea({ width, height, displayScale }: Viewport, headerHeight: number): Size {
  const groundHeight = clamp(
    (height - COMPACT_HEIGHT) * 0.45,
    spacing.screen,
    Math.max(spacing.screen, height * 0.14),
  );
  return {
    width: width - 2 * spacing.screen * displayScale,
    height: height - headerHeight - groundHeight,
  };
}
