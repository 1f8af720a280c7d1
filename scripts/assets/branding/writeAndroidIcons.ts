import path from 'node:path';
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { ANDROID_SCALES_BY_DENSITY, androidMainDirectory, writeSquarePng } from './nativeResources';
import { ICON_SIZE_PX } from './renderIconImages';
import type { IconImages } from './renderIconImages';

const LAYER_SIZE_DP = 108;
const LEGACY_ICON_SIZE_DP = 48;
const LEGACY_MARGIN_PX = 48;
const STORE_ICON_SIZE_PX = 512;

/** Android 7 has no adaptive icons and applies no mask, so its icons include their shape. */
async function renderLegacyIcon(squareIcon: Sharp, cornerRadiusPercent: number): Promise<Sharp> {
  const mask = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}">
    <rect width="100%" height="100%" rx="${cornerRadiusPercent}%"/>
  </svg>`;
  const maskedIcon = await squareIcon
    .clone()
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .toBuffer();
  const paddedIcon = await sharp(maskedIcon)
    .extend({
      top: LEGACY_MARGIN_PX,
      right: LEGACY_MARGIN_PX,
      bottom: LEGACY_MARGIN_PX,
      left: LEGACY_MARGIN_PX,
      background: 'transparent',
    })
    .toBuffer();
  return sharp(paddedIcon);
}

export async function writeAndroidIcons(images: IconImages): Promise<void> {
  const legacyIcon = await renderLegacyIcon(images.squareIcon, 20);
  const roundLegacyIcon = await renderLegacyIcon(images.squareIcon, 50);
  const mipmaps = [
    { name: 'ic_launcher', image: legacyIcon, sizeDp: LEGACY_ICON_SIZE_DP },
    { name: 'ic_launcher_round', image: roundLegacyIcon, sizeDp: LEGACY_ICON_SIZE_DP },
    { name: 'ic_launcher_background', image: images.backgroundLayer, sizeDp: LAYER_SIZE_DP },
    { name: 'ic_launcher_foreground', image: images.foregroundLayer, sizeDp: LAYER_SIZE_DP },
    { name: 'ic_launcher_monochrome', image: images.monochromeLayer, sizeDp: LAYER_SIZE_DP },
  ];

  for (const [density, scale] of Object.entries(ANDROID_SCALES_BY_DENSITY)) {
    for (const { name, image, sizeDp } of mipmaps) {
      const outputPath = path.join(androidMainDirectory, `res/mipmap-${density}/${name}.png`);
      await writeSquarePng(image, sizeDp * scale, outputPath);
    }
  }

  // Play Console requires a 32-bit PNG. The file is not packaged.
  const storeIconPath = path.join(androidMainDirectory, 'ic_launcher-playstore.png');
  await writeSquarePng(images.squareIcon.clone().ensureAlpha(), STORE_ICON_SIZE_PX, storeIconPath);
}
