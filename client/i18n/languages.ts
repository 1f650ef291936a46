export const LANGUAGES = ['en', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export function perLanguage<Value>(make: (language: Language) => Value): Record<Language, Value> {
  return { en: make('en'), fr: make('fr'), es: make('es') };
}
