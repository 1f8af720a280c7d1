// Hermes has no Intl.PluralRules, which i18next needs for Russian plurals.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Language } from '../config/languages';
import en from './locales/en.json';
import ru from './locales/ru.json';

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  translator.init({
    lng: language,
    resources: { en: { translation: en }, ru: { translation: ru } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return translator;
}
