import path from 'node:path';
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { sourceDirectory } from '../../paths';
import {
  ANDROID_SCALES_BY_DENSITY,
  androidMainDirectory,
  assetCatalogDirectory,
  writeCatalogContents,
  writeSquarePng,
} from './nativeResources';
import type { CatalogImage } from './nativeResources';

/** Android draws the logo at 288 dp and clips it to a circle of 192 dp. */
const LOGO_SIZE_DP = 288;
const TUKI_SIZE_DP = 184;
const RENDER_SCALE = 4;
const IOS_SCALES = [1, 2, 3];

async function renderLogo(): Promise<Sharp> {
  const tuki = await sharp(path.join(sourceDirectory, 'tuki/greeting.svg'))
    .resize({ width: TUKI_SIZE_DP * RENDER_SCALE })
    .png()
    .toBuffer();
  const sizePx = LOGO_SIZE_DP * RENDER_SCALE;
  const logo = await sharp({
    create: { width: sizePx, height: sizePx, channels: 4, background: 'transparent' },
  })
    .composite([{ input: tuki }])
    .png()
    .toBuffer();
  return sharp(logo);
}

export async function writeSplashLogos(): Promise<void> {
  const logo = await renderLogo();

  for (const [density, scale] of Object.entries(ANDROID_SCALES_BY_DENSITY)) {
    const outputPath = path.join(androidMainDirectory, `res/drawable-${density}/splash_logo.png`);
    await writeSquarePng(logo, LOGO_SIZE_DP * scale, outputPath);
  }

  const imageSetDirectory = path.join(assetCatalogDirectory, 'SplashLogo.imageset');
  const catalogImages: CatalogImage[] = [];
  for (const scale of IOS_SCALES) {
    const filename = `splash-logo@${scale}x.png`;
    await writeSquarePng(logo, LOGO_SIZE_DP * scale, path.join(imageSetDirectory, filename));
    catalogImages.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeCatalogContents(catalogImages, imageSetDirectory);
}
