import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Sharp } from 'sharp';
import { projectDirectory } from '../../paths';

export const androidMainDirectory = path.join(projectDirectory, 'android/app/src/main');
export const assetCatalogDirectory = path.join(projectDirectory, 'ios/TukiCards/Images.xcassets');

export const ANDROID_SCALES_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** An entry of `images` in the Contents.json of an Xcode image set. */
export interface CatalogImage {
  filename: string;
  idiom: string;
  scale: string;
  size?: string;
}

export async function writeSquarePng(
  image: Sharp,
  sizePx: number,
  outputPath: string,
): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image
    .clone()
    .resize(sizePx, sizePx)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(outputPath);
}

export async function writeCatalogContents(
  images: CatalogImage[],
  imageSetDirectory: string,
): Promise<void> {
  const contents = JSON.stringify({ images, info: { author: 'xcode', version: 1 } }, null, 2);
  await writeFile(path.join(imageSetDirectory, 'Contents.json'), `${contents}\n`);
}
