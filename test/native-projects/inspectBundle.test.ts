import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { inspectBundle } from '../../scripts/bundle/inspectBundle';
import { getProjectPath } from './projectFiles';

const PICTURE_PATH = 'assets/images/pictures/cow.webp';
let outputDirectory;

function writeOutputFile(relativePath, content = '') {
  const filePath = path.join(outputDirectory, relativePath);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  return filePath;
}

function writeBundle({ platform = 'android', sources = [], resourcePath = 'raw/keep.xml' }) {
  writeOutputFile(`resources/${resourcePath}`);
  return {
    platform,
    bytecodePath: writeOutputFile('main.hbc'),
    sourceMapPath: writeOutputFile('main.jsbundle.map', JSON.stringify({ sources })),
    resourceDirectory: path.join(outputDirectory, 'resources'),
  };
}

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'bundle-'));
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

test("makes the absolute paths of Metro's source map project-relative", () => {
  const bundle = writeBundle({ sources: [getProjectPath('dev/main.tsx')] });

  expect(inspectBundle(bundle).modulePaths).toEqual(['dev/main.tsx']);
});

test('lists a picture that is not among the resources as missing', () => {
  expect(inspectBundle(writeBundle({})).missingMediaPaths).toContain(PICTURE_PATH);
});

test.each([
  { platform: 'android', resourcePath: 'drawable-mdpi/assets_images_pictures_cow.webp' },
  { platform: 'ios', resourcePath: 'assets/assets/images/pictures/cow.webp' },
])('finds a picture at its $platform resource path', bundleOptions => {
  expect(inspectBundle(writeBundle(bundleOptions)).missingMediaPaths).not.toContain(PICTURE_PATH);
});
