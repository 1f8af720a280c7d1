const path = require('node:path');

const ENTRY_PATH = path.join(__dirname, 'index.js');

module.exports = api => {
  const offerCodeKey = api.cache.using(() => process.env.OFFER_CODE_KEY || null);
  if (api.env('production') && offerCodeKey === null) {
    throw new Error(
      'A release bundle requires the OFFER_CODE_KEY environment variable. See docs/release.md.',
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
    overrides: [
      {
        test: filePath => filePath === ENTRY_PATH,
        plugins: [['transform-define', { 'process.env.OFFER_CODE_KEY': offerCodeKey }]],
      },
    ],
  };
};
