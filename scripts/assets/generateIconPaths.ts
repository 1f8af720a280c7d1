import { icons as phosphor } from '@iconify-json/ph';
import { writeGeneratedModule } from './generatedModule';

const PHOSPHOR_NAMES = {
  arrowLeft: 'arrow-fat-left-fill',
  arrowRight: 'arrow-fat-right-fill',
  back: 'arrow-u-up-left-bold',
  backspace: 'backspace-bold',
  cards: 'cards-fill',
  caretLeft: 'caret-left-bold',
  caretRight: 'caret-right-bold',
  chart: 'chart-bar-fill',
  check: 'check-bold',
  checkCircle: 'check-circle-fill',
  clock: 'clock-fill',
  close: 'x-bold',
  gear: 'gear-six-fill',
  gift: 'gift-fill',
  home: 'house-fill',
  hourglass: 'hourglass-medium-fill',
  info: 'info-fill',
  language: 'translate-bold',
  lock: 'lock-key-fill',
  microphone: 'microphone-fill',
  microphoneOff: 'microphone-slash-fill',
  microphoneOutline: 'microphone-bold',
  minus: 'minus-bold',
  offline: 'wifi-slash-bold',
  people: 'users-fill',
  play: 'play-fill',
  plus: 'plus-bold',
  reset: 'arrow-counter-clockwise-bold',
  search: 'magnifying-glass-bold',
  shield: 'shield-check-fill',
  speaker: 'speaker-high-fill',
  stop: 'stop-fill',
  store: 'storefront-fill',
  trash: 'trash-fill',
  unlock: 'lock-key-open-fill',
  warning: 'warning-circle-fill',
};

function getPathData(phosphorName: string): string {
  const pathData = phosphor.icons[phosphorName]?.body.match(/^<path [^>]*\bd="([^"]+)"\/>$/)?.[1];
  if (pathData === undefined) {
    throw new Error(`Phosphor icon "${phosphorName}" is missing or is not a single path`);
  }
  return pathData;
}

/** Writes the SVG path data of the interface icons, each in a 256×256 view box. */
export async function generateIconPaths(): Promise<void> {
  await writeGeneratedModule('iconPaths.ts', [
    'export const iconPaths = {',
    ...Object.entries(PHOSPHOR_NAMES).map(
      ([iconName, phosphorName]) => `  ${iconName}: '${getPathData(phosphorName)}',`,
    ),
    '};',
  ]);
}
