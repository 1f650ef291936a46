import { Typography } from '@/constants/theme';
import type { Rectangle } from '@shared/rules/layout';
import { overlap } from '@shared/rules/rowBlock';
import type { RackRowFields } from '@shared/schema/layout';

import type { PlacedRow } from './planRows';

const LINE = Typography.label.fontSize - 1;
const LETTER_WIDTH = Typography.label.fontSize * 0.72;
const CLEARANCE = 3;
/** Rows thinner than this get only a landmark here and there. */
const CROWDED_BELOW = 3.5;
const LANDMARK_SPACING = 28;

export interface RowLabel extends Rectangle {
  code: string;
  /** As when its row starts out of sight, and it is held at the edge of the view. */
  isOnRacks?: boolean;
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
export function rowLabels(rows: PlacedRow[]): RowLabel[] {
  let labels: RowLabel[] = [];
  const unmoved = new Set<RowLabel>();

  for (const { row, box } of rows) {
    const thickness = row.rotationDeg === 0 ? box.height : box.width;
    const label = labelOf(row, box);
    const isCrowded = thickness < CROWDED_BELOW;
    const room = grown(label, isCrowded ? LANDMARK_SPACING : 0);
    const neighbour = labels.find((other) => overlap(other, room));
    if (isCrowded && neighbour) continue;
    label.isOnRacks = rows.some((other) => overlap(other.box, label));
    if (isCrowded && label.isOnRacks) continue;
    if (!neighbour) {
      labels.push(label);
      unmoved.add(label);
    } else if (unmoved.has(neighbour)) {
      const pair = parted(neighbour, label, row.rotationDeg === 0);
      const others = labels.filter((other) => other !== neighbour);
      const isClear = (moved: RowLabel): boolean => !others.some((other) => overlap(other, moved));
      if (pair?.every(isClear)) labels = [...others, ...pair];
    }
  }
  return labels;
}
