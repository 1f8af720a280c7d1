import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findStudioFiles } from '../../../scripts/assets/audio/studioFiles';

const CLIP_IDS = ['word_cow'];

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'studio-files-'));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
});

function createFiles(...relativePaths) {
  for (const relativePath of relativePaths) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, '');
  }
}

test.each(['word_cow.wav', 'word_cow.WAV'])('maps %s to its asset id', async fileName => {
  createFiles(`ru/${fileName}`);

  expect(await findStudioFiles(directory, CLIP_IDS)).toEqual(
    new Map([['ru/word_cow', path.join(directory, 'ru', fileName)]]),
  );
});

test('ignores operating system metadata', async () => {
  createFiles('.DS_Store', '__MACOSX/en/._word_cow.wav', 'en/._word_cow.wav', 'en/Thumbs.db');

  expect(await findStudioFiles(directory, CLIP_IDS)).toEqual(new Map());
});

test('rejects an unknown clip id', async () => {
  createFiles('en/word_cov.wav');

  await expect(findStudioFiles(directory, CLIP_IDS)).rejects.toThrow(
    'en/word_cov.wav: unknown clipId "word_cov"',
  );
});

test('rejects another file extension', async () => {
  createFiles('en/word_cow.mp3');

  await expect(findStudioFiles(directory, CLIP_IDS)).rejects.toThrow(
    'en/word_cow.mp3: not a .wav file',
  );
});

test('rejects a file outside the language directories', async () => {
  createFiles('word_cow.wav');

  await expect(findStudioFiles(directory, CLIP_IDS)).rejects.toThrow(
    'word_cow.wav: not a language directory (en, ru)',
  );
});

test('lists every invalid file in one error', async () => {
  createFiles('en/first.wav', 'ru/second.wav');

  await expect(findStudioFiles(directory, CLIP_IDS)).rejects.toThrow(/"first".*"second"/s);
});
