import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Language } from '../config/languages';
import { createTranslator } from './createTranslator';

interface TranslationProviderProps {
  language: Language;
  children: ReactNode;
}

export function TranslationProvider({
  language,
  children,
}: TranslationProviderProps): ReactElement {
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
