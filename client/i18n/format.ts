import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';

import type { Language } from './languages';
import { common } from './messages/common';

/** An ISO 8601 string, or milliseconds since 1970. */
type Moment = string | number;

export interface Formatters {
  date(moment: Moment): string;
  dateTime(moment: Moment): string;
  /** "3 days ago", "in 2 minutes" or "just now". */
  relative(moment: Moment, now?: number): string;
  number(value: number): string;
  /** For the starting text of a field: it reads back as the same number. */
  typed(value?: number | null): string;
  kg(value: number): string;
  /** 105 gives "105.0%". */
  percent(value: number): string;
}

const DATE_LOCALES = { en: enUS, fr, es };
const PERCENT_SIGNS = { en: '%', fr: '\u00a0%', es: '\u00a0%' };
const DECIMAL_MARKS = { en: '.', fr: ',', es: ',' };
const MINUTE_MS = 60_000;

export function createFormatters(language: Language): Formatters {
  const locale = DATE_LOCALES[language];
  const plain = new Intl.NumberFormat(language, { maximumFractionDigits: 3 });
  const tenths = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  return {
    date: (moment) => format(moment, 'PP', { locale }),
    dateTime: (moment) => format(moment, 'PPp', { locale }),
    relative: (moment, now = Date.now()) =>
      Math.abs(new Date(moment).getTime() - now) < MINUTE_MS
        ? common[language].justNow
        : formatDistanceStrict(moment, now, { locale, addSuffix: true }),
    number: (value) => plain.format(value),
    // A fourth decimal keeps 1.125 from looking like a thousand and more.
    typed: (value) =>
      String(value ?? '')
        .replace(/\.\d{3}$/, '$&0')
        .replace('.', DECIMAL_MARKS[language]),
    kg: (value) => `${plain.format(value)}\u00a0kg`,
    percent: (value) => tenths.format(value) + PERCENT_SIGNS[language],
  };
}
