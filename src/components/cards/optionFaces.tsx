import { range } from 'es-toolkit/math';
import { colors, EDGE_HEIGHT } from '../../config/theme';
import { getPictureAssetId } from '../../content/assetIds';
import { Circle } from '../common/Circle';
import { Grid } from '../common/Grid';
import type { Size } from '../common/gridLayout';
import { Picture } from '../common/Picture';
import { GlyphText } from '../common/ThemedText';
import type { OptionFace } from './OptionGrid';

/** A picture fills more of a tile below this size, to stay recognizable. */
const SMALL_TILE_SIDE = 130;

export function createPictureFace(wordId: string, label: string, cell: Size): OptionFace {
  const side = Math.min(cell.width, cell.height - EDGE_HEIGHT);
  const size = side * (side < SMALL_TILE_SIDE ? 0.94 : 0.82);
  return {
    label,
    isColored: false,
    content: <Picture assetId={getPictureAssetId(wordId)} size={size} />,
  };
}

/** Returns the face of a numeral or a letter, with `dotCount` dots beneath it. */
export function createGlyphFace(text: string, cell: Size, dotCount: number = 0): OptionFace {
  const fontSize = Math.min(
    cell.height * (dotCount > 0 ? 0.46 : 0.56),
    (cell.width * 1.35) / Math.max(2.35, text.length),
  );
  const dotSize = Math.min(cell.width, cell.height) * 0.115;
  const content = (
    <>
      <GlyphText size={fontSize}>{text}</GlyphText>
      {dotCount > 0 && (
        <Grid columnCount={dotCount} gap={dotSize * 0.35}>
          {range(dotCount).map(dotIndex => (
            <Circle
              key={dotIndex}
              size={dotSize}
              color={colors.text}
              style={{ marginBottom: dotSize * 0.8 }}
            />
          ))}
        </Grid>
      )}
    </>
  );
  return { label: text, isColored: true, content };
}
