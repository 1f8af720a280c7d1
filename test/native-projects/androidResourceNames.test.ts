import { getAndroidResourcePath, listMediaPaths } from '../../scripts/bundle/mediaFiles';

test('flattens paths that differ only in a dash to the same resource', () => {
  expect(getAndroidResourcePath('assets/audio/en/ice-cream.mp3')).toBe(
    getAndroidResourcePath('assets/audio/en/icecream.mp3'),
  );
});

test('gives every clip and picture its own resource name', () => {
  const resourcePaths = listMediaPaths().map(getAndroidResourcePath);

  const duplicatePaths = resourcePaths.filter(
    (resourcePath, index) => resourcePaths.indexOf(resourcePath) !== index,
  );

  expect(resourcePaths).not.toHaveLength(0);
  expect(duplicatePaths).toEqual([]);
});
