import { useMemo, useState } from 'react';

import { useI18n } from '@/hooks/useI18n';
import type { Translate } from '@/i18n';
import { readNumber, readOptionalNumber, readText, type Reading } from '@/i18n/readInput';
import { countCharacters } from '@shared/rules/text';
import type { NumberRules } from '@shared/rules/typedNumber';
import type { RackRow, RackRowFields } from '@shared/schema/layout';
import { LIMITS } from '@shared/schema/limits';

import { rowsOfValues, type RowValues } from './rowValues';

type Choices = Pick<RowValues, 'rotationDeg' | 'backToBack'>;
export type TypedName = Exclude<keyof RowValues, keyof Choices>;

const MOST_ROWS_AT_ONCE = 400;

export const NUMBER_RULES: Record<Exclude<TypedName, 'code'>, NumberRules> = {
  rowCount: { min: 1, max: MOST_ROWS_AT_ONCE, whole: true },
  bayCount: { ...LIMITS.bayCount, whole: true },
  levelCount: { ...LIMITS.levelCount, whole: true },
  positionCount: { ...LIMITS.positionCount, whole: true },
  ratedCapacityKg: { ...LIMITS.ratedCapacityKg, unit: 'kg' },
  aisleM: { min: 0.5, max: 50, unit: 'm' },
  bayWidthM: {
    min: LIMITS.rowLengthM.min,
    max: LIMITS.rowLengthM.max / LIMITS.bayCount.max,
    unit: 'm',
  },
  depthM: { ...LIMITS.rowDepthM, unit: 'm' },
  x: { ...LIMITS.coordinateM, unit: 'm' },
  y: { ...LIMITS.coordinateM, unit: 'm' },
};

function read(t: Translate, name: TypedName, text: string): Reading<RowValues[TypedName]> {
  if (name === 'code') return readText(t, text, LIMITS.rowCode);
  return (name === 'ratedCapacityKg' ? readOptionalNumber : readNumber)(
    t,
    text,
    NUMBER_RULES[name],
  );
}

function codeProblem(t: Translate, rows: RackRowFields[], others: RackRow[]): string | undefined {
  const taken = new Set(others.map(({ code }) => code.toLowerCase()));
  const clash = rows.find(({ code }) => taken.has(code.toLowerCase()));
  if (clash) return t('layout.form.codeTaken', { code: clash.code });
  const { max } = LIMITS.rowCode;
  const isTooLong = rows.some(({ code }) => countCharacters(code) > max);
  return isTooLong ? t('problems.text.tooLong', { max }) : undefined;
}

export interface RowFormState {
  /** The last good value of each field, so that the preview holds still during typing. */
  values: RowValues;
  rows: RackRowFields[];
  hasChanges: boolean;
  field(name: TypedName): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
    onBlur(): void;
  };
  choose(choice: Partial<Choices>): void;
  /** Shows every error, and says whether there is none. */
  check(): boolean;
}

export function useRowForm(start: () => RowValues, others: RackRow[]): RowFormState {
  const { t, format } = useI18n();
  const [initial] = useState(start);
  const [values, setValues] = useState(initial);
  const [typed, setTyped] = useState<Partial<Record<TypedName, string>>>({});
  /** Half-typed text is not yet a mistake. */
  const [typing, setTyping] = useState<TypedName>();
  const rows = useMemo(() => rowsOfValues(values), [values]);

  const errorOf = (name: TypedName): string | undefined => {
    const text = typed[name];
    if (name === 'aisleM' && values.rowCount === 1) return undefined;
    const unreadable = text === undefined ? undefined : read(t, name, text).error;
    return unreadable ?? (name === 'code' ? codeProblem(t, rows, others) : undefined);
  };
  const startingText = (name: TypedName): string => {
    if (name === 'code') return initial.code;
    return format.typed(name === 'bayWidthM' ? Number(initial[name].toFixed(2)) : initial[name]);
  };

  return {
    values,
    rows,
    hasChanges: values !== initial || Object.keys(typed).length > 0,
    field: (name) => ({
      value: typed[name] ?? startingText(name),
      error: name === typing ? undefined : errorOf(name),
      onChangeText(text) {
        const { value } = read(t, name, text);
        setTyping(name);
        setTyped((before) => ({ ...before, [name]: text }));
        if (value !== undefined) setValues((before) => ({ ...before, [name]: value }));
      },
      onBlur: () => setTyping(undefined),
    }),
    choose: (choice) => setValues({ ...values, ...choice }),
    check() {
      setTyping(undefined);
      return !['code' as const, ...(Object.keys(typed) as TypedName[])].some(errorOf);
    },
  };
}
