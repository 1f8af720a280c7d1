import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../config/theme';
import { bands } from '../../content/catalog';
import type { Band } from '../../content/types';
import { useViewport } from '../../hooks/useViewport';
import { Grid } from '../common/Grid';
import { divideLength, type Size } from '../common/gridLayout';
import { layoutStyles } from '../common/layoutStyles';
import { BandTile } from './BandTile';

const BAND_KINDS = ['age', 'math'] as const;
const TILE_GAP = 11;
const MAX_TILE_HEIGHT_RATIO = 1.52;
const MAX_TILE_WIDTH_RATIO = 0.95;

interface BandGridProps {
  area: Size;
  onOpen: (band: Band) => void;
}

/** The age bands, then the math bands on a row of their own. */
export function BandGrid({ area, onOpen }: BandGridProps): ReactElement {
  const { isWide, scale, displayScale } = useViewport();
  const columnCount = isWide ? 6 : 3;
  const gap = TILE_GAP * displayScale;
  const kindGap = gap + spacing.small * scale;
  const freeWidth = divideLength(area.width, columnCount, gap);
  const freeHeight = divideLength(
    area.height - (kindGap - gap),
    Math.ceil(bands.length / columnCount),
    gap,
  );
  const width = Math.min(freeWidth, freeHeight * MAX_TILE_WIDTH_RATIO);
  const height = Math.min(freeHeight, freeWidth * MAX_TILE_HEIGHT_RATIO);

  return (
    <View style={[layoutStyles.centered, { height: area.height, gap: kindGap }]}>
      {BAND_KINDS.map(kind => (
        <Grid key={kind} columnCount={columnCount} gap={gap}>
          {bands
            .filter(band => band.kind === kind)
            .map(band => (
              <BandTile key={band.id} band={band} width={width} height={height} onOpen={onOpen} />
            ))}
        </Grid>
      ))}
    </View>
  );
}
