import {
  getIconAssetId,
  getNumberWordId,
  getSilhouetteAssetId,
  getSoundAssetId,
  getStickerAssetId,
  getTitleAudio,
} from './assetIds';
import { bandDefinitions } from './bandDefinitions';
import type { BandDefinition, SectionDefinition } from './definitions';
import { stickerWordIds } from './stickerWordIds';
import type { Band, Card, Section, Sticker, Word } from './types';
import { countAlongValues, spellNumber } from './words/numbers';
import { pictureNames } from './words/pictureNames';

const FREE_CARD_COUNT = 10;

function getCardId(sectionId: string, idSuffix: string): string {
  return `${sectionId}_${idSuffix}`;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createBand(band: BandDefinition, order: number): Band {
  return {
    id: band.id,
    label: band.label,
    title: band.title,
    titleAudio: getTitleAudio(band.id),
    iconAsset: getIconAssetId(band.iconId),
    minAge: band.minAge,
    kind: band.kind,
    order,
  };
}

function createSections(band: BandDefinition): Section[] {
  return band.sections.map(section => ({
    id: section.id,
    bandId: band.id,
    title: section.title,
    titleAudio: getTitleAudio(section.id),
    iconAsset: getIconAssetId(section.iconId),
    cardIds: section.cards.map(card => getCardId(section.id, card.idSuffix)),
    freeCount: FREE_CARD_COUNT,
  }));
}

function createCards(section: SectionDefinition): Card[] {
  return section.cards.map(({ idSuffix, imageAsset, ...fields }, order) => ({
    ...fields,
    id: getCardId(section.id, idSuffix),
    sectionId: section.id,
    order,
    imageAsset: imageAsset ?? getIconAssetId(section.iconId),
  }));
}

function createSticker(wordId: string, order: number): Sticker {
  return {
    id: `sticker_${wordId}`,
    wordId,
    imageAsset: getStickerAssetId(wordId),
    silhouetteAsset: getSilhouetteAssetId(wordId),
    soundAsset: getSoundAssetId(wordId),
    order,
  };
}

/** Returns, in ascending order, the words of count along and of every answer in `allCards`. */
function createNumberWords(allCards: Card[]): Word[] {
  const answers = allCards.filter(card => card.mode === 'math').map(card => card.mathFacts.answer);
  const values = [...new Set([...countAlongValues, ...answers])].sort((a, b) => a - b);
  return values.map(value => {
    const { en, ru } = spellNumber(value);
    return { id: getNumberWordId(value), name: { en: capitalizeText(en), ru: capitalizeText(ru) } };
  });
}

export const bands: Band[] = bandDefinitions.map(createBand);

export const sections: Section[] = bandDefinitions.flatMap(createSections);

export const cards: Card[] = bandDefinitions.flatMap(band => band.sections).flatMap(createCards);

export const stickers: Sticker[] = stickerWordIds.map(createSticker);

export const words: Word[] = [
  ...Object.entries(pictureNames).map(([id, name]) => ({ id, name })),
  ...createNumberWords(cards),
];
