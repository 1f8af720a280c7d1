import { readFileSync } from 'node:fs';
import path from 'node:path';
import appConfig from '../../app.json';
import { listFilePaths } from '../../scripts/bundle/mediaFiles';
import { APPLICATION_ID, RECORDINGS_DIRECTORY_NAME } from '../../src/config/identifiers';
import { fontFileNames, getProjectPath, readText, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const { manifest } = readXml(MAIN_DIRECTORY, 'AndroidManifest.xml');
const mainActivity = readText(MAIN_DIRECTORY, 'java/com/tukicards/app/MainActivity.kt');

test('installs under the application id that clip URIs contain', () => {
  const applicationIdLines = readText('android/app/build.gradle').match(/applicationId.*/g);

  expect(applicationIdLines).toEqual([`applicationId "${APPLICATION_ID}"`]);
});

test('starts the component that index.js registers', () => {
  expect(mainActivity).toContain(`getMainComponentName(): String = "${appConfig.name}"`);
});

test('sets the fragment factory before the activity restores its state', () => {
  expect(mainActivity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\).*super\.onCreate/s);
});

test('requests only the permissions that the app uses', () => {
  const requestedPermissions = manifest['uses-permission']
    .filter(permission => permission['tools:node'] !== 'remove')
    .map(permission => permission['android:name']);

  expect(requestedPermissions.sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.RECORD_AUDIO',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('installs on a device without a microphone', () => {
  expect(manifest['uses-feature']).toEqual({
    'android:name': 'android.hardware.microphone',
    'android:required': 'false',
  });
});

test('disables right-to-left layout', () => {
  expect(manifest.application['android:supportsRtl']).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])('excludes the recordings from %s', mode => {
  const rulesResource = manifest.application['android:dataExtractionRules'].replace('@', '');
  const rules = readXml(MAIN_DIRECTORY, `res/${rulesResource}.xml`)['data-extraction-rules'];

  expect(rules[mode].exclude).toEqual({ domain: 'file', path: RECORDINGS_DIRECTORY_NAME });
});

test.each(fontFileNames)('packages the current %s', fileName => {
  const sourceFont = readFileSync(getProjectPath('assets/fonts', fileName));
  const packagedFont = readFileSync(getProjectPath(MAIN_DIRECTORY, 'assets/fonts', fileName));

  expect(packagedFont.equals(sourceFont)).toBe(true);
});

/** Returns references such as `@mipmap/ic_launcher` and `@color/primary`. */
function listDefinedResources() {
  return listFilePaths(getProjectPath(MAIN_DIRECTORY, 'res')).flatMap(filePath => {
    const [directoryType] = path.basename(path.dirname(filePath)).split('-');
    if (directoryType !== 'values') {
      return `@${directoryType}/${path.parse(filePath).name}`;
    }
    const definitions = readFileSync(filePath, 'utf8').matchAll(/<(\w+) name="(\w+)"/g);
    return [...definitions].map(([, type, name]) => `@${type}/${name}`);
  });
}

test.each([
  'AndroidManifest.xml',
  'res/values/styles.xml',
  'res/mipmap-anydpi-v26/ic_launcher.xml',
  'res/mipmap-anydpi-v26/ic_launcher_round.xml',
])('defines every resource that %s references', filePath => {
  const references = readText(MAIN_DIRECTORY, filePath).match(/@\w+\/\w+/g);

  expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
});
