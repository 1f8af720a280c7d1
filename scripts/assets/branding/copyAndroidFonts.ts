import { cp } from 'node:fs/promises';
import path from 'node:path';
import { assetsDirectory } from '../../paths';
import { androidMainDirectory } from './nativeResources';

/** Android loads fonts from its own assets. The Xcode project references assets/fonts directly. */
export async function copyAndroidFonts(): Promise<void> {
  const outputDirectory = path.join(androidMainDirectory, 'assets/fonts');
  await cp(path.join(assetsDirectory, 'fonts'), outputDirectory, { recursive: true });
}
