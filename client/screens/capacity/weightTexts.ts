import type { Locale } from '@/i18n';
import type { PalletLocationFields } from '@shared/schema/layout';

/** A location's rating and load in words, leaving out what is not known. */
export function weightTexts({ t, format }: Locale, location: PalletLocationFields): string[] {
  const { ratedCapacityKg: rated, declaredLoadKg: load } = location;
  return [
    ...(rated === null ? [] : [t('capacity.ratedValue', { weight: format.kg(rated) })]),
    ...(load === null ? [] : [t('capacity.declaredValue', { weight: format.kg(load) })]),
  ];
}
