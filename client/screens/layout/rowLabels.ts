import { Typography } from '@/constants/theme';
import { rowRectangle, type Rectangle } from '@shared/rules/layout';
import { overlap } from '@shared/rules/rowBlock';
import type { RackRowFields } from '@shared/schema/layout';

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
  /** Held at the edge of the view, on top of its row, whose start is out of sight. */
  isPinned: boolean;
}

export function grown({ x, y, width, height }: Rectangle, by: number): Rectangle {
  return { x: x - by, y: y - by, width: width + 2 * by, height: height + 2 * by };
}

function labelOf({ code, rotationDeg }: RackRowFields, box: Rectangle): RowLabel {
  const isLevel = rotationDeg === 0;
  const thickness = isLevel ? box.height : box.width;
  const width = Math.ceil(code.length * LETTER_WIDTH) + (thickness > 2 * LINE ? 14 : 2);
  const height = Math.floor(Math.max(LINE, Math.min(thickness, 3 * LINE)));
  const [start, length, size] = isLevel ? [box.x, box.width, width] : [box.y, box.height, height];
  const along = Math.min(Math.max(start - size - CLEARANCE, 0), start + length - size);
  return {
    code,
    x: Math.round(isLevel ? along : box.x + (thickness - width) / 2),
    y: Math.round(isLevel ? box.y + (thickness - height) / 2 : along),
    width,
    height,
    isPinned: start < size,
  };
}

/** Back-to-back rows' labels each give way a little. Any further, and they would mislead. */
function parted(first: RowLabel, second: RowLabel, isLevel: boolean): RowLabel[] | undefined {
  const [axis, size] = isLevel ? (['y', 'height'] as const) : (['x', 'width'] as const);
  const [near, far] = first[axis] <= second[axis] ? [first, second] : [second, first];
  const step = (near[axis] + near[size] - far[axis]) / 2;
  if (step > near[size] / 3) return undefined;
  return [
    { ...near, [axis]: near[axis] - step },
    { ...far, [axis]: far[axis] + step },
  ];
}

/** A label stands before its row's first bay, and is left out where there is no room. */
export function rowLabels(rows: readonly PlanRow[], camera: Camera, view: Size): RowLabel[] {
  const sheet = sheetOf(view);
  let labels: RowLabel[] = [];
  const unmoved = new Set<RowLabel>();

  for (const { row } of rows) {
    const box = toScreen(camera, rowRectangle(row));
    if (!overlap(box, sheet)) continue;
    const label = labelOf(row, box);
    const isCrowded = row.depthM * camera.scale < CROWDED_BELOW;
    const room = grown(label, isCrowded ? LANDMARK_SPACING : 0);
    const neighbour = labels.find((other) => overlap(other, room));
    if (!neighbour) {
      labels.push(label);
      unmoved.add(label);
    } else if (!isCrowded && unmoved.has(neighbour)) {
      const pair = parted(neighbour, label, row.rotationDeg === 0);
      const others = labels.filter((other) => other !== neighbour);
      const isClear = (moved: RowLabel): boolean => !others.some((other) => overlap(other, moved));
      if (pair?.every(isClear)) labels = [...others, ...pair];
    }
  }
  return labels;
}
