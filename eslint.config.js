const reactNativeConfig = require('@react-native/eslint-config/flat');

/** The directories of src/. Each may import only those that follow it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'state',
  'voice',
  'services',
  'i18n',
  'domain',
  'content',
  'config',
];
const REACT_FREE_LAYERS = ['domain', 'content'];

const toolingPattern = {
  regex: '^(\\.\\.?/)+(dev|test|scripts)/',
  message: 'The app must not import dev/, test/ or scripts/.',
};
const nativeAdapterPattern = {
  regex: '^\\.\\.?/(.*/)?native/',
  message: 'Only index.js imports src/services/native/.',
};
const nativeLibraryPattern = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-community/netinfo',
    'react-native-bootsplash',
    'react-native-haptic-feedback',
    'react-native-iap',
    'react-native-linear-gradient',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-pager-view',
    'react-native-permissions',
  ],
  message: 'Only src/services/native/ imports a native-only library.',
};
const reactPattern = {
  group: ['react', 'react-*', '@react-*/*'],
  message: 'src/domain/ and src/content/ must not import React.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [toolingPattern, ...patterns] }] },
  };
}

function getUpwardImportPatterns(layer) {
  return LAYERS.slice(0, LAYERS.indexOf(layer)).map(higherLayer => ({
    regex: `^(\\.\\./)+${higherLayer}/`,
    message: `src/${layer}/ must not import src/${higherLayer}/.`,
  }));
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'test-results/'] },
  ...reactNativeConfig,
  {
    files: ['App.tsx', '{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['App.tsx'], [nativeAdapterPattern, nativeLibraryPattern]),
  ...LAYERS.map(layer =>
    restrictImports(
      [`src/${layer}/**/*.{ts,tsx}`],
      [
        nativeAdapterPattern,
        nativeLibraryPattern,
        ...getUpwardImportPatterns(layer),
        ...(REACT_FREE_LAYERS.includes(layer) ? [reactPattern] : []),
      ],
    ),
  ),
  restrictImports(['src/services/native/**/*.{ts,tsx}'], getUpwardImportPatterns('services')),
];
