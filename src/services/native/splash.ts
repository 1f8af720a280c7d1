import BootSplash from 'react-native-bootsplash';
import type { Splash } from '../appServices';

export function createSplash(): Splash {
  return { hideSplash: () => BootSplash.hide({ fade: true }) };
}
