export type NumberProblem = 'not_a_number' | 'ambiguous' | 'not_whole' | 'out_of_range';

/** A blank field gives a null value, which is not the same as 0. */
export type TypedNumber = { value: number | null } | { problem: NumberProblem };

export interface NumberRules {
  min: number;
  max: number;
  whole?: boolean;
  /** May follow the number. */
  unit?: 'kg' | 'm' | 'mm';
}

/** `1,050` is a thousand and fifty in London and just over one in Lyon. */
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(-?\d+|(?=[.,]\d))()(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

export function parseTypedNumber(typed: string, rules: NumberRules): TypedNumber {
  const spaced = typed.replace(/\s+/g, ' ').trim();
  if (spaced === '') return { value: null };
  const bare = rules.unit ? spaced.replace(new RegExp(` ?${rules.unit}$`, 'i'), '') : spaced;
  if (AMBIGUOUS.test(bare)) return { problem: 'ambiguous' };
  const match = PLAIN.exec(bare) ?? GROUPED.exec(bare);
  if (!match) return { problem: 'not_a_number' };
  const [, whole = '', , fraction = ''] = match;
  const value = Number(`${whole.replace(/[^\d-]/g, '')}.${fraction}`);
  if (rules.whole && !Number.isInteger(value)) return { problem: 'not_whole' };
  return value < rules.min || value > rules.max ? { problem: 'out_of_range' } : { value };
}
