import { describe, expect, test } from 'vitest';

import { Sizes } from '@/constants/theme';
import { countTo, measureElevation, partTargets, spotOf } from '@/screens/bay/elevationGeometry';
import { distanceTo } from '@/screens/layout/camera';
import { parsePosition } from '@shared/rules/position';
import { overlap } from '@shared/rules/rowBlock';
import { COMPONENT_TYPES } from '@shared/schema/deficiency';

describe.each([272, 342, 540, 600])('any bay drawn %i points wide', (width) => {
  const racks = countTo(15).flatMap((levels) =>
    countTo(4).map((positions) => measureElevation(width, levels, positions)),
  );

  test('has targets large enough for a glove, none on top of another', () => {
    for (const rack of racks) {
      const areas = partTargets(rack).map(({ area }) => area);
      expect(areas.filter((area) => Math.min(area.width, area.height) < Sizes.target)).toEqual([]);
      expect(areas.filter((a) => areas.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    }
  });

  test('puts the marker of each part on the target of that part', () => {
    for (const rack of racks) {
      const missed = partTargets(rack).filter(({ area, componentType, componentPosition }) =>
        distanceTo(area, spotOf(rack, componentType, parsePosition(componentPosition))),
      );
      expect(missed).toEqual([]);
    }
  });

  test('keeps a marker in the picture when its level or pallet does not exist', () => {
    for (const rack of racks) {
      const spots = COMPONENT_TYPES.map((type) => spotOf(rack, type, { level: 99, pallet: 9 }));
      expect(spots.filter((spot) => distanceTo({ x: 0, y: 0, ...rack }, spot) > 0)).toEqual([]);
    }
  });
});
