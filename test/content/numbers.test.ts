import { spellNumber } from '../../src/content/words/numbers';

test.each([
  { value: 1, en: 'one', ru: 'оди́н' },
  { value: 14, en: 'fourteen', ru: 'четы́рнадцать' },
  { value: 40, en: 'forty', ru: 'со́рок' },
  { value: 78, en: 'seventy-eight', ru: 'се́мьдесят во́семь' },
  { value: 100, en: 'one hundred', ru: 'сто' },
])('spells $value as "$en"', ({ value, en, ru }) => {
  expect(spellNumber(value)).toEqual({ en, ru });
});

test.each([0, -1, 21.5, 101])('rejects the value %d', value => {
  expect(() => spellNumber(value)).toThrow(`received ${value}`);
});
