export const LANGUAGES = ['en', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export function perLanguage<Value>(make: (language: Language) => Value): Record<Language, Value> {
  return { en: make('en'), fr: make('fr'), es: make('es') };
}

export function firstSupported(wanted: (string | null)[]): Language {
  return wanted.find((code): code is Language => LANGUAGES.some((ours) => ours === code)) ?? 'en';
}
