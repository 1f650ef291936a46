import { useState } from 'react';

import { useI18n } from '@/hooks/useI18n';
import { readNumber, readOptionalNumber } from '@/i18n/readInput';
import { editLocation, rateBay, rateRow, type SeenRow } from '@/store/capacity';
import type { Command } from '@/store/command';
import type { Place } from '@shared/rules/ids';
import type { PalletLocationFields } from '@shared/schema/layout';
import { LIMITS } from '@shared/schema/limits';

export const TARGETS = ['location', 'bay', 'row'] as const;
export type Target = (typeof TARGETS)[number];

export type Weight = keyof PalletLocationFields;
type ByWeight = Partial<Record<Weight, string>>;

const WEIGHTS: Weight[] = ['ratedCapacityKg', 'declaredLoadKg'];

export interface CapacityForm {
  /** Only the fields that the user has touched, so that the others are never saved. */
  typed: ByWeight;
  /** Those of them that hold a valid weight, or are blank. */
  edited: Partial<PalletLocationFields>;
  isValid: boolean;
  /** Empty until a save is tried. */
  errors: ByWeight;
  setTyped(weight: Weight, text: string): void;
  /** Null when a field is wrong, which then shows its error. */
  submit(): Command | null;
}

export function useCapacityForm(seen: SeenRow, place: Place, target: Target): CapacityForm {
  const { t } = useI18n();
  const [typed, setTyped] = useState<ByWeight>({});
  const [triedTarget, setTriedTarget] = useState<Target>();

  const edited: Partial<PalletLocationFields> = {};
  const errors: ByWeight = {};
  const read = (weight: Weight, reader: typeof readOptionalNumber): void => {
    const reading = reader(t, typed[weight] ?? '', { ...LIMITS[weight], unit: 'kg' });
    if (reading.error === undefined) edited[weight] = reading.value;
    else errors[weight] = reading.error;
  };
  if (target !== 'location') read('ratedCapacityKg', readNumber);
  else for (const weight of WEIGHTS) if (weight in typed) read(weight, readOptionalNumber);

  const isValid = Object.keys(errors).length === 0;

  const submit = (): Command | null => {
    setTriedTarget(target);
    if (!isValid) return null;
    if (target === 'location') return editLocation(seen, place, edited);
    const rating = edited.ratedCapacityKg!;
    return target === 'bay' ? rateBay(seen, place.bay, rating) : rateRow(seen, rating);
  };

  return {
    typed,
    edited,
    isValid,
    errors: triedTarget === target ? errors : {},
    setTyped: (weight, text) => setTyped((before) => ({ ...before, [weight]: text })),
    submit,
  };
}
