import { Sizes } from '@/constants/theme';
import type { BayAddress } from '@shared/rules/baySearch';
import { rowRectangle } from '@shared/rules/layout';
import type { RackRow } from '@shared/schema/layout';

import { distanceTo, toScreen, type Camera, type Point } from './camera';

/** How far from a row a touch still means that row, in points. */
export const REACH = Sizes.gloveTarget / 2;

/** The bay nearest to a point on screen, if any is within reach. */
export function bayAt(
  rows: readonly RackRow[],
  camera: Camera,
  point: Point,
): BayAddress | undefined {
  let nearest: BayAddress | undefined;
  let least = REACH;
  for (const row of rows) {
    const box = toScreen(camera, rowRectangle(row));
    const distance = distanceTo(box, point);
    if (distance > least) continue;
    const along =
      row.rotationDeg === 0 ? (point.x - box.x) / box.width : (point.y - box.y) / box.height;
    nearest = { row, bay: Math.min(row.bayCount, Math.max(1, Math.ceil(along * row.bayCount))) };
    least = distance;
  }
  return nearest;
}
