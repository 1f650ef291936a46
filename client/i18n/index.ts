import { createFormatters, type Formatters } from './format';
import { perLanguage, type Language } from './languages';
import { createTranslate, type Translate } from './translate';

export type { MessageKey, Translate } from './translate';

export interface Locale {
  language: Language;
  t: Translate;
  format: Formatters;
}

export const LOCALES = perLanguage((language): Locale => {
  const format = createFormatters(language);
  return { language, format, t: createTranslate(language, format.number) };
});
