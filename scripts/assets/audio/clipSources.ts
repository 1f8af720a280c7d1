import path from 'node:path';
import { LANGUAGES, type Language } from '../../../src/config/languages';
import { getSoundAssetId } from '../../../src/content/assetIds';
import { cards, stickers } from '../../../src/content/catalog';
import { narrationLines } from '../../../src/voice/narrationScript';
import { sourceDirectory } from '../../paths';
import { isPraiseClip } from './praise';
import type { ClipSource } from './rendering/renderBatch';
import type { Sound } from './soundTable';
import { findStudioFiles } from './studioFiles';
import { convertEnglishText } from './text/englishText';
import { convertRussianText } from './text/russianText';

const SPEECH_RATE = 0.85;
const PRAISE_SPEECH_RATE = 1;

const TEXT_CONVERTERS: Record<Language, (text: string) => string> = {
  en: convertEnglishText,
  ru: convertRussianText,
};

/** Returns the sorted ids of the sounds that cards and stickers play. */
export function getCatalogSoundIds(): string[] {
  const soundAssets = [...cards, ...stickers].flatMap(({ soundAsset }) => soundAsset ?? []);
  return [...new Set(soundAssets)].map(soundAsset => path.basename(soundAsset)).sort();
}

export function getSoundSource({ soundId, flacPath, edit }: Sound): ClipSource {
  return { kind: 'sound', assetId: getSoundAssetId(soundId), filePath: flacPath, edit };
}

/** Returns the source of every line in every language: its studio file, or else its text. */
export async function listNarrationSources(): Promise<ClipSource[]> {
  const studioPathsByAssetId = await findStudioFiles(
    path.join(sourceDirectory, 'narration'),
    narrationLines.map(({ clipId }) => clipId),
  );
  return LANGUAGES.flatMap(language =>
    narrationLines.map(({ clipId, text }): ClipSource => {
      const assetId = `${language}/${clipId}`;
      const filePath = studioPathsByAssetId.get(assetId);
      if (filePath !== undefined) {
        return { kind: 'studio', assetId, filePath };
      }
      return {
        kind: 'synthesis',
        assetId,
        language,
        festivalText: TEXT_CONVERTERS[language](text[language]),
        speechRate: isPraiseClip(assetId) ? PRAISE_SPEECH_RATE : SPEECH_RATE,
      };
    }),
  );
}
