import { createCardSearch } from '../../src/domain/cardSearch';

const searchCards = createCardSearch();

test.each([
  ['Cat', 'cat'],
  ['  cAT\u00A0', 'cat'],
  ['КОШКА', 'cat'],
  ['ко́шка', 'cat'],
  ['самолет', 'airplane'],
  ['самолёт', 'airplane'],
  ['самолёт'.normalize('NFD'), 'airplane'],
  ['teddy   bear', 'teddy_bear'],
  ['twenty three', 'number_23'],
  ['twenty–three', 'number_23'],
  ['23', 'number_23'],
])('"%s" finds the word %s', (query, wordId) => {
  expect(searchCards(query).map(card => card.wordId)).toContain(wordId);
});

test.each(['.*', '(', '[a-z]', '\\'])('"%s" is plain text and finds nothing', query => {
  expect(searchCards(query)).toEqual([]);
});

test('a blank query finds every card', () => {
  expect(searchCards('  ')).toHaveLength(360);
});
