import { sumBy } from 'es-toolkit/math';
import { getFittingFontSize } from '../../src/components/common/textFit';
import { getDisplayText } from '../../src/content/text';
import { narrationLines } from '../../src/voice/narrationScript';
import { loadFont } from '../helpers/loadFont';

const SLOT_WIDTH = 300;

test('no catalog word is wider in the heaviest font than the slot that it is fitted to', () => {
  const font = loadFont('Nunito-Black');
  const getWidthEm = word =>
    sumBy([...word], character => font.charToGlyph(character).advanceWidth) / font.unitsPerEm;
  const words = new Set(
    narrationLines.flatMap(({ text }) =>
      `${getDisplayText(text, 'en')} ${getDisplayText(text, 'ru')}`.split(' '),
    ),
  );

  const overflowingWords = [...words].filter(
    word => getWidthEm(word) * getFittingFontSize(word, SLOT_WIDTH, 200) > SLOT_WIDTH,
  );

  expect(overflowingWords).toEqual([]);
});
