import { audioAssets } from './generated/audioAssets';
import { imageAssets } from './generated/imageAssets';

export interface AudioAsset {
  /** The Metro asset id. */
  asset: number;
  durationMs: number;
}

const imagesById: Partial<Record<string, number>> = imageAssets;
const audioById: Partial<Record<string, AudioAsset>> = audioAssets;

/** Returns the Metro asset id of the image `assetId`, such as `pictures/cow`. */
export function getImageAsset(assetId: string): number {
  const image = imagesById[assetId];
  if (image === undefined) {
    throw new Error(`Unknown image assetId "${assetId}"`);
  }
  return image;
}

/** Returns the clip `assetId`, such as `en/word_cow` or `sounds/cow`. */
export function getAudioAsset(assetId: string): AudioAsset {
  const audio = audioById[assetId];
  if (audio === undefined) {
    throw new Error(`Unknown audio assetId "${assetId}"`);
  }
  return audio;
}
