import { mkdir, rm, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pMap from 'p-map';
import sharp from 'sharp';
import { assetsDirectory } from '../../paths';
import { writeGeneratedModule, getImportName } from '../generatedModule';
import { composeImage, type VectorImage } from './composeImage';
import { listImageAssetIds } from './imageAssetIds';

interface RenderedImage {
  assetId: string;
  webp: Buffer;
}

const WEBP_QUALITY = 80;
const IMAGES_PER_PROGRESS_LINE = 25;

const outputDirectory = path.join(assetsDirectory, 'images');

async function renderWebp({ svg, widthPx, shouldCenter }: VectorImage): Promise<Buffer> {
  const png = await sharp(Buffer.from(svg)).resize({ width: widthPx }).png().toBuffer();
  const image = sharp(png);
  if (shouldCenter) {
    image.trim({ background: 'transparent', threshold: 0 }).resize(widthPx, widthPx, {
      fit: 'contain',
      withoutEnlargement: true,
      background: 'transparent',
    });
  }
  return image.webp({ quality: WEBP_QUALITY, smartSubsample: true }).toBuffer();
}

function renderImages(assetIds: string[]): Promise<RenderedImage[]> {
  // Composing every image first reports a missing source before the slow rasterization starts.
  const jobs = assetIds.map(assetId => ({ assetId, image: composeImage(assetId) }));
  let renderedCount = 0;
  return pMap(
    jobs,
    async ({ assetId, image }) => {
      const webp = await renderWebp(image);
      renderedCount += 1;
      if (renderedCount % IMAGES_PER_PROGRESS_LINE === 0 || renderedCount === jobs.length) {
        console.log(`Images: ${renderedCount}/${jobs.length}`);
      }
      return { assetId, webp };
    },
    { concurrency: availableParallelism() },
  );
}

async function replaceImageFiles(images: RenderedImage[]): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  for (const { assetId, webp } of images) {
    const outputPath = path.join(outputDirectory, `${assetId}.webp`);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, webp);
  }
}

async function writeImageIndex(assetIds: string[]): Promise<void> {
  await writeGeneratedModule('imageAssets.ts', [
    ...assetIds.map(
      assetId => `import ${getImportName(assetId)} from '../../../assets/images/${assetId}.webp';`,
    ),
    '',
    'export const imageAssets = {',
    ...assetIds.map(assetId => `  '${assetId}': ${getImportName(assetId)},`),
    '};',
  ]);
}

/**
 * Replaces assets/images and its index with the images that the app references. No output changes
 * unless every image renders.
 */
export async function generateImages(): Promise<void> {
  const assetIds = listImageAssetIds();
  const images = await renderImages(assetIds);
  await replaceImageFiles(images);
  await writeImageIndex(assetIds);
}
