import {
  findCard,
  getBand,
  getBandSections,
  getCard,
  getSection,
  getSectionCards,
  getSticker,
  getWord,
} from '../../src/content/lookup';
import { getIds } from './catalogQueries';

test.each([
  { getItem: getBand, id: 'age_3' },
  { getItem: getSection, id: 'shapes' },
  { getItem: getCard, id: 'farm_animals_cow' },
  { getItem: findCard, id: 'farm_animals_cat' },
  { getItem: getWord, id: 'number_13' },
  { getItem: getSticker, id: 'sticker_dog' },
])('$getItem.name returns the item "$id"', ({ getItem, id }) => {
  expect(getItem(id)).toMatchObject({ id });
});

test.each([
  { getItem: getBand, parameterName: 'bandId' },
  { getItem: getSection, parameterName: 'sectionId' },
  { getItem: getCard, parameterName: 'cardId' },
  { getItem: getWord, parameterName: 'wordId' },
  { getItem: getSticker, parameterName: 'stickerId' },
  { getItem: getBandSections, parameterName: 'bandId' },
  { getItem: getSectionCards, parameterName: 'sectionId' },
])('$getItem.name throws for an unknown $parameterName', ({ getItem, parameterName }) => {
  expect(() => getItem('x')).toThrow(`Unknown ${parameterName} "x"`);
});

test('findCard returns undefined for an unknown cardId', () => {
  expect(findCard('x')).toBeUndefined();
});

test('getBandSections returns the sections in display order', () => {
  expect(getIds(getBandSections('age_1'))).toEqual(['first_words', 'body_parts']);
});

test('getSectionCards returns the cards in display order', () => {
  expect(getIds(getSectionCards('vehicles'))).toEqual(getSection('vehicles').cardIds);
});

test('getBandSections returns the same array on every call', () => {
  expect(getBandSections('age_0')).toBe(getBandSections('age_0'));
});

test('getSectionCards returns the same array on every call', () => {
  expect(getSectionCards('fruit')).toBe(getSectionCards('fruit'));
});
