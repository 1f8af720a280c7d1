import path from 'node:path';
import { isListenCardImage } from './imageAssetIds';
import { readPictureMarkup, readSourceFile } from './pictureSources';

export interface VectorImage {
  svg: string;
  /** The output width. The height follows from the view box. */
  widthPx: number;
  /** Whether to move the subject to the center. Noto aligns vehicles with the bottom edge. */
  shouldCenter: boolean;
}

const PICTURE_VIEW_BOX = '-2 -2 132 132';
/** Has a margin for the sticker outline. */
const STICKER_VIEW_BOX = '-14 -14 156 156';
const SHADOW_COLOR = '#22264B';
const SILHOUETTE_COLOR = '#E3D7BC';

/** Nested in `<defs>`, the SVG file `fileName` draws nothing and only defines `filterId`. */
function applyFilter(markup: string, fileName: string, filterId: string): string {
  return `<defs>${readSourceFile(fileName)}</defs><g filter="url(#${filterId})">${markup}</g>`;
}

function readClayMarkup(pictureId: string): string {
  return applyFilter(readPictureMarkup(pictureId), 'clay-filter.svg', 'clay');
}

function readStickerMarkup(pictureId: string): string {
  return applyFilter(readClayMarkup(pictureId), 'sticker-filter.svg', 'sticker-outline');
}

function readFlatMarkup(pictureId: string, color: string): string {
  return `
    <filter id="flat-color" color-interpolation-filters="sRGB">
      <feFlood flood-color="${color}"/>
      <feComposite in2="SourceAlpha" operator="in"/>
    </filter>
    <g filter="url(#flat-color)">${readClayMarkup(pictureId)}</g>`;
}

function createSquareImage(markup: string, viewBox: string, widthPx: number): VectorImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${markup}</svg>`;
  return { svg, widthPx, shouldCenter: true };
}

/** Returns the SVG document and the size of `assetId`, which has the form `<variant>/<pictureId>`. */
export function composeImage(assetId: string): VectorImage {
  const { dir: variant, base: pictureId } = path.posix.parse(assetId);
  switch (variant) {
    case 'pictures': {
      const widthPx = isListenCardImage(assetId) ? 1024 : 640;
      return createSquareImage(readClayMarkup(pictureId), PICTURE_VIEW_BOX, widthPx);
    }
    case 'icons':
      return createSquareImage(readClayMarkup(pictureId), PICTURE_VIEW_BOX, 288);
    case 'thumbnails':
      return createSquareImage(readClayMarkup(pictureId), PICTURE_VIEW_BOX, 144);
    case 'shadows':
      return createSquareImage(readFlatMarkup(pictureId, SHADOW_COLOR), PICTURE_VIEW_BOX, 640);
    case 'stickers':
      return createSquareImage(readStickerMarkup(pictureId), STICKER_VIEW_BOX, 640);
    case 'silhouettes':
      return createSquareImage(readFlatMarkup(pictureId, SILHOUETTE_COLOR), STICKER_VIEW_BOX, 320);
    case 'tuki':
      return { svg: readSourceFile(`${assetId}.svg`), widthPx: 828, shouldCenter: false };
    case 'scenes':
      return { svg: readSourceFile(`${assetId}.svg`), widthPx: 2800, shouldCenter: false };
    default:
      throw new Error(`Unknown variant "${variant}" in image assetId "${assetId}"`);
  }
}
