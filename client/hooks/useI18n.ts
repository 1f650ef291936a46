import { useContext } from 'react';

import { LanguageContext } from '@/context/LanguageContext';
import { LOCALES, type Locale } from '@/i18n';

/** `t` and `format` keep their identity until the language changes. */
export function useI18n(): Locale {
  return LOCALES[useContext(LanguageContext)];
}
