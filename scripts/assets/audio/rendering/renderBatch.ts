import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LANGUAGES, type Language } from '../../../../src/config/languages';
import { synthesizeEnglish } from './englishVoice';
import { masterSound, masterSpeech, type EncodedClip, type SoundEdit } from './mastering';
import { synthesizeRussian } from './russianVoice';

const SYNTHESIZERS = { en: synthesizeEnglish, ru: synthesizeRussian };

export type ClipSource = { assetId: string } & (
  | { kind: 'synthesis'; language: Language; festivalText: string; speechRate: number }
  | { kind: 'studio'; filePath: string }
  | { kind: 'sound'; filePath: string; edit: SoundEdit }
);

export interface Clip extends EncodedClip {
  assetId: string;
}

function getTempPrefix(source: ClipSource, tempDirectory: string): string {
  return path.join(tempDirectory, source.assetId.replace('/', '_'));
}

/** Writes `<tempPrefix>.wav` for each synthesized source, with one Festival process per language. */
async function synthesizeSpeech(sources: ClipSource[], tempDirectory: string): Promise<void> {
  for (const language of LANGUAGES) {
    const utterances = sources
      .filter(source => source.kind === 'synthesis')
      .filter(source => source.language === language)
      .map(source => ({ ...source, wavPath: `${getTempPrefix(source, tempDirectory)}.wav` }));
    if (utterances.length > 0) {
      await SYNTHESIZERS[language](utterances, path.join(tempDirectory, `${language}.scm`));
    }
  }
}

function masterClip(source: ClipSource, tempPrefix: string): Promise<EncodedClip> {
  switch (source.kind) {
    case 'synthesis':
      return masterSpeech(`${tempPrefix}.wav`, tempPrefix);
    case 'studio':
      return masterSpeech(source.filePath, tempPrefix);
    case 'sound':
      return masterSound(source.filePath, source.edit, tempPrefix);
  }
}

/** Renders `sources` in order, and awaits `onClip` after each. */
export async function renderBatch(
  sources: ClipSource[],
  onClip: (source: ClipSource, clip: EncodedClip) => Promise<void>,
): Promise<void> {
  const tempDirectory = await mkdtemp(path.join(tmpdir(), 'tuki-audio-'));
  try {
    await synthesizeSpeech(sources, tempDirectory);
    for (const source of sources) {
      const clip = await masterClip(source, getTempPrefix(source, tempDirectory)).catch(
        (cause: Error) => {
          const input = source.kind === 'synthesis' ? source.festivalText : source.filePath;
          throw new Error(`Cannot render ${source.assetId} from "${input}". ${cause.message}`, {
            cause,
          });
        },
      );
      await onClip(source, clip);
    }
  } finally {
    await rm(tempDirectory, { recursive: true });
  }
}
