import { bandThemes, breakScene } from '../../../src/config/bandThemes';
import { getPictureAssetId, getThumbnailAssetId } from '../../../src/content/assetIds';
import { bands, cards, sections, stickers } from '../../../src/content/catalog';
import { interfaceImages, tukiImages } from '../../../src/content/interfaceImages';
import type { Card } from '../../../src/content/types';

function hasPictureOptions(card: Card): boolean {
  return card.mode === 'soundQuiz' || (card.mode === 'choose' && card.task !== 'firstLetter');
}

function listCardAssetIds(card: Card): string[] {
  const assetIds = [card.imageAsset];
  if (card.mode !== 'math') {
    assetIds.push(getThumbnailAssetId(card.wordId));
  }
  if (hasPictureOptions(card)) {
    assetIds.push(...card.options.map(getPictureAssetId));
  }
  if (card.mode === 'choose' && card.task === 'shadow') {
    assetIds.push(card.shadowAsset);
  }
  return assetIds;
}

/** Returns every image asset id that the app references, sorted and without duplicates. */
export function listImageAssetIds(): string[] {
  const assetIds = new Set([
    ...bands.map(band => band.iconAsset),
    ...sections.map(section => section.iconAsset),
    ...cards.flatMap(listCardAssetIds),
    ...stickers.flatMap(sticker => [sticker.imageAsset, sticker.silhouetteAsset]),
    ...Object.values(tukiImages),
    ...Object.values(interfaceImages),
    ...Object.values(bandThemes).map(theme => theme.scene.groundAsset),
    breakScene.groundAsset,
  ]);
  return [...assetIds].sort();
}

export function isListenCardImage(assetId: string): boolean {
  return cards.some(card => card.mode === 'listen' && card.imageAsset === assetId);
}
