import { bands, cards, sections, stickers, words } from './catalog';
import type { Band, Card, Section, Sticker, Word } from './types';

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

function getRequiredValue<Value>(
  valuesById: Map<string, Value>,
  parameterName: string,
  id: string,
): Value {
  const value = valuesById.get(id);
  if (value === undefined) {
    throw new Error(`Unknown ${parameterName} "${id}"`);
  }
  return value;
}

const bandsById = indexById(bands);
const sectionsById = indexById(sections);
const cardsById = indexById(cards);
const wordsById = indexById(words);
const stickersById = indexById(stickers);
const sectionsByBandId = new Map<string, Section[]>(
  bands.map(band => [band.id, sections.filter(section => section.bandId === band.id)]),
);
const cardsBySectionId = new Map<string, Card[]>(
  sections.map(section => [section.id, section.cardIds.map(getCard)]),
);

export function getBand(bandId: string): Band {
  return getRequiredValue(bandsById, 'bandId', bandId);
}

export function getSection(sectionId: string): Section {
  return getRequiredValue(sectionsById, 'sectionId', sectionId);
}

export function getCard(cardId: string): Card {
  return getRequiredValue(cardsById, 'cardId', cardId);
}

export function getWord(wordId: string): Word {
  return getRequiredValue(wordsById, 'wordId', wordId);
}

export function getSticker(stickerId: string): Sticker {
  return getRequiredValue(stickersById, 'stickerId', stickerId);
}

/** Returns undefined for an unknown `cardId`, such as one in a stored record. */
export function findCard(cardId: string): Card | undefined {
  return cardsById.get(cardId);
}

/** Returns the sections of `bandId` in display order, as the same array on every call. */
export function getBandSections(bandId: string): Section[] {
  return getRequiredValue(sectionsByBandId, 'bandId', bandId);
}

/** Returns the cards of `sectionId` in display order, as the same array on every call. */
export function getSectionCards(sectionId: string): Card[] {
  return getRequiredValue(cardsBySectionId, 'sectionId', sectionId);
}
