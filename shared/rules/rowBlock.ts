import type { RackRowFields } from '../schema/layout';
import { rowRectangle, type Rectangle, type RowGeometry } from './layout';

/** The gap that row spacers hold between two rows standing back to back. */
const FLUE_M = 0.2;
const TOUCHING_M = 0.001;

/** How parallel rows are set out. */
export interface BlockPattern {
  rowCount: number;
  backToBack: boolean;
  aisleM: number;
}

export function toMillimetre(metres: number): number {
  return Math.round(metres * 1000) / 1000;
}

function nextLetters(letters: string): string {
  if (letters === '') return 'A';
  const head = letters.slice(0, -1);
  if (letters.endsWith('Z')) return `${nextLetters(head)}A`;
  return head + String.fromCharCode(letters.charCodeAt(head.length) + 1);
}

/** Z is followed by AA, and R09 by R10. */
export function nextRowCode(code: string): string {
  const counter = /(\d+|[A-Z]+|[a-z]+)$/.exec(code)?.[0];
  if (!counter) return `${code}2`;
  const stem = code.slice(0, -counter.length);
  if (/\d/.test(counter)) return stem + String(Number(counter) + 1).padStart(counter.length, '0');
  const next = nextLetters(counter.toUpperCase());
  return stem + (/[a-z]/.test(counter) ? next.toLowerCase() : next);
}

/** Copies of the first row, each beside the last, with their codes counting on. */
export function parallelRows(first: RackRowFields, pattern: BlockPattern): RackRowFields[] {
  const across = first.rotationDeg === 0 ? 'y' : 'x';
  const rows = [first];
  for (let last = first; rows.length < pattern.rowCount; rows.push(last)) {
    const gap = pattern.backToBack && rows.length % 2 === 1 ? FLUE_M : pattern.aisleM;
    const offset = toMillimetre(last[across] + last.depthM + gap);
    last = { ...last, code: nextRowCode(last.code), [across]: offset };
  }
  return rows;
}

/** The smallest rectangle around one row or more. */
export function boundsOfRows(rows: readonly RowGeometry[]): Rectangle {
  const boxes = rows.map(rowRectangle);
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Rectangles that only touch do not overlap. */
export function overlap(a: Rectangle, b: Rectangle): boolean {
  return (
    a.x + TOUCHING_M < b.x + b.width &&
    b.x + TOUCHING_M < a.x + a.width &&
    a.y + TOUCHING_M < b.y + b.height &&
    b.y + TOUCHING_M < a.y + a.height
  );
}

/** The first of `others` that one of `rows` would stand on. */
export function overlappedRow<Row extends RowGeometry>(
  rows: readonly RowGeometry[],
  others: readonly Row[],
): Row | undefined {
  const boxes = rows.map(rowRectangle);
  return others.find((other) => {
    const taken = rowRectangle(other);
    return boxes.some((box) => overlap(box, taken));
  });
}
