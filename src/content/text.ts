import type { Language, Localized } from '../config/languages';

export const STRESS_MARK = '\u0301';

/** Returns `text` in `language` without the stress marks that narration needs. */
export function getDisplayText(text: Localized, language: Language): string {
  return text[language].replaceAll(STRESS_MARK, '');
}
