import path from 'node:path';
import type { Sharp } from 'sharp';
import { assetCatalogDirectory, writeCatalogContents, writeSquarePng } from './nativeResources';
import type { CatalogImage } from './nativeResources';

const ICON_SLOTS = [
  { idiom: 'iphone', sizesPt: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', sizesPt: [20, 29, 40], scales: [1, 2] },
  { idiom: 'ipad', sizesPt: [76, 83.5], scales: [2] },
  { idiom: 'ios-marketing', sizesPt: [1024], scales: [1] },
];

/** App Store Connect rejects a `squareIcon` that has an alpha channel. */
export async function writeIosIcons(squareIcon: Sharp): Promise<void> {
  const iconSetDirectory = path.join(assetCatalogDirectory, 'AppIcon.appiconset');
  const catalogImages: CatalogImage[] = [];

  for (const { idiom, sizesPt, scales } of ICON_SLOTS) {
    for (const sizePt of sizesPt) {
      for (const scale of scales) {
        const filename = `${idiom}-${sizePt}@${scale}x.png`;
        await writeSquarePng(squareIcon, sizePt * scale, path.join(iconSetDirectory, filename));
        catalogImages.push({ filename, idiom, scale: `${scale}x`, size: `${sizePt}x${sizePt}` });
      }
    }
  }
  await writeCatalogContents(catalogImages, iconSetDirectory);
}
