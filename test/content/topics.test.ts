import { getSection, getSectionCards } from '../../src/content/lookup';
import { animalNames } from '../../src/content/words/animals';
import { instrumentNames } from '../../src/content/words/instruments';
import { natureNames } from '../../src/content/words/nature';
import { objectNames } from '../../src/content/words/objects';
import { vehicleNames } from '../../src/content/words/vehicles';

const NAMES_BY_TOPIC = {
  animal: animalNames,
  instrument: instrumentNames,
  nature: natureNames,
  object: objectNames,
  vehicle: vehicleNames,
};

const EXPECTED_TOPICS = {
  sounds_around: ['animal', 'object', 'nature'],
  object_sounds: ['vehicle', 'object', 'instrument'],
  count_and_compare: ['count', 'compare', 'next by 1'],
  plus_and_minus: ['+', '−'],
  numbers_to_20: ['count', 'next by 1', 'next by 2'],
  across_ten: ['+', '−'],
  tens_and_ones: ['count', 'next by 10'],
  sums_to_100: ['+', '−'],
};

function getTopic({ mathFacts, wordId }) {
  if (mathFacts === null) {
    return Object.keys(NAMES_BY_TOPIC).find(topic => wordId in NAMES_BY_TOPIC[topic]);
  }
  return mathFacts.op === 'next' ? `next by ${mathFacts.b}` : mathFacts.op;
}

test.each(Object.entries(EXPECTED_TOPICS))(
  'the free cards of %s cover the topics %j',
  (sectionId, expectedTopics) => {
    const freeCards = getSectionCards(sectionId).slice(0, getSection(sectionId).freeCount);

    expect(new Set(freeCards.map(getTopic))).toEqual(new Set(expectedTopics));
  },
);

test.each(EXPECTED_TOPICS.object_sounds)('object_sounds has 6 %s cards', topic => {
  const topicCards = getSectionCards('object_sounds').filter(card => getTopic(card) === topic);

  expect(topicCards).toHaveLength(6);
});
