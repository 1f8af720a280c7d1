import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import notoIconNames from '../../assets/source/noto-icons.json';
import { composeImage } from '../../scripts/assets/images/composeImage';
import { listImageAssetIds } from '../../scripts/assets/images/imageAssetIds';
import { assetsDirectory, sourceDirectory } from '../../scripts/paths';
import { imageAssets } from '../../src/content/generated/imageAssets';

const MAX_TOTAL_BYTES = 6_000_000;

const imagesDirectory = path.join(assetsDirectory, 'images');
const referencedAssetIds = listImageAssetIds();

function listImagePaths() {
  return readdirSync(imagesDirectory).flatMap(variant =>
    readdirSync(path.join(imagesDirectory, variant)).map(fileName => `${variant}/${fileName}`),
  );
}

describe('generated images', () => {
  test('the index lists exactly the referenced images', () => {
    expect(Object.keys(imageAssets)).toEqual(referencedAssetIds);
  });

  test('the images directory contains exactly the referenced images', () => {
    const expectedPaths = referencedAssetIds.map(assetId => `${assetId}.webp`);

    expect(listImagePaths().sort()).toEqual(expectedPaths);
  });

  test('the total size is under 6 MB', () => {
    const totalBytes = listImagePaths()
      .map(imagePath => statSync(path.join(imagesDirectory, imagePath)).size)
      .reduce((sum, sizeBytes) => sum + sizeBytes, 0);

    expect(totalBytes).toBeLessThan(MAX_TOTAL_BYTES);
  });
});

describe('picture sources', () => {
  test('drawings and Noto entries map one to one onto the referenced pictures', () => {
    const expectedPictureIds = new Set(
      referencedAssetIds
        .filter(assetId => !/^(tuki|scenes)\//.test(assetId))
        .map(assetId => path.basename(assetId)),
    );
    const drawingIds = readdirSync(path.join(sourceDirectory, 'pictures')).map(fileName =>
      path.basename(fileName, '.svg'),
    );

    const sourceIds = [...drawingIds, ...Object.keys(notoIconNames)];

    expect(sourceIds.sort()).toEqual([...expectedPictureIds].sort());
  });
});

describe('composeImage', () => {
  test('throws an error that names a pictureId without a source', () => {
    expect(() => composeImage('pictures/missing')).toThrow('No source for pictureId "missing"');
  });

  test('throws an error that names an unknown variant', () => {
    expect(() => composeImage('posters/cow')).toThrow('Unknown variant "posters"');
  });

  test('uses 1024 px for the picture of a listen card', () => {
    expect(composeImage('pictures/cow').widthPx).toBe(1024);
  });

  test('uses 640 px for a picture that no listen card shows', () => {
    expect(composeImage('pictures/banana').widthPx).toBe(640);
  });
});
