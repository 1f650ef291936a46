import { describe, expect, test } from 'vitest';

import { gapLimitMm, suggestPriority, usualDamage, usualRemedy } from '@shared/rules/damage';
import { bayIdOf, locationIdOf } from '@shared/rules/ids';
import { placeInBay, positionFor, positionsOverlap } from '@shared/rules/positionParts';
import { COMPONENT_TYPES } from '@shared/schema/deficiency';

describe('a suggested priority', () => {
  test.each([
    ['upright', 'across', 3, 'low'],
    ['upright', 'across', 3.1, 'medium'],
    ['upright', 'across', 6, 'high'],
    ['upright', 'along', 5, 'low'],
    ['upright', 'along', 9.9, 'medium'],
    ['upright', 'along', 10, 'high'],
    ['bracing', 'across', 10, 'low'],
    ['bracing', 'along', 19, 'medium'],
    ['bracing', 'across', 20, 'high'],
  ])('for %s bent %s by %d mm is %s', (component, bend, gapMm, priority) => {
    expect(suggestPriority(['bent'], { gapMm, limitMm: gapLimitMm(component, bend) })).toBe(
      priority,
    );
  });

  test('is High for anything torn, whatever the gap', () => {
    expect(suggestPriority(['torn'], null)).toBe('high');
    expect(suggestPriority(['torn'], { gapMm: 0, limitMm: 3 })).toBe('high');
  });

  test('is withheld without a measurement, and for a broken weld with a small gap', () => {
    expect(suggestPriority(['bent'], null)).toBeNull();
    expect(suggestPriority(['broken_weld'], { gapMm: 1, limitMm: 10 })).toBeNull();
  });
});

describe('the usual remedy', () => {
  test('grows with the priority', () => {
    const remedies = ['low', 'medium', 'high'].map((priority) =>
      usualRemedy('upright', ['dented'], priority),
    );
    expect(remedies).toEqual(['monitor', 'repair', 'replace']);
  });

  test('is the strongest that any of the damage calls for', () => {
    expect(usualRemedy('anchor', ['loose', 'sheared'], 'low')).toBe('replace');
  });

  test.each(COMPONENT_TYPES)('for a High %s is always more than monitoring', (component) => {
    for (const damage of usualDamage(component)) {
      expect(usualRemedy(component, [damage], 'high') ?? 'monitor').not.toBe('monitor');
    }
  });
});

describe('a position', () => {
  test('keeps only the parts that its component has, and all of free text', () => {
    expect(positionFor('beam', 'level:2 side:left face:front')).toBe('level:2 face:front');
    expect(positionFor('anchor', 'behind the charger')).toBe('behind the charger');
  });

  test('overlaps another unless they disagree on a part', () => {
    expect(positionsOverlap('side:left', 'level:1 side:left face:front')).toBe(true);
    expect(positionsOverlap('level:1 side:right', 'level:1 side:left')).toBe(false);
  });

  test('loses a level that its new bay does not have', () => {
    const bayId = bayIdOf(crypto.randomUUID(), 2);
    const shape = { row: { levelCount: 3, positionCount: 2 }, bays: new Map() };
    expect(placeInBay(shape, bayId, 'level:5 side:left').componentPosition).toBe('side:left');
    expect(placeInBay(shape, bayId, 'level:3 pallet:2').locationId).toBe(
      locationIdOf(bayId, { bay: 2, level: 3, position: 2 }),
    );
  });
});
