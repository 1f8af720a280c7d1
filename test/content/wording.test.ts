import { LANGUAGES } from '../../src/config/languages';
import { bands, cards, sections, words } from '../../src/content/catalog';
import { phrases, praiseLines } from '../../src/content/phrases';
import { getDisplayText } from '../../src/content/text';
import { narrationLines } from '../../src/voice/narrationScript';
import { getIds } from './catalogQueries';

const MAX_PROMPT_LENGTH = 48;
const SPEAKABLE_LINE = { en: /^[A-Z][A-Za-z .,!?'-]*$/, ru: /^[А-ЯЁ]([А-Яа-яё .,!?]|\u0301)*$/ };
const PURCHASE_TERMS = /\b(buy|pay|price|purchase)|купи|покуп|плат|цена/i;

const allTexts = [
  ...narrationLines.map(line => line.text),
  ...words.map(word => word.name),
  ...[...bands, ...sections].map(item => item.title),
];
const russianWords = [
  ...new Set(allTexts.flatMap(text => text.ru.toLowerCase().split(/[ .,!?]+/))),
];

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

function countSyllables(russianText) {
  return countMatches(russianText, /[аеёиоуыэюя]/gi);
}

describe('Russian stress', () => {
  test('every word of several syllables has exactly one stress mark or ё', () => {
    const offendingWords = russianWords.filter(
      word => countSyllables(word) > 1 && countMatches(word, /\u0301|ё/g) !== 1,
    );

    expect(offendingWords).toEqual([]);
  });

  test('no word of one syllable has a stress mark', () => {
    expect(
      russianWords.filter(word => countSyllables(word) === 1 && word.includes('\u0301')),
    ).toEqual([]);
  });

  test('every stress mark follows a vowel', () => {
    expect(russianWords.filter(word => /(?<![аеиоуыэюя])\u0301/.test(word))).toEqual([]);
  });
});

describe.each(LANGUAGES)('text in %s', language => {
  test('spoken lines are capitalized, and have no digits, quotes, dashes or foreign letters', () => {
    const offendingLines = narrationLines.filter(
      line => !SPEAKABLE_LINE[language].test(line.text[language]),
    );

    expect(offendingLines).toEqual([]);
  });

  test('names are capitalized and have no punctuation', () => {
    const offendingWords = words.filter(
      word => !/^\p{Lu}[\p{Ll}\p{M} -]+$/u.test(word.name[language]),
    );

    expect(getIds(offendingWords)).toEqual([]);
  });

  test(`prompts have at most ${MAX_PROMPT_LENGTH} characters`, () => {
    const offendingCards = cards.filter(
      card => getDisplayText(card.prompt, language).length > MAX_PROMPT_LENGTH,
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('no phrase mentions buying', () => {
    const texts = Object.values(phrases).map(phrase => getDisplayText(phrase.text, language));

    expect(texts.filter(text => PURCHASE_TERMS.test(text))).toEqual([]);
  });

  test('praise has at least six variants', () => {
    expect(new Set(praiseLines.map(line => line.text[language])).size).toBeGreaterThanOrEqual(6);
  });
});

test('Russian praise lines have at most three syllables', () => {
  expect(praiseLines.filter(line => countSyllables(line.text.ru) > 3)).toEqual([]);
});
