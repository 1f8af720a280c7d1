import { convertEnglishText } from '../../../scripts/assets/audio/text/englishText';
import { narrationLines } from '../../../src/voice/narrationScript';

test('replaces the letter A with its lexicon word', () => {
  expect(convertEnglishText('The letter A.')).toBe('The letter lettera.');
});

test('keeps the article A', () => {
  expect(convertEnglishText('A new sticker!')).toBe('A new sticker!');
});

test('replaces a period between sentences, which could end an abbreviation', () => {
  expect(convertEnglishText('Sun. What is it?')).toBe('Sun! What is it?');
});

test('converts a typographic apostrophe to ASCII', () => {
  expect(convertEnglishText('That’s it!')).toBe("That's it!");
});

test('rejects a digit', () => {
  expect(() => convertEnglishText('Count to 5')).toThrow('Unsupported character "5"');
});

test('accepts every line of the narration script', () => {
  expect(() => narrationLines.forEach(({ text }) => convertEnglishText(text.en))).not.toThrow();
});
