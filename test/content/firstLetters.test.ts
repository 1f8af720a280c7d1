import { LANGUAGES } from '../../src/config/languages';
import { getWord } from '../../src/content/lookup';
import { findDuplicates, getDistractorIds, getIds, getTaskCards } from './catalogQueries';
import { alternativeNames, wordFormingLetters } from './confusables';

const CAPITAL_LETTER = { en: /^[A-Z]$/, ru: /^[А-Я]$/ };

/** Word beginnings whose first sound differs from the usual sound of the first letter. */
const IRREGULAR_BEGINNING = { en: /^(Kn|Wr|[CPSTW]h|[CG][eiy])/, ru: /^([ЕЁЮЯ]|О(?!\u0301))/ };

/** Letters that can stand for the same sound, or for its voiced and voiceless forms. */
const CONFUSABLE_LETTERS = {
  en: ['CKQ', 'CS', 'GJ', 'SZ', 'BP', 'DT', 'FV'],
  ru: ['АО', 'БП', 'ВФ', 'ГК', 'ДТ', 'ЖШ', 'ЗС'],
};

const firstLetterCards = getTaskCards('firstLetter');

describe.each(LANGUAGES)('a first-letter card in %s', language => {
  const getName = card => getWord(card.wordId).name[language];
  const getLetters = (card, optionIds) =>
    optionIds.map(optionId => card.lettersByOptionId[optionId][language]);
  const getCorrectLetter = card => card.lettersByOptionId[card.correctOptionId][language];
  const getDistractorLetters = card => getLetters(card, getDistractorIds(card));

  test('marks the first letter of its word as correct', () => {
    const offendingCards = firstLetterCards.filter(
      card => getName(card)[0] !== getCorrectLetter(card),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('offers capital letters of that alphabet', () => {
    const offendingCards = firstLetterCards.filter(card =>
      getLetters(card, card.options).some(letter => !CAPITAL_LETTER[language].test(letter)),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('offers distinct letters', () => {
    const offendingCards = firstLetterCards.filter(
      card => findDuplicates(getLetters(card, card.options)).length > 0,
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('uses a word whose first letter sounds as written', () => {
    const offendingCards = firstLetterCards.filter(card =>
      IRREGULAR_BEGINNING[language].test(getName(card)),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('has no distractor that sounds like the correct letter', () => {
    const offendingCards = firstLetterCards.filter(card =>
      CONFUSABLE_LETTERS[language]
        .filter(group => group.includes(getCorrectLetter(card)))
        .some(group => getDistractorLetters(card).some(letter => group.includes(letter))),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('has no distractor that spells a different word in the gap', () => {
    const offendingCards = firstLetterCards.filter(card =>
      getDistractorLetters(card).some(letter =>
        wordFormingLetters[card.wordId][language].includes(letter),
      ),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('has no distractor that starts another name of the picture', () => {
    const offendingCards = firstLetterCards.filter(card =>
      alternativeNames[card.wordId][language].some(name =>
        getDistractorLetters(card).includes(name[0]),
      ),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });
});
