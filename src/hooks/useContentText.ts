import type { Localized } from '../config/languages';
import { getDisplayText } from '../content/text';
import { useRecords } from './useRecords';

/** Returns a function that gives catalog text in the current language, ready to display. */
export function useContentText(): (text: Localized) => string {
  const language = useRecords(records => records.settings.language);
  return text => getDisplayText(text, language);
}
