import { expect, test } from 'vitest';

import { arcsOf, DONUT_SIZE, sliceAt } from '@/components/charts/donutGeometry';

const MIDDLE = DONUT_SIZE / 2;

test('a tap finds its slice clockwise from the top, and none in the hole', () => {
  const [quarter, empty, rest] = [{ value: 1 }, { value: 0 }, { value: 3 }];
  const arcs = arcsOf([quarter, empty, rest]);
  expect(sliceAt(arcs, DONUT_SIZE - 5, MIDDLE - 5)).toBe(quarter);
  expect(sliceAt(arcs, DONUT_SIZE - 5, MIDDLE + 5)).toBe(rest);
  expect(sliceAt(arcs, MIDDLE - 5, 5)).toBe(rest);
  expect(sliceAt(arcs, MIDDLE, MIDDLE)).toBeUndefined();
});

test('one among ten thousand can still be tapped', () => {
  const one = { value: 1 };
  const arcs = arcsOf([one, { value: 9999 }]);
  expect(sliceAt(arcs, MIDDLE + 12, 10)).toBe(one);
  expect(arcs[1].to).toBeCloseTo(1);
});
