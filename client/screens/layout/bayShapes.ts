import { getRectanglePath } from '@/components/svgPaths';
import { Typography, type Tone } from '@/constants/theme';
import type { Rectangle } from '@shared/rules/layout';
import type { Priority } from '@shared/schema/deficiency';

import type { PlacedRow } from './planRows';

// The least room, in points, that each kind of detail needs.
const GAPS_FROM = 6;
const MARKS_FROM = 4;
const NUMBERS_FROM = { thickness: 17, pitch: 40 };
const DIGIT_WIDTH = Typography.label.fontSize * 0.6;

/** All that is drawn in one tone, merged so that the plan has a few nodes however many bays. */
export interface ToneShapes {
  boxes: string;
  marks: string;
  digits: { text: string; x: number[]; y: number[] };
}

export interface BayShapes {
  /** In drawing order, with the worst on top. */
  tones: Map<Tone, ToneShapes>;
  blockedOutlines: string;
}

/** A cross, a triangle or a dot, so that priority never rests on colour alone. */
export function priorityMark(priority: Priority, x: number, y: number, radius: number): string {
  const half = radius / 2;
  const dot = radius * 0.75;
  const arc = (by: number): string => `a${dot} ${dot} 0 0 0 ${by} 0`;
  if (priority === 'low') return `M${x - dot} ${y}${arc(2 * dot)}${arc(-2 * dot)}z`;
  if (priority === 'medium') return `M${x} ${y - radius}l${radius} ${2 * radius}h${-2 * radius}z`;
  const bar = (left: number, lean: number): string =>
    `M${left} ${y - radius}h${half}l${lean} ${2 * radius}h${-half}z`;
  return bar(x - radius, 3 * half) + bar(x + half, -3 * half);
}

function addNumber({ digits }: ToneShapes, bay: number, x: number, y: number): void {
  const text = String(bay).padStart(2, '0');
  digits.text += text;
  for (let at = 0; at < text.length; at += 1) {
    digits.x.push(Math.round(x + (at - text.length / 2) * DIGIT_WIDTH));
    digits.y.push(Math.round(y) + 4);
  }
}

function addRow(shapes: BayShapes, entry: PlacedRow, sheet: Rectangle, hasDetail: boolean): void {
  const { row, box, worst, blockedBy, proposed } = entry;
  const isLevel = row.rotationDeg === 0;
  const [along, across, length, breadth] = isLevel
    ? (['x', 'y', 'width', 'height'] as const)
    : (['y', 'x', 'height', 'width'] as const);
  const pitch = box[length] / row.bayCount;
  // Whole points keep every edge sharp.
  const side = Math.round(box[across]);
  const thickness = Math.max(1, Math.floor(box[breadth]));
  const gap = pitch < GAPS_FROM ? 0 : Math.min(3, Math.ceil(pitch / 40));
  const hasMarks = hasDetail && gap > 0 && thickness >= MARKS_FROM;
  const hasNumbers = thickness >= NUMBERS_FROM.thickness && pitch >= NUMBERS_FROM.pitch;
  const radius = Math.min(6, Math.round(Math.min(thickness, pitch - gap) * 0.7) / 2);
  const first = Math.max(1, Math.ceil((sheet[along] - box[along]) / pitch));
  const last = Math.min(
    row.bayCount,
    Math.ceil((sheet[along] + sheet[length] - box[along]) / pitch),
  );

  for (let bay = first; bay <= last; bay += 1) {
    const priority = worst?.get(bay);
    const tone = shapes.tones.get(priority ?? (proposed ? 'primary' : 'neutral'))!;
    const start = Math.round(box[along] + (bay - 1) * pitch);
    // With no gaps to show, a run of like bays is one box.
    while (gap === 0 && bay < last && worst?.get(bay + 1) === priority) bay += 1;
    const extent = Math.max(1, Math.round(box[along] + bay * pitch) - start - gap);
    const x = isLevel ? start : side;
    const y = isLevel ? side : start;
    const width = isLevel ? extent : thickness;
    const height = isLevel ? thickness : extent;
    tone.boxes += getRectanglePath({ x, y, width, height });
    if (!hasMarks) continue;

    const apart = priority && hasNumbers ? 9 : 0;
    const [dx, dy] = isLevel ? [apart, 0] : [0, apart];
    if (priority)
      tone.marks += priorityMark(priority, x + width / 2 - dx, y + height / 2 - dy, radius);
    if (hasNumbers) addNumber(tone, bay, x + width / 2 + dx, y + height / 2 + dy);
    if (priority !== 'high' && blockedBy?.has(bay)) {
      const outline = { x: x + 0.5, y: y + 0.5, width: width - 1, height: height - 1 };
      shapes.blockedOutlines += getRectanglePath(outline);
    }
  }
}

/** The bays that fall on the sheet, in screen points, with as much detail as their size allows. */
export function bayShapes(rows: PlacedRow[], sheet: Rectangle, hasDetail: boolean): BayShapes {
  const order: Tone[] = ['neutral', 'low', 'medium', 'high', 'primary'];
  const blank = (): ToneShapes => ({ boxes: '', marks: '', digits: { text: '', x: [], y: [] } });
  const shapes = { tones: new Map(order.map((tone) => [tone, blank()])), blockedOutlines: '' };
  for (const entry of rows) addRow(shapes, entry, sheet, hasDetail);
  return shapes;
}
