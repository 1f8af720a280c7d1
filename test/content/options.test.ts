import { cards } from '../../src/content/catalog';
import { getSectionCards } from '../../src/content/lookup';
import {
  findDuplicates,
  getDistractorIds,
  getIds,
  getTaskCards,
  pictureOptionCards,
  questionCards,
} from './catalogQueries';
import {
  confusablePictures,
  confusableShadows,
  confusableSounds,
  plausibleHabitats,
} from './confusables';

/** The option counts of each section, in the order in which they occur. */
const EXPECTED_OPTION_COUNTS = {
  first_words: [2],
  body_parts: [2],
  animal_sounds: [2, 3],
  object_sounds: [2, 3],
  colors: [3, 4],
  shapes: [3, 4],
  shadows: [3],
  fruit: [3, 4],
  wild_animals: [3, 4],
  feelings: [3, 4],
  count_to_5: [3],
  jobs: [3, 4],
  animal_homes: [3],
  odd_one_out: [4],
  count_to_10: [3],
  first_letter: [3],
  plus_and_minus: [3],
  numbers_to_20: [3],
  across_ten: [3],
  tens_and_ones: [3],
  sums_to_100: [3, 4],
};

function hasConfusableDistractor(card, groups) {
  return groups
    .filter(group => group.includes(card.correctOptionId))
    .some(group => getDistractorIds(card).some(wordId => group.includes(wordId)));
}

describe('options', () => {
  test('are absent from listen cards', () => {
    const offendingCards = cards.filter(card => card.mode === 'listen' && card.options.length > 0);

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('number from 2 to 4 on a question card', () => {
    const offendingCards = questionCards.filter(
      card => card.options.length < 2 || card.options.length > 4,
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('are distinct', () => {
    const offendingCards = questionCards.filter(card => findDuplicates(card.options).length > 0);

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('include the correct option', () => {
    const offendingCards = questionCards.filter(
      card => !card.options.includes(card.correctOptionId),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test.each(Object.entries(EXPECTED_OPTION_COUNTS))(
    'in %s have the counts %j, in that order',
    (sectionId, expectedCounts) => {
      const counts = getSectionCards(sectionId).map(card => card.options.length);

      expect(counts.filter((count, index) => count !== counts[index - 1])).toEqual(expectedCounts);
    },
  );
});

describe('distractors', () => {
  test('are never a picture that is confusable with the answer', () => {
    const offendingCards = pictureOptionCards.filter(card =>
      hasConfusableDistractor(card, confusablePictures),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('never sound like the answer of a sound quiz', () => {
    const offendingCards = cards.filter(
      card => card.mode === 'soundQuiz' && hasConfusableDistractor(card, confusableSounds),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('never have a silhouette like the shadow', () => {
    const offendingCards = getTaskCards('shadow').filter(card =>
      hasConfusableDistractor(card, confusableShadows),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });

  test('are never a plausible habitat of the animal', () => {
    const offendingCards = getTaskCards('habitat').filter(card =>
      getDistractorIds(card).some(habitatId => plausibleHabitats[card.wordId].includes(habitatId)),
    );

    expect(getIds(offendingCards)).toEqual([]);
  });
});
