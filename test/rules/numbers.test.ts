import { expect, it } from 'vitest';

import { capacityStatus, utilizationPercent } from '@shared/rules/capacity';
import { parseTypedNumber } from '@shared/rules/typedNumber';

it.each([
  [1050, 1000, 105, 'over'],
  [1701, 2000, 85.1, 'ok'],
  [999.6, 1000, 100, 'over'],
  [999.4, 1000, 99.9, 'near'],
  [899.5, 1000, 90, 'near'],
  [0, 1000, 0, 'ok'],
])('%d of %d kg is %d percent: %s', (load, rated, percent, status) => {
  expect([utilizationPercent(load, rated), capacityStatus(load, rated)]).toEqual([percent, status]);
});

const KG = { min: 0, max: 100_000, unit: 'kg' };

it.each([
  ['1050,5', 1050.5],
  ['1050.5', 1050.5],
  [' 1 050,5 kg', 1050.5],
  ['1\u202f050,5KG', 1050.5],
  ['1,050.5', 1050.5],
  ['1.050,5', 1050.5],
  ["1'050", 1050],
  [',5', 0.5],
  ['0,125', 0.125],
  ['0', 0],
  ['  ', null],
])('reads "%s" as %s', (typed, value) => {
  expect(parseTypedNumber(typed, KG)).toEqual({ value });
});

it.each([
  ['1,050', 'ambiguous'],
  ['1.050 kg', 'ambiguous'],
  ['10 50', 'not_a_number'],
  ['1,0,5', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['2200 lb', 'not_a_number'],
  ['kg', 'not_a_number'],
  ['-5', 'out_of_range'],
  ['1,000,000', 'out_of_range'],
])('does not guess at "%s": %s', (typed, problem) => {
  expect(parseTypedNumber(typed, KG)).toEqual({ problem });
});

it('asks for a whole number where it counts things', () => {
  expect(parseTypedNumber('2,5', { min: 1, max: 9, whole: true })).toEqual({
    problem: 'not_whole',
  });
});
