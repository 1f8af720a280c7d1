import { sumBy } from 'es-toolkit/math';
import { LINE_HEIGHT_RATIO } from '../../config/theme';

const MIN_FONT_SIZE = 11;
const SPACE_WIDTH_EM = 0.29;

/** Returns an estimate, rounded up, of a character's width in Nunito Black. */
function getCharacterWidthEm(character: string): number {
  if (/[ijl!.,'’:I]/.test(character)) {
    return 0.33;
  }
  if (/[frt-]/.test(character)) {
    return 0.44;
  }
  if (/[MWЖМФШЩЫЮ]/.test(character)) {
    return 1.14;
  }
  if (/[mwжмфшщыю]/.test(character)) {
    return 0.9;
  }
  return /[A-ZА-ЯЁ]/.test(character) ? 0.76 : 0.6;
}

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
  const wordWidthsEm = text.split(' ').map(word => sumBy([...word], getCharacterWidthEm));
  let fontSize = Math.floor(height / LINE_HEIGHT_RATIO);
  while (
    fontSize > MIN_FONT_SIZE &&
    countLines(wordWidthsEm, width / fontSize) * Math.ceil(fontSize * LINE_HEIGHT_RATIO) > height
  ) {
    fontSize -= 1;
  }
  return Math.max(MIN_FONT_SIZE, fontSize);
}
