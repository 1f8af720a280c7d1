import { LANGUAGES } from '../../src/config/languages';
import { getCard, getSection, getSectionCards } from '../../src/content/lookup';
import { getDisplayText } from '../../src/content/text';
import { spellNumber } from '../../src/content/words/numbers';
import { findDuplicates, getDistractorIds, getIds, mathCards } from './catalogQueries';

const MAX_VALUES = {
  count_to_5: 5,
  count_to_10: 10,
  count_and_compare: 10,
  plus_and_minus: 10,
  numbers_to_20: 20,
  across_ten: 20,
  tens_and_ones: 100,
  sums_to_100: 100,
};

const OPERATOR_WORDS = { '+': { en: 'plus', ru: 'плюс' }, '−': { en: 'minus', ru: 'ми́нус' } };

function getOperationCards(op) {
  return mathCards.filter(card => card.mathFacts.op === op);
}

function calculateAnswer({ a, b, op }) {
  return { '+': a + b, '−': a - b, count: a, compare: Math.max(a, b), next: a + b }[op];
}

function reverseDigits(value) {
  return Number([...String(value)].reverse().join(''));
}

/** Returns the wrong answers that a typical mistake produces. */
function getTypicalMistakes({ a, b, op, answer }) {
  const miscounts = [-10, -2, -1, 1, 2, 10].map(offset => answer + offset);
  const commonMistakes = [...miscounts, a, b, reverseDigits(answer)];
  if (op === 'next') {
    return [...commonMistakes, a + 1];
  }
  if (op === '+' || op === '−') {
    const oppositeResult = op === '+' ? a - b : a + b;
    const tensAsOnesResult = calculateAnswer({ a, b: b / 10, op });
    return [...commonMistakes, oppositeResult, tensAsOnesResult];
  }
  return commonMistakes;
}

function getAnswerRank(card) {
  const values = card.options.map(Number);
  if (card.mathFacts.answer === Math.min(...values)) {
    return 'smallest';
  }
  return card.mathFacts.answer === Math.max(...values) ? 'largest' : 'middle';
}

function needsRegrouping({ a, b, op }) {
  return op === '+' ? (a % 10) + (b % 10) > 9 : a % 10 < b % 10;
}

describe('every math card', () => {
  test('has an answer that follows from its facts', () => {
    const offendingCards = mathCards.filter(
      card => card.mathFacts.answer !== calculateAnswer(card.mathFacts),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('marks its answer as the correct option', () => {
    const offendingCards = mathCards.filter(
      card => card.correctOptionId !== String(card.mathFacts.answer),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('has its answer as its word', () => {
    const offendingCards = mathCards.filter(
      card => card.wordId !== `number_${card.mathFacts.answer}`,
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('keeps its operands and options between 1 and the maximum of its section', () => {
    const offendingCards = mathCards.filter(({ mathFacts: { a, b, op }, options, sectionId }) => {
      const operands = op === 'count' ? [a] : [a, b];
      return ![...operands, ...options.map(Number)].every(
        value => Number.isInteger(value) && value >= 1 && value <= MAX_VALUES[sectionId],
      );
    });

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('has only typical mistakes as distractors', () => {
    const offendingCards = mathCards.filter(card =>
      getDistractorIds(card).some(
        optionId => !getTypicalMistakes(card.mathFacts).includes(Number(optionId)),
      ),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('shows a picture for objects, and the section icon for any other material', () => {
    const offendingCards = mathCards.filter(card =>
      card.material === 'objects'
        ? !card.imageAsset.startsWith('pictures/')
        : card.imageAsset !== getSection(card.sectionId).iconAsset,
    );

    expect(getIds(offendingCards)).toEqual([]);
  });
});

describe.each(Object.keys(MAX_VALUES))('%s', sectionId => {
  const sectionCards = getSectionCards(sectionId);

  test('repeats no fact', () => {
    // With more cards than quantities, a quantity may recur with a different object.
    const allowsRepeatedQuantity = sectionId === 'count_to_5' || sectionId === 'count_to_10';
    const facts = sectionCards.map(({ mathFacts: { a, b, op }, imageAsset }) =>
      allowsRepeatedQuantity ? `${a} ${imageAsset}` : `${a} ${op} ${b}`,
    );

    expect(findDuplicates(facts)).toEqual([]);
  });

  test('makes the answer the smallest, a middle and the largest option about equally often', () => {
    const ranks = sectionCards.filter(card => card.mathFacts.op !== 'compare').map(getAnswerRank);

    const rankCounts = ['smallest', 'middle', 'largest'].map(
      expectedRank => ranks.filter(rank => rank === expectedRank).length,
    );

    expect(Math.max(...rankCounts) - Math.min(...rankCounts)).toBeLessThanOrEqual(2);
  });
});

describe('plus and minus', () => {
  test.each(LANGUAGES)('prompts in %s state the operands and the operation', language => {
    const offendingCards = [...getOperationCards('+'), ...getOperationCards('−')].filter(
      ({ mathFacts: { a, b, op }, prompt }) => {
        const terms = [spellNumber(a), OPERATOR_WORDS[op], spellNumber(b)];
        return !prompt[language].endsWith(` ${terms.map(term => term[language]).join(' ')}?`);
      },
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test.each([
    { language: 'en', expectedText: 'What is eight plus five?' },
    { language: 'ru', expectedText: 'Сколько будет восемь плюс пять?' },
  ])('8 + 5 reads "$expectedText"', ({ language, expectedText }) => {
    expect(getDisplayText(getCard('across_ten_8_plus_5').prompt, language)).toBe(expectedText);
  });

  test('every card of across_ten crosses ten', () => {
    const offendingCards = getSectionCards('across_ten').filter(
      ({ mathFacts: { a, answer } }) => Math.min(a, answer) >= 10 || Math.max(a, answer) <= 10,
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('no card of sums_to_100 needs regrouping', () => {
    const offendingCards = getSectionCards('sums_to_100').filter(card =>
      needsRegrouping(card.mathFacts),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('the second operand in sums_to_100 is a single digit or a multiple of ten', () => {
    const offendingCards = getSectionCards('sums_to_100').filter(
      ({ mathFacts: { b } }) => b > 9 && b % 10 !== 0,
    );

    expect(getIds(offendingCards)).toEqual([]);
  });
});

describe('compare', () => {
  test('offers exactly the two group sizes', () => {
    const offendingCards = getOperationCards('compare').filter(
      ({ mathFacts: { a, b }, options }) =>
        options.length !== 2 || !options.includes(String(a)) || !options.includes(String(b)),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });
});

describe('next', () => {
  test('starts its three terms at 1 or above', () => {
    const offendingCards = getOperationCards('next').filter(
      ({ mathFacts: { a, b } }) => a - 2 * b < 1,
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('uses blocks for a step of 10 and counters otherwise', () => {
    const offendingCards = getOperationCards('next').filter(
      card => card.material !== (card.mathFacts.b === 10 ? 'blocks' : 'counters'),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });
});

describe('count', () => {
  test('shows option dots in count_to_5 only', () => {
    expect(getIds(mathCards.filter(card => card.hasOptionDots))).toEqual(
      getSection('count_to_5').cardIds,
    );
  });
});
