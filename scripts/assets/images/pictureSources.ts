import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { icons as noto } from '@iconify-json/noto';
import notoIconNames from '../../../assets/source/noto-icons.json';
import { sourceDirectory } from '../../paths';

const NOTO_REFERENCE_PATTERN = /(?<=href="#noto-)[a-z0-9-]+/g;

const notoNamesByPictureId: Partial<Record<string, string>> = notoIconNames;

/** Returns the text of the file at `relativePath` under assets/source. */
export function readSourceFile(relativePath: string): string {
  return readFileSync(path.join(sourceDirectory, relativePath), 'utf8');
}

function getNotoMarkup(notoName: string, pictureId: string): string {
  const icon = noto.icons[notoName];
  if (icon === undefined) {
    throw new Error(`Unknown Noto icon "${notoName}" in pictureId "${pictureId}"`);
  }
  return icon.body;
}

/** Returns the children of `drawingSvg`, with a definition of each Noto icon that they reference. */
function getDrawingMarkup(drawingSvg: string, pictureId: string): string {
  const notoNames = new Set(drawingSvg.match(NOTO_REFERENCE_PATTERN));
  const definitions = [...notoNames].map(
    notoName => `<g id="noto-${notoName}">${getNotoMarkup(notoName, pictureId)}</g>`,
  );
  const children = drawingSvg.replace(/^<svg[^>]*>|<\/svg>\s*$/g, '');
  return `<defs>${definitions.join('')}</defs>${children}`;
}

/** Returns the SVG elements of `pictureId`, in a 128-unit coordinate system. */
export function readPictureMarkup(pictureId: string): string {
  const drawingPath = `pictures/${pictureId}.svg`;
  if (existsSync(path.join(sourceDirectory, drawingPath))) {
    return getDrawingMarkup(readSourceFile(drawingPath), pictureId);
  }
  const notoName = notoNamesByPictureId[pictureId];
  if (notoName === undefined) {
    throw new Error(
      `No source for pictureId "${pictureId}": ` +
        `add assets/source/${drawingPath} or an entry in assets/source/noto-icons.json`,
    );
  }
  return getNotoMarkup(notoName, pictureId);
}
