import { copyAndroidFonts } from './copyAndroidFonts';
import { renderIconImages } from './renderIconImages';
import { writeAndroidIcons } from './writeAndroidIcons';
import { writeIosIcons } from './writeIosIcons';
import { writeSplashLogos } from './writeSplashLogos';

/** Writes the icons, splash logo and fonts of the native projects. Run it after `copyFonts`. */
export async function generateBranding(): Promise<void> {
  const iconImages = await renderIconImages();
  await writeAndroidIcons(iconImages);
  await writeIosIcons(iconImages.squareIcon);
  await writeSplashLogos();
  await copyAndroidFonts();
}
