import { bands, cards, sections, stickers, words } from '../../src/content/catalog';
import { getBand, getSection, getSectionCards } from '../../src/content/lookup';
import { findDuplicates, getIds, pictureOptionCards } from './catalogQueries';

const EXPECTED_CARD_COUNTS = {
  age_0: { farm_animals: 14, vehicles: 12, sounds_around: 12 },
  age_1: { first_words: 14, body_parts: 12 },
  age_2: { animal_sounds: 14, object_sounds: 18 },
  age_3: { colors: 12, shapes: 12, shadows: 12, fruit: 12, wild_animals: 12, feelings: 12 },
  age_4: { count_to_5: 12, jobs: 12, animal_homes: 12 },
  age_5: { odd_one_out: 12, count_to_10: 12, first_letter: 12 },
  math_10: { count_and_compare: 20, plus_and_minus: 20 },
  math_20: { numbers_to_20: 20, across_ten: 20 },
  math_100: { tens_and_ones: 20, sums_to_100: 20 },
};

describe('structure', () => {
  test.each([
    { kind: 'age', expectedCount: 240 },
    { kind: 'math', expectedCount: 120 },
  ])('has $expectedCount cards in $kind bands', ({ kind, expectedCount }) => {
    const cardsOfKind = cards.filter(
      card => getBand(getSection(card.sectionId).bandId).kind === kind,
    );

    expect(cardsOfKind).toHaveLength(expectedCount);
  });

  test('lists the age bands, then the math bands', () => {
    expect(getIds(bands)).toEqual(Object.keys(EXPECTED_CARD_COUNTS));
  });

  test.each(Object.entries(EXPECTED_CARD_COUNTS))(
    'has the expected section sizes in %s',
    (bandId, expectedCounts) => {
      const counts = sections
        .filter(section => section.bandId === bandId)
        .map(section => [section.id, section.cardIds.length]);

      expect(counts).toEqual(Object.entries(expectedCounts));
    },
  );

  test('makes the first 10 cards of every section free', () => {
    expect(getIds(sections.filter(section => section.freeCount !== 10))).toEqual([]);
  });

  test('sets the order of a card to its index in the section', () => {
    const offendingCards = cards.filter(
      card => getSection(card.sectionId).cardIds[card.order] !== card.id,
    );

    expect(getIds(offendingCards)).toEqual([]);
  });
});

describe.each(Object.entries({ bands, sections, cards, stickers, words }))(
  'ids of %s',
  (_name, items) => {
    test('are unique', () => {
      expect(findDuplicates(getIds(items))).toEqual([]);
    });

    test('are ASCII snake_case', () => {
      expect(getIds(items).filter(id => !/^[a-z]+(_[a-z0-9]+)*$/.test(id))).toEqual([]);
    });
  },
);

describe('cards', () => {
  test('keep the id formats that stored progress refers to', () => {
    expect(getIds(cards)).toEqual(
      expect.arrayContaining([
        'farm_animals_cow',
        'count_to_5_duck_3',
        'count_and_compare_5_versus_2',
        'numbers_to_20_count_11',
        'numbers_to_20_after_6_by_2',
        'across_ten_8_plus_5',
        'sums_to_100_70_minus_30',
      ]),
    );
  });

  test('start with the cow and the cat', () => {
    expect(getIds(cards.slice(0, 2))).toEqual(['farm_animals_cow', 'farm_animals_cat']);
  });

  test('include a free find card for the cat', () => {
    expect(getSectionCards('first_words').slice(0, 10)).toContainEqual(
      expect.objectContaining({ task: 'find', wordId: 'cat' }),
    );
  });
});

describe('words', () => {
  const referencedWordIds = [
    ...cards.map(card => card.wordId),
    ...pictureOptionCards.flatMap(card => card.options),
    ...stickers.map(sticker => sticker.wordId),
  ];

  test('cover every subject, picture option and sticker', () => {
    const wordIds = getIds(words);

    expect(referencedWordIds.filter(wordId => !wordIds.includes(wordId))).toEqual([]);
  });

  test('are all used', () => {
    const imageAssets = cards.map(card => card.imageAsset);

    const unusedIds = getIds(words).filter(
      wordId => !referencedWordIds.includes(wordId) && !imageAssets.includes(`pictures/${wordId}`),
    );

    expect(unusedIds).toEqual([]);
  });
});

describe('stickers', () => {
  test('number one for every 10 cards', () => {
    expect(stickers).toHaveLength(cards.length / 10);
  });

  test('each have a different sound', () => {
    expect(findDuplicates(stickers.map(sticker => sticker.soundAsset))).toEqual([]);
  });
});
