import { generateAudio } from './assets/audio/generateAudio';
import { generateBranding } from './assets/branding/generateBranding';
import { copyFonts } from './assets/copyFonts';
import { generateCredits } from './assets/generateCredits';
import { generateIconPaths } from './assets/generateIconPaths';
import { generateImages } from './assets/images/generateImages';
import { runCommand } from './runCommand';

/** In running order: `branding` copies the fonts into the Android project. */
const STEPS = {
  audio: generateAudio,
  credits: generateCredits,
  images: generateImages,
  icons: generateIconPaths,
  fonts: copyFonts,
  branding: generateBranding,
};

runCommand(async () => {
  const requestedNames = process.argv.slice(2);
  const unknownName = requestedNames.find(name => !Object.hasOwn(STEPS, name));
  if (unknownName !== undefined) {
    throw new Error(
      `Unknown step "${unknownName}". The steps are: ${Object.keys(STEPS).join(', ')}`,
    );
  }
  for (const [name, runStep] of Object.entries(STEPS)) {
    if (requestedNames.length === 0 || requestedNames.includes(name)) {
      console.log(`Generating ${name}`);
      await runStep();
    }
  }
});
