import { findBundleProblems } from '../../scripts/bundle/findBundleProblems';

const validReport = {
  modulePaths: ['index.js', 'node_modules/react-native/src/private/devsupport/dev/menu.js'],
  missingMediaPaths: [],
  bytecodeBytes: 4_000_000,
  assetBytes: 17_000_000,
  fontBytes: 1_000_000,
};

test('accepts a complete bundle of exactly 22 MB', () => {
  expect(findBundleProblems(validReport)).toEqual([]);
});

test('reports a total above 22 MB', () => {
  const problems = findBundleProblems({ ...validReport, fontBytes: 1_010_000 });

  expect(problems).toEqual(['Size 22.01 MB exceeds 22.00 MB']);
});

test('reports a missing clip', () => {
  const missingMediaPaths = ['assets/audio/en/word_cat.mp3'];

  const problems = findBundleProblems({ ...validReport, missingMediaPaths });

  expect(problems).toEqual(['Missing media file "assets/audio/en/word_cat.mp3"']);
});

test.each([
  'dev/billing.fake.ts',
  'test/helpers/setUpJest.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports the bundled module %s', modulePath => {
  const problems = findBundleProblems({ ...validReport, modulePaths: [modulePath] });

  expect(problems).toEqual([`Bundled development module "${modulePath}"`]);
});
