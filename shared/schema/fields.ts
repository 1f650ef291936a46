import { z } from 'zod';

import { cleanText, countCharacters } from '../rules/text';

export const id = z.uuid().toLowerCase();

const NORMALIZED_TIME = /:\d\d\.\d{3}Z$/;

/** Always UTC with milliseconds, so that two times compare as strings. */
export const time = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => (NORMALIZED_TIME.test(value) ? value : new Date(value).toISOString()));

export const version = z.int32().min(0);

export function text(limits: { min: number; max: number }): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .refine((value) => {
      const length = countCharacters(value);
      return length >= limits.min && length <= limits.max;
    }, `Must be ${limits.min} to ${limits.max} characters`)
    .meta({ minLength: limits.min, maxLength: limits.max });
}

export function count(limits: { min: number; max: number }): z.ZodInt {
  return z.int().min(limits.min).max(limits.max);
}

export function measure(limits: { min: number; max: number }): z.ZodNumber {
  return z.number().min(limits.min).max(limits.max);
}

/** Accepts any JSON object without visiting or copying its properties, as `z.record` would. */
export function uncheckedObject<Value = unknown>(): z.ZodType<Record<string, Value>> {
  return z
    .custom<Record<string, Value>>(
      (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
      'Must be an object',
    )
    .meta({ type: 'object' });
}

/** What every record that travels by sync has. A site's `siteId` is its own id. */
export const synced = z.object({ id, siteId: id, version, updatedAt: time });
export type Synced = z.infer<typeof synced>;
