import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildDirectory } from '../../paths';
import type { EncodedClip } from './rendering/mastering';
import type { ClipSource } from './rendering/renderBatch';
import { ENGLISH_LEXICON } from './text/englishText';

const cacheDirectory = path.join(buildDirectory, 'audio-cache');
const renderingCodeDirectory = path.join(__dirname, 'rendering');

export interface ClipCache {
  hasClip: (source: ClipSource) => Promise<boolean>;
  readClip: (source: ClipSource) => Promise<EncodedClip>;
  writeClip: (source: ClipSource, clip: EncodedClip) => Promise<void>;
}

interface CacheEntry {
  mp3Base64: string;
  durationMs: number;
}

async function readRenderingCode(): Promise<Buffer[]> {
  const fileNames = (await readdir(renderingCodeDirectory)).sort();
  return Promise.all(fileNames.map(name => readFile(path.join(renderingCodeDirectory, name))));
}

/** Returns the input that `source` only refers to: its file, or the lexicon entries in its text. */
async function readReferencedInput(source: ClipSource): Promise<Buffer | string> {
  if (source.kind !== 'synthesis') {
    return readFile(source.filePath).catch((cause: Error) => {
      throw new Error(`Cannot read "${source.filePath}". ${cause.message}`, { cause });
    });
  }
  const text = source.festivalText.toLowerCase();
  return JSON.stringify(ENGLISH_LEXICON.filter(({ word }) => text.includes(word)));
}

/** Opens the cache. A key is the hash of `toolVersions`, the rendering code and the clip's inputs. */
export async function openClipCache(toolVersions: Buffer[]): Promise<ClipCache> {
  await mkdir(cacheDirectory, { recursive: true });
  const pipelineHash = createHash('sha256').update(
    Buffer.concat([...toolVersions, ...(await readRenderingCode())]),
  );

  async function getEntryPath(source: ClipSource): Promise<string> {
    const referencedInput = await readReferencedInput(source);
    const hash = pipelineHash.copy().update(JSON.stringify(source)).update(referencedInput);
    return path.join(cacheDirectory, `${hash.digest('hex')}.json`);
  }

  return {
    async hasClip(source) {
      return existsSync(await getEntryPath(source));
    },
    async readClip(source) {
      const entry: CacheEntry = JSON.parse(await readFile(await getEntryPath(source), 'utf8'));
      return { mp3: Buffer.from(entry.mp3Base64, 'base64'), durationMs: entry.durationMs };
    },
    async writeClip(source, { mp3, durationMs }) {
      const entry: CacheEntry = { mp3Base64: mp3.toString('base64'), durationMs };
      const entryPath = await getEntryPath(source);
      // The rename is atomic, so an interrupted run leaves no partial entry.
      await writeFile(`${entryPath}.tmp`, JSON.stringify(entry));
      await rename(`${entryPath}.tmp`, entryPath);
    },
  };
}
