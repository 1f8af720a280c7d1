import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaCredit } from '../../../src/content/credits';
import { assetsDirectory, buildDirectory } from '../../paths';
import { writeGeneratedModule, getImportName } from '../generatedModule';
import type { Clip } from './rendering/renderBatch';
import type { Sound } from './soundTable';

/** Replaces assets/audio with exactly `clips`, once all of them are written to disk. */
export async function writeAudioFiles(clips: Clip[]): Promise<void> {
  const outputDirectory = path.join(assetsDirectory, 'audio');
  const stagingDirectory = path.join(buildDirectory, 'audio-staging');
  const nextDirectory = path.join(stagingDirectory, 'next');

  await rm(stagingDirectory, { recursive: true, force: true });
  for (const { assetId, mp3 } of clips) {
    const filePath = path.join(nextDirectory, `${assetId}.mp3`);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, mp3);
  }

  await mkdir(outputDirectory, { recursive: true });
  await rename(outputDirectory, path.join(stagingDirectory, 'previous'));
  await rename(nextDirectory, outputDirectory);
  await rm(stagingDirectory, { recursive: true });
}

export async function writeAudioIndex(clips: Clip[]): Promise<void> {
  const sortedClips = clips.toSorted((first, second) => (first.assetId < second.assetId ? -1 : 1));
  await writeGeneratedModule('audioAssets.ts', [
    ...sortedClips.map(
      ({ assetId }) =>
        `import ${getImportName(assetId)} from '../../../assets/audio/${assetId}.mp3';`,
    ),
    '',
    'export const audioAssets = {',
    ...sortedClips.map(
      ({ assetId, durationMs }) =>
        `  '${assetId}': { asset: ${getImportName(assetId)}, durationMs: ${durationMs} },`,
    ),
    '};',
  ]);
}

export async function writeSoundCredits(sounds: Sound[]): Promise<void> {
  const credits = sounds.map(
    ({ soundId, author, license, licenseUrl, debianPackage }): MediaCredit => ({
      title: soundId,
      author,
      license,
      licenseUrl,
      source: `Debian ${debianPackage}`,
    }),
  );
  await writeGeneratedModule('soundCredits.ts', [
    `export const soundCredits = ${JSON.stringify(credits, null, 2)};`,
  ]);
}
