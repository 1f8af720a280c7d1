import type { Localized } from '../config/languages';

export function getPictureAssetId(wordId: string): string {
  return `pictures/${wordId}`;
}

export function getShadowAssetId(wordId: string): string {
  return `shadows/${wordId}`;
}

export function getThumbnailAssetId(wordId: string): string {
  return `thumbnails/${wordId}`;
}

export function getIconAssetId(iconId: string): string {
  return `icons/${iconId}`;
}

export function getStickerAssetId(wordId: string): string {
  return `stickers/${wordId}`;
}

export function getSilhouetteAssetId(wordId: string): string {
  return `silhouettes/${wordId}`;
}

/** A recorded sound has the id of the word that makes it. */
export function getSoundAssetId(wordId: string): string {
  return `sounds/${wordId}`;
}

/** Returns the audio asset ids of the narration clip `clipId`. */
export function getClipAudio(clipId: string): Localized {
  return { en: `en/${clipId}`, ru: `ru/${clipId}` };
}

/** The inverse of `getClipAudio`. */
export function getClipId(audio: Localized): string {
  return audio.en.slice('en/'.length);
}

export function getWordAudio(wordId: string): Localized {
  return getClipAudio(`word_${wordId}`);
}

export function getTitleAudio(bandOrSectionId: string): Localized {
  return getClipAudio(`title_${bandOrSectionId}`);
}

export function getNumberWordId(value: number): string {
  return `number_${value}`;
}
