import { parse } from 'csv-parse/sync';
import { formatNarrationCsv } from '../../../scripts/assets/audio/narrationCsv';

const lines = [{ clipId: 'phrase_yes', text: { en: 'Yes, a cow!', ru: 'Да, коро́ва!' } }];

test('starts with the byte order mark that Excel needs for UTF-8', () => {
  expect(formatNarrationCsv(lines)[0]).toBe('\uFEFF');
});

test('has one row per language, with the file name and the stress-marked text', () => {
  expect(parse(formatNarrationCsv(lines), { bom: true })).toEqual([
    ['Language', 'File name', 'Text'],
    ['en', 'en/phrase_yes.wav', 'Yes, a cow!'],
    ['ru', 'ru/phrase_yes.wav', 'Да, коро́ва!'],
  ]);
});
