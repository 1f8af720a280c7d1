import { awardStickers } from '../../src/domain/stickers';

const NOW = new Date();

test.each([
  [9, 0],
  [10, 1],
  [29, 2],
  [360, 36],
  [500, 36],
])('%i completed cards earn %i stickers', (completedTotal, expectedCount) => {
  expect(awardStickers([], completedTotal, NOW)).toHaveLength(expectedCount);
});

test('a total that falls, as when a card is removed, takes no sticker away', () => {
  const earnedStickers = awardStickers([], 20, NOW);

  expect(awardStickers(earnedStickers, 19, NOW)).toEqual(earnedStickers);
});
