import { generateAudio } from './assets/audio/generateAudio';
import { generateBranding } from './assets/branding/generateBranding';
import { copyFonts } from './assets/copyFonts';
import { generateCredits } from './assets/generateCredits';
import { generateGlyphWidths } from './assets/generateGlyphWidths';
import { generateIconPaths } from './assets/generateIconPaths';
import { generateLicenseTexts } from './assets/generateLicenseTexts';
import { generateImages } from './assets/images/generateImages';
import { runCommand } from './runCommand';
import { selectSteps } from './selectSteps';

/** In running order: `glyphs` and `branding` read the output of `fonts`. */
const STEPS = {
  audio: generateAudio,
  credits: generateCredits,
  licenses: generateLicenseTexts,
  images: generateImages,
  icons: generateIconPaths,
  fonts: copyFonts,
  glyphs: generateGlyphWidths,
  branding: generateBranding,
};

runCommand(async () => {
  for (const [name, runStep] of selectSteps(STEPS)) {
    console.log(`Generating ${name}`);
    await runStep();
  }
});
