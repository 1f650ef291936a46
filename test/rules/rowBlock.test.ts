import { expect, test } from 'vitest';

import { boundsOfRows, nextRowCode, overlappedRow, parallelRows } from '@shared/rules/rowBlock';

const first = { code: 'Y', x: 1, y: 1, lengthM: 27, depthM: 1.1, rotationDeg: 0 };
const pairs = { rowCount: 4, backToBack: true, aisleM: 3 };

test.each([
  ['A', 'B'],
  ['Z', 'AA'],
  ['AZ', 'BA'],
  ['zz', 'aaa'],
  ['R09', 'R10'],
  ['R99', 'R100'],
  ['007', '008'],
  ['2B', '2C'],
  ['Cold Z', 'Cold AA'],
  ['É', 'É2'],
])('row %s is followed by %s', (code, next) => {
  expect(nextRowCode(code)).toBe(next);
});

test('back-to-back rows have an aisle after each pair', () => {
  expect(parallelRows(first, pairs)).toMatchObject([
    { code: 'Y', x: 1, y: 1 },
    { code: 'Z', x: 1, y: 2.3 },
    { code: 'AA', x: 1, y: 6.4 },
    { code: 'AB', x: 1, y: 7.7 },
  ]);
});

test('turned single rows go from left to right, an aisle apart', () => {
  const rows = parallelRows({ ...first, rotationDeg: 90 }, { ...pairs, backToBack: false });
  expect(rows.map(({ x }) => x)).toEqual([1, 5.1, 9.2, 13.3]);
  expect(boundsOfRows(rows)).toEqual({ x: 1, y: 1, width: expect.closeTo(13.4), height: 27 });
});

test('a row overlaps one that it crosses, but not one that it touches', () => {
  const touching = { ...first, y: 2.1 };
  const crossing = { ...first, x: 9, y: 0, rotationDeg: 90 };
  expect(overlappedRow([first], [touching])).toBeUndefined();
  expect(overlappedRow([first], [touching, crossing])).toBe(crossing);
});
