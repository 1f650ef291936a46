import { Typography } from '@/constants/theme';
import { rowRectangle, type Rectangle } from '@shared/rules/layout';
import { overlap } from '@shared/rules/rowBlock';

import { sheetOf, toScreen, type Camera, type Size } from './camera';
import type { PlanRow } from './planRows';

const LINE = Typography.label.fontSize - 1;
const LETTER_WIDTH = Typography.label.fontSize * 0.72;
const CLEARANCE = 3;
/** Rows thinner than this get only a landmark here and there. */
const CROWDED_BELOW = 3.5;
const LANDMARK_SPACING = 28;

export interface RowLabel extends Rectangle {
  code: string;
}

/**
 * A label stands before its row's first bay, or at the edge of the view when that is out of sight.
 * It steps aside for a back-to-back neighbour's, and is left out where there is no room.
 */
export function rowLabels(rows: readonly PlanRow[], camera: Camera, view: Size): RowLabel[] {
  const sheet = sheetOf(view);
  const labels: RowLabel[] = [];

  for (const { row } of rows) {
    const box = toScreen(camera, rowRectangle(row));
    if (!overlap(box, sheet)) continue;
    const thickness = row.depthM * camera.scale;
    const width = Math.ceil(row.code.length * LETTER_WIDTH) + (thickness > LINE ? 10 : 2);
    const height = Math.round(Math.max(LINE, Math.min(thickness, 2 * LINE)));
    const before = (start: number, length: number, size: number): number =>
      Math.min(Math.max(start - size - CLEARANCE, 0), start + length - size);
    const isLevel = row.rotationDeg === 0;
    const label = {
      code: row.code,
      x: Math.round(isLevel ? before(box.x, box.width, width) : box.x + (thickness - width) / 2),
      y: Math.round(isLevel ? box.y + (thickness - height) / 2 : before(box.y, box.height, height)),
      width,
      height,
    };

    const neighbour = labels.find((other) => overlap(other, label));
    if (neighbour) {
      const [axis, size] = isLevel ? (['y', 'height'] as const) : (['x', 'width'] as const);
      const step = neighbour[axis] + neighbour[size] - label[axis];
      if (step > label[size] * 0.7) continue;
      label[axis] += step;
    }
    const room = grown(label, thickness < CROWDED_BELOW ? LANDMARK_SPACING : 0);
    if (!labels.some((other) => overlap(other, room))) labels.push(label);
  }
  return labels;
}

export function grown({ x, y, width, height }: Rectangle, by: number): Rectangle {
  return { x: x - by, y: y - by, width: width + 2 * by, height: height + 2 * by };
}
