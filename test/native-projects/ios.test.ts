/** @jest-environment node */
import { existsSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import appConfig from '../../app.json';
import { APPLICATION_ID, FULL_VERSION_PRODUCT_ID } from '../../src/config/identifiers';
import { LANGUAGES } from '../../src/config/languages';
import { fontFileNames, getProjectPath, readText, readXml } from './projectFiles';

const ICON_SET_DIRECTORY = 'ios/TukiCards/Images.xcassets/AppIcon.appiconset';
const infoPlist = plist.parse(readText('ios/TukiCards/Info.plist'));
const { objects, rootObject } = xcode
  .project(getProjectPath('ios/TukiCards.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;
const objectsById = Object.assign({}, ...Object.values(objects));
const project = objectsById[rootObject];

function listObjects(isa) {
  return Object.values(objectsById).filter(object => object.isa === isa);
}

/** Returns the source files below the group `objectId`, without products and CocoaPods output. */
function listReferencedPaths(objectId, parentDirectory = 'ios') {
  const object = objectsById[objectId];
  if (object.sourceTree !== '"<group>"' || object.path === 'Pods') {
    return [];
  }
  const objectPath = path.posix.join(parentDirectory, object.path?.replaceAll('"', '') ?? '');
  return (
    object.children?.flatMap(child => listReferencedPaths(child.value, objectPath)) ?? [objectPath]
  );
}

function listBuildPhaseFileNames(isa) {
  const [buildPhase] = listObjects(isa);
  return buildPhase.files.map(buildFile => {
    const file = objectsById[objectsById[buildFile.value].fileRef];
    return (file.name ?? file.path).replaceAll('"', '');
  });
}

const referencedPaths = listReferencedPaths(project.mainGroup);

test.each(referencedPaths)('contains the referenced file %s', filePath => {
  expect(existsSync(getProjectPath(filePath))).toBe(true);
});

test('uses the application id as the bundle identifier of both configurations', () => {
  const bundleIdentifiers = listObjects('XCBuildConfiguration').flatMap(
    configuration =>
      configuration.buildSettings.PRODUCT_BUNDLE_IDENTIFIER?.replaceAll('"', '') ?? [],
  );

  expect(bundleIdentifiers).toEqual([APPLICATION_ID, APPLICATION_ID]);
});

test('starts the component that index.js registers', () => {
  expect(readText('ios/TukiCards/AppDelegate.swift')).toContain(
    `withModuleName: "${appConfig.name}"`,
  );
});

test('compiles the scene delegate that Info.plist names', () => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

  expect(listBuildPhaseFileNames('PBXSourcesBuildPhase')).toContain(`${className}.swift`);
});

test('registers every font', () => {
  expect(infoPlist.UIAppFonts).toEqual(fontFileNames);
});

test.each([
  ...fontFileNames,
  'InfoPlist.strings',
  'LaunchScreen.storyboard',
  'PrivacyInfo.xcprivacy',
])('copies %s into the app', fileName => {
  expect(listBuildPhaseFileNames('PBXResourcesBuildPhase')).toContain(fileName);
});

test('has a purpose string for the microphone only', () => {
  const purposeKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

  expect(purposeKeys).toEqual(['NSMicrophoneUsageDescription']);
});

test.each(LANGUAGES)('localizes the app name and the purpose string in %s', language => {
  const stringsPath = referencedPaths.find(filePath => filePath.includes(`/${language}.lproj/`));
  const entries = readText(stringsPath).matchAll(/^"(\w+)" = ".+";$/gm);

  expect([...entries].map(([, key]) => key)).toEqual([
    'CFBundleDisplayName',
    'NSMicrophoneUsageDescription',
  ]);
});

test('compiles the microphone permission handler', () => {
  expect(readText('ios/Podfile')).toMatch(/^setup_permissions\(\['Microphone'\]\)$/m);
});

test("offers the full version as a non-consumable in the scheme's StoreKit configuration", () => {
  const { Scheme } = readXml('ios/TukiCards.xcodeproj/xcshareddata/xcschemes/TukiCards.xcscheme');
  const { identifier } = Scheme.LaunchAction.StoreKitConfigurationFileReference;
  const { products } = JSON.parse(readText('ios/TukiCards.xcworkspace', identifier));

  expect(products).toMatchObject([{ productID: FULL_VERSION_PRODUCT_ID, type: 'NonConsumable' }]);
});

test('contains the image that the launch screen shows', () => {
  const { resources } = readXml('ios/TukiCards/LaunchScreen.storyboard').document;
  const imageSetDirectory = `ios/TukiCards/Images.xcassets/${resources.image.name}.imageset`;

  expect(existsSync(getProjectPath(imageSetDirectory, 'Contents.json'))).toBe(true);
});

test.each(JSON.parse(readText(ICON_SET_DIRECTORY, 'Contents.json')).images)(
  'has an opaque $idiom icon of $size at $scale',
  async ({ filename, size, scale }) => {
    const sizePx = parseFloat(size) * parseFloat(scale);

    const metadata = await sharp(getProjectPath(ICON_SET_DIRECTORY, filename)).metadata();

    expect(metadata).toMatchObject({ width: sizePx, height: sizePx, hasAlpha: false });
  },
);
