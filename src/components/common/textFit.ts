import { sumBy } from 'es-toolkit/math';
import { LINE_HEIGHT_RATIO } from '../../config/theme';
import { glyphWidthsEm } from '../../content/generated/glyphWidths';

const MIN_FONT_SIZE = 11;

/** Returns the width of `text` in the heaviest font. An unlisted character counts as one em. */
function getWidthEm(text: string): number {
  return sumBy([...text], character => glyphWidthsEm[character] ?? 1);
}

const SPACE_WIDTH_EM = getWidthEm(' ');

/** Returns Infinity when a word is wider than a line. */
function countLines(wordWidthsEm: number[], lineWidthEm: number): number {
  let lineCount = 0;
  let freeWidthEm = 0;
  for (const wordWidthEm of wordWidthsEm) {
    if (wordWidthEm > lineWidthEm) {
      return Infinity;
    }
    if (wordWidthEm > freeWidthEm) {
      lineCount += 1;
      freeWidthEm = lineWidthEm;
    }
    freeWidthEm -= wordWidthEm + SPACE_WIDTH_EM;
  }
  return lineCount;
}

/** Returns the largest font size at which `text` fits `width` and `height` with no word broken. */
export function getFittingFontSize(text: string, width: number, height: number): number {
  const wordWidthsEm = text.split(' ').map(getWidthEm);
  let fontSize = Math.floor(height / LINE_HEIGHT_RATIO);
  while (
    fontSize > MIN_FONT_SIZE &&
    countLines(wordWidthsEm, width / fontSize) * Math.ceil(fontSize * LINE_HEIGHT_RATIO) > height
  ) {
    fontSize -= 1;
  }
  return Math.max(MIN_FONT_SIZE, fontSize);
}
