import { cp } from 'node:fs/promises';
import path from 'node:path';
import { assetsDirectory } from '../paths';

/** Android finds a font by its file name and iOS by its PostScript name, so the two are equal. */
const PACKAGE_PATHS_BY_FILE_NAME = {
  'Nunito-SemiBold.ttf': '600SemiBold/Nunito_600SemiBold.ttf',
  'Nunito-ExtraBold.ttf': '800ExtraBold/Nunito_800ExtraBold.ttf',
  'Nunito-Black.ttf': '900Black/Nunito_900Black.ttf',
};

export async function copyFonts(): Promise<void> {
  for (const [fileName, packagePath] of Object.entries(PACKAGE_PATHS_BY_FILE_NAME)) {
    const sourcePath = require.resolve(`@expo-google-fonts/nunito/${packagePath}`);
    await cp(sourcePath, path.join(assetsDirectory, 'fonts', fileName));
  }
}
