import type { Translate } from '@/i18n';
import { readNumber, readText } from '@/i18n/readInput';
import { DEFAULT_MEDIUM_DUE_DAYS } from '@shared/rules/siteData';
import { siteFields, type SiteFields } from '@shared/schema/layout';
import { LIMITS } from '@shared/schema/limits';

export type TypedSite = Record<keyof SiteFields, string>;

const SIZE = { ...LIMITS.siteSizeM, unit: 'm' } as const;

export function typedSite(
  site: SiteFields | undefined,
  write: (value?: number) => string,
): TypedSite {
  return {
    name: site?.name ?? '',
    city: site?.city ?? '',
    widthM: write(site?.widthM),
    depthM: write(site?.depthM),
    mediumDueDays: write(site?.mediumDueDays ?? DEFAULT_MEDIUM_DUE_DAYS),
  };
}

interface SiteReading {
  /** Undefined while any field has an error. */
  fields: SiteFields | undefined;
  readings: Record<keyof SiteFields, { error?: string }>;
}

export function readSite(t: Translate, typed: TypedSite): SiteReading {
  const readings = {
    name: readText(t, typed.name, LIMITS.name),
    city: readText(t, typed.city, LIMITS.city),
    widthM: readNumber(t, typed.widthM, SIZE),
    depthM: readNumber(t, typed.depthM, SIZE),
    mediumDueDays: readNumber(t, typed.mediumDueDays, { ...LIMITS.mediumDueDays, whole: true }),
  };
  const values = Object.entries(readings).map(([field, { value }]) => [field, value]);
  return { readings, fields: siteFields.safeParse(Object.fromEntries(values)).data };
}
