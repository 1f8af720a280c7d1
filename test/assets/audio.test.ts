import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { assetsDirectory, projectDirectory, sourceDirectory } from '../../scripts/paths';
import { LANGUAGES } from '../../src/config/languages';
import { cards, stickers } from '../../src/content/catalog';
import { mediaCredits } from '../../src/content/credits';
import { audioAssets } from '../../src/content/generated/audioAssets';
import { praiseLines } from '../../src/content/phrases';
import { narrationLines } from '../../src/voice/narrationScript';

const audioDirectory = path.join(assetsDirectory, 'audio');
const audioFilePaths = readdirSync(audioDirectory, { recursive: true })
  .map(filePath => filePath.replace(path.sep, '/'))
  .filter(filePath => filePath.endsWith('.mp3'));

const soundAssetIds = [
  ...new Set([...cards, ...stickers].flatMap(({ soundAsset }) => soundAsset ?? [])),
];
const soundIds = soundAssetIds.map(assetId => path.basename(assetId)).sort();
const narrationAssetIds = LANGUAGES.flatMap(language =>
  narrationLines.map(({ clipId }) => `${language}/${clipId}`),
);
const referencedAssetIds = [...narrationAssetIds, ...soundAssetIds].sort();

describe('audio assets', () => {
  test('the index holds exactly the referenced clips, in both languages', () => {
    expect(Object.keys(audioAssets).sort()).toEqual(referencedAssetIds);
  });

  test('assets/audio holds exactly the referenced clips, in both languages', () => {
    const assetIdsOnDisk = audioFilePaths.map(filePath => filePath.replace(/\.mp3$/, ''));

    expect(assetIdsOnDisk.sort()).toEqual(referencedAssetIds);
  });

  test('all clips together are under 11.5 MB', () => {
    const sizes = audioFilePaths.map(
      filePath => statSync(path.join(audioDirectory, filePath)).size,
    );

    expect(sizes.reduce((total, size) => total + size)).toBeLessThan(11_500_000);
  });

  test.each(praiseLines.flatMap(({ audio }) => Object.values(audio)))(
    '%s lasts under 0.9 s',
    assetId => {
      expect(audioAssets[assetId].durationMs).toBeLessThan(900);
    },
  );
});

describe('recorded sounds', () => {
  test('every sound lasts 1 to 3 s', () => {
    const outOfRangeIds = soundAssetIds.filter(assetId => {
      const { durationMs } = audioAssets[assetId];
      return durationMs < 1000 || durationMs > 3000;
    });

    expect(outOfRangeIds).toEqual([]);
  });

  test('assets/source/sounds holds exactly the referenced recordings', () => {
    const recordingIds = readdirSync(path.join(sourceDirectory, 'sounds'))
      .filter(fileName => fileName.endsWith('.flac'))
      .map(fileName => path.basename(fileName, '.flac'));

    expect(recordingIds.sort()).toEqual(soundIds);
  });

  test('every sound has one credit', () => {
    expect(mediaCredits.sounds.map(({ title }) => title).sort()).toEqual(soundIds);
  });
});

test('CREDITS.md has a row with the author and license of every credit', () => {
  const rows = readFileSync(path.join(projectDirectory, 'CREDITS.md'), 'utf8').split('\n');

  const missingCredits = Object.values(mediaCredits)
    .flat()
    .filter(
      ({ title, author, license }) =>
        !rows.some(
          row => row.startsWith(`| ${title} `) && row.includes(author) && row.includes(license),
        ),
    );

  expect(missingCredits).toEqual([]);
});
