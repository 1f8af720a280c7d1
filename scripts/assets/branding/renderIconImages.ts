import path from 'node:path';
import sharp from 'sharp';
import type { Sharp } from 'sharp';
import { bandThemes } from '../../../src/config/bandThemes';
import { sourceDirectory } from '../../paths';

/** An adaptive icon's layer is 108 dp wide, and a launcher shows the central 72 dp. */
const LAYER_SIZE_PX = 1536;
export const ICON_SIZE_PX = 1024;

export interface IconImages {
  backgroundLayer: Sharp;
  foregroundLayer: Sharp;
  monochromeLayer: Sharp;
  /** The visible part of the foreground on the background, without an alpha channel. */
  squareIcon: Sharp;
}

function renderLayer(fileName: string): Promise<Buffer> {
  const sourcePath = path.join(sourceDirectory, 'branding', fileName);
  return sharp(sourcePath).resize(LAYER_SIZE_PX, LAYER_SIZE_PX).png().toBuffer();
}

function renderBackground(): Promise<Buffer> {
  const [topColor, bottomColor] = bandThemes.age_0.tileColors;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 108 108">
    <linearGradient id="tile" gradientUnits="userSpaceOnUse" x2="0" y1="18" y2="90">
      <stop stop-color="${topColor}"/>
      <stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="108" height="108" fill="url(#tile)"/>
  </svg>`;
  return sharp(Buffer.from(svg)).resize(LAYER_SIZE_PX, LAYER_SIZE_PX).png().toBuffer();
}

export async function renderIconImages(): Promise<IconImages> {
  const background = await renderBackground();
  const foreground = await renderLayer('icon-foreground.svg');
  const monochrome = await renderLayer('icon-monochrome.svg');

  const mergedLayers = await sharp(background)
    .composite([{ input: foreground }])
    .toBuffer();
  const marginPx = (LAYER_SIZE_PX - ICON_SIZE_PX) / 2;
  const squareIcon = await sharp(mergedLayers)
    .extract({ left: marginPx, top: marginPx, width: ICON_SIZE_PX, height: ICON_SIZE_PX })
    .removeAlpha()
    .toBuffer();

  return {
    backgroundLayer: sharp(background),
    foregroundLayer: sharp(foreground),
    monochromeLayer: sharp(monochrome),
    squareIcon: sharp(squareIcon),
  };
}
