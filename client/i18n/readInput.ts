import { cleanText, countCharacters } from '@shared/rules/text';
import { parseTypedNumber, type NumberRules } from '@shared/rules/typedNumber';
import { emailSchema } from '@shared/schema/accounts';

import type { Translate } from './translate';

/** What a field holds: its clean value, or the message to show beside it. */
export type Reading<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: string };

/** A blank field reads as null. */
export function readOptionalNumber(
  t: Translate,
  typed: string,
  rules: NumberRules,
): Reading<number | null> {
  const parsed = parseTypedNumber(typed, rules);
  if ('value' in parsed) return parsed;
  return { error: t(`problems.number.${parsed.problem}`, { min: rules.min, max: rules.max }) };
}

export function readNumber(t: Translate, typed: string, rules: NumberRules): Reading<number> {
  const { value, error } = readOptionalNumber(t, typed, rules);
  return typeof value === 'number' ? { value } : { error: error ?? t('problems.number.required') };
}

export function readText(
  t: Translate,
  typed: string,
  { min, max }: { min: number; max: number },
): Reading<string> {
  const value = cleanText(typed);
  const length = countCharacters(value);
  if (length >= min && length <= max) return { value };
  if (min > 1) return { error: t('problems.text.length', { min, max }) };
  return { error: t(length > max ? 'problems.text.tooLong' : 'problems.text.required', { max }) };
}

export function readEmail(t: Translate, typed: string): Reading<string> {
  const parsed = emailSchema.safeParse(typed);
  return parsed.success ? { value: parsed.data } : { error: t('problems.email') };
}
