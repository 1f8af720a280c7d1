import { getLocales } from 'react-native-localize';
import type { Language } from '../../config/languages';

export function getDeviceLanguage(): Language {
  const [primaryLocale] = getLocales();
  return primaryLocale?.languageCode === 'ru' ? 'ru' : 'en';
}
