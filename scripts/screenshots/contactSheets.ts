import { chunk } from 'es-toolkit/array';
import sharp from 'sharp';

const SHEET_SIZE = { width: 2600, height: 1950 };
const GAP = 10;

/** Tiles the screenshots `imagePaths`, each of `size`, into `<outputPrefix>-<number>.png`. */
export async function writeContactSheets(
  imagePaths: string[],
  size: { width: number; height: number },
  outputPrefix: string,
): Promise<void> {
  const cellWidth = size.width + GAP;
  const cellHeight = size.height + GAP;
  const columnCount = Math.max(3, Math.floor(SHEET_SIZE.width / cellWidth));
  const rowCount = Math.max(2, Math.floor(SHEET_SIZE.height / cellHeight));
  for (const [sheetIndex, sheetPaths] of chunk(imagePaths, columnCount * rowCount).entries()) {
    const width = Math.min(columnCount, sheetPaths.length) * cellWidth;
    const height = Math.ceil(sheetPaths.length / columnCount) * cellHeight;
    await sharp({ create: { width, height, channels: 3, background: 'gray' } })
      .composite(
        sheetPaths.map((input, index) => ({
          input,
          left: (index % columnCount) * cellWidth,
          top: Math.floor(index / columnCount) * cellHeight,
        })),
      )
      .toFile(`${outputPrefix}-${sheetIndex + 1}.png`);
  }
}
