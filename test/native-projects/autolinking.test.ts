import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../package.json';
import { getProjectPath, readXml } from './projectFiles';

const { dependencies: linkedLibraries } = JSON.parse(
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {
    cwd: getProjectPath(),
    encoding: 'utf8',
  }),
);

test.each(['android', 'ios'])('links exactly the declared native libraries on %s', platform => {
  const expectedNames = Object.keys(packageJson.dependencies).filter(name =>
    existsSync(getProjectPath('node_modules', name, 'android')),
  );

  const linkedNames = Object.values(linkedLibraries)
    .filter(library => library.platforms[platform])
    .map(library => library.name);

  expect(linkedNames.sort()).toEqual(expectedNames.sort());
});

test("declares or removes every permission that a library's manifest adds", () => {
  const { manifest } = readXml('android/app/src/main/AndroidManifest.xml');
  const appPermissions = manifest['uses-permission'].map(permission => permission['android:name']);

  const libraryPermissions = Object.values(linkedLibraries)
    .map(library => path.join(library.platforms.android.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(manifestPath => existsSync(manifestPath))
    .flatMap(
      manifestPath => readFileSync(manifestPath, 'utf8').match(/[\w.]+\.permission\.\w+/g) ?? [],
    );

  expect(libraryPermissions).not.toHaveLength(0);
  expect(appPermissions).toEqual(expect.arrayContaining(libraryPermissions));
});
