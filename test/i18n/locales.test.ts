import { flattenObject } from 'es-toolkit/object';

import { fonts } from '../../src/config/theme';
import { bands, sections, words } from '../../src/content/catalog';
import { privacyPolicy } from '../../src/content/privacyPolicy';
import { getDisplayText } from '../../src/content/text';
import en from '../../src/i18n/locales/en.json';
import ru from '../../src/i18n/locales/ru.json';
import { narrationLines } from '../../src/voice/narrationScript';
import { loadFont } from '../helpers/loadFont';

const MATH_SIGNS = '+−×=>?/…·';

const contentTexts = [
  ...narrationLines.map(line => line.text),
  ...words.map(word => word.name),
  ...[...bands, ...sections].map(({ title }) => title),
  ...privacyPolicy.flatMap(({ heading, body }) => [heading, body]),
].flatMap(text => [getDisplayText(text, 'en'), getDisplayText(text, 'ru')]);

test('Russian has every English key, with its own plural forms', () => {
  const expectedKeys = Object.keys(flattenObject(en)).flatMap(key =>
    key.endsWith('_other')
      ? [key.replace('_other', '_few'), key.replace('_other', '_many')]
      : [key],
  );

  expect(Object.keys(flattenObject(ru))).toEqual(expectedKeys);
});

test('no Russian interface text has a Latin letter', () => {
  const texts = Object.values(flattenObject(ru));

  expect(texts.filter(text => /[a-z]/i.test(text.replace(/{{.*?}}/g, '')))).toEqual([]);
});

test.each(Object.values(fonts))('%s has a glyph for every displayed character', fontName => {
  const font = loadFont(fontName);
  const characters = new Set(
    [MATH_SIGNS, ...contentTexts, ...Object.values(flattenObject({ en, ru }))].join(''),
  );

  expect([...characters].filter(character => !font.charToGlyphIndex(character))).toEqual([]);
});
