import type { ReactElement } from 'react';

import { TextField } from '@/components/TextField';
import { useI18n } from '@/hooks/useI18n';

import type { CapacityForm, Weight } from './useCapacityForm';

const LABELS = { ratedCapacityKg: 'capacity.rated', declaredLoadKg: 'capacity.declared' } as const;

interface Props {
  form: CapacityForm;
  weight: Weight;
  /** What the field shows until the user types. */
  initial: number | null;
  hint?: string;
  onSubmit: () => void;
}

export function WeightField({ form, weight, initial, hint, onSubmit }: Props): ReactElement {
  const { t, format } = useI18n();
  return (
    <TextField
      label={t(LABELS[weight])}
      unit="kg"
      inputMode="decimal"
      selectTextOnFocus
      hint={hint}
      error={form.errors[weight]}
      value={form.typed[weight] ?? format.typed(initial)}
      onChangeText={(text) => form.setTyped(weight, text)}
      onSubmitEditing={onSubmit}
    />
  );
}
