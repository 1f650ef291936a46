import { I18n } from 'i18n-js';

import type { Language } from './languages';
import { messages } from './messages';

type Leaf = string | { one: string; other: string };
type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Leaf ? Key : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

type Features = typeof messages;
export type MessageKey = Paths<{ [Feature in keyof Features]: Features[Feature]['en'] }>;

/** `count` picks the plural form. Numbers are written as the language writes them. */
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

const PLACEHOLDER = /%\{(\w+)\}/g;

export function createTranslate(
  language: Language,
  formatNumber: (value: number) => string,
): Translate {
  const features = Object.entries(messages).map(([name, feature]) => [name, feature[language]]);
  const i18n = new I18n({ [language]: Object.fromEntries(features) }, { locale: language });

  i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);
  // The default makes a pass per placeholder, and so expands one that a user typed.
  i18n.interpolate = (_, message, values) =>
    message.replace(PLACEHOLDER, (placeholder, name: string) => {
      const value: string | number = values[name] ?? placeholder;
      return typeof value === 'number' ? formatNumber(value) : value;
    });

  const fixedTexts: Record<string, string> = {};
  return (key, values) => (values ? i18n.t(key, values) : (fixedTexts[key] ??= i18n.t(key)));
}
