import { convertRussianText } from '../../../scripts/assets/audio/text/russianText';
import { narrationLines } from '../../../src/voice/narrationScript';

test('puts + before the vowel that has the stress mark', () => {
  expect(convertRussianText('Молоде́ц!')).toBe('молод+ец!');
});

test('stresses a marked capital vowel', () => {
  expect(convertRussianText('У́тка')).toBe('+утка');
});

test('stresses a word of one syllable', () => {
  expect(convertRussianText('Слон')).toBe('сл+он');
});

test('puts no + before ё', () => {
  expect(convertRussianText('Ёж поёт')).toBe('ёж поёт');
});

test.each(['на', 'по', 'из', 'за', 'и', 'не'])('leaves the clitic "%s" unstressed', clitic => {
  expect(convertRussianText(`${clitic} мо́ря`)).toBe(`${clitic} м+оря`);
});

test.each([
  { letter: 'Б', expected: 'б+э' },
  { letter: 'М', expected: '+эм' },
  { letter: 'С', expected: '+эс' },
  { letter: 'У', expected: '+у' },
])('spells the letter $letter as $expected', ({ letter, expected }) => {
  expect(convertRussianText(`на бу́кву ${letter}.`)).toBe(`на б+укву ${expected}.`);
});

test('does not spell a capital preposition as a letter', () => {
  expect(convertRussianText('В лесу́')).toBe('в лес+у');
});

test.each([
  { word: 'что', expected: 'шт+о' },
  { word: 'кого́', expected: 'ков+о' },
  { word: 'мно́го', expected: 'мн+ога' },
  { word: 'ску́чно', expected: 'ск+ушно' },
  { word: 'часы́', expected: 'чес+ы' },
  { word: 'пятьдеся́т', expected: 'педес+ят' },
])('respells $word as $expected', ({ word, expected }) => {
  expect(convertRussianText(word)).toBe(expected);
});

test('removes guillemets and dashes', () => {
  expect(convertRussianText('«Мяч» — сло́во.')).toBe('м+яч сл+ово.');
});

test('rejects a word of several syllables without a stress mark', () => {
  expect(() => convertRussianText('Где корова?')).toThrow('"корова" has 3 syllables');
});

test('rejects a digit', () => {
  expect(() => convertRussianText('Счёт до 5')).toThrow('Unsupported character "5"');
});

test('accepts every line of the narration script', () => {
  expect(() => narrationLines.forEach(({ text }) => convertRussianText(text.ru))).not.toThrow();
});
