import type { Deficiency } from '../schema/deficiency';
import type { RackRow, RackRowFields, SiteFields } from '../schema/layout';
import { placeOf, type Place } from './ids';
import { memoByIdentity } from './memo';
import { parsePosition } from './position';
import type { RowContent, SiteData } from './siteData';

export const ROW_DEFAULTS = {
  rotationDeg: 0,
  levelCount: 4,
  positionCount: 2,
  ratedCapacityKg: null,
} as const satisfies Partial<RackRowFields>;

const MILLIMETRE = 0.001;

export type RowGeometry = Pick<RackRowFields, 'x' | 'y' | 'lengthM' | 'depthM' | 'rotationDeg'>;

/** In metres from the site's top left corner. */
export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A row's bays run left to right, or top to bottom when it is turned. */
export function rowRectangle({ x, y, lengthM, depthM, rotationDeg }: RowGeometry): Rectangle {
  return rotationDeg === 0
    ? { x, y, width: lengthM, height: depthM }
    : { x, y, width: depthM, height: lengthM };
}

export function fitsSite(row: RowGeometry, site: Pick<SiteFields, 'widthM' | 'depthM'>): boolean {
  const { x, y, width, height } = rowRectangle(row);
  return x + width <= site.widthM + MILLIMETRE && y + height <= site.depthM + MILLIMETRE;
}

export function isRowCodeTaken(data: SiteData, code: string, exceptRowId?: string): boolean {
  const wanted = code.toLowerCase();
  return [...data.rows.values()].some(
    (row) => !row.deleted && row.id !== exceptRowId && row.code.toLowerCase() === wanted,
  );
}

// Padding puts R2 before R10, and Z before AA.
function walkingKey({ code }: RackRow): string {
  return code.toUpperCase().replace(/\d+|[A-Z]+/g, (run) => run.padStart(12));
}

/** Every row, deleted ones too, in the order of their codes. */
export const rowsInWalkingOrder = memoByIdentity((rows: SiteData['rows']): RackRow[] =>
  [...rows.values()]
    .map((row) => ({ row, key: walkingKey(row) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ row }) => row),
);

export const standingRows = memoByIdentity((rows: SiteData['rows']): RackRow[] =>
  rowsInWalkingOrder(rows).filter((row) => !row.deleted),
);

/** What decides which locations a row has. */
export interface RowShape {
  row: RackRow;
  bays: RowContent['bays'];
}

export function levelCountOf({ row, bays }: RowShape, bay: number): number {
  return bays.get(bay)?.levelCount ?? row.levelCount;
}

export function hasPlace(shape: RowShape, { bay, level, position }: Place): boolean {
  const { row } = shape;
  const hasBay = !row.deleted && bay >= 1 && bay <= row.bayCount;
  return hasBay && level <= levelCountOf(shape, bay) && position <= row.positionCount;
}

export type Placed = Pick<Deficiency, 'bayId' | 'locationId' | 'componentPosition'>;

/** As exactly as the finding says: level and position are 0 where it names none. */
export function placeOfFinding({ bayId, locationId, componentPosition }: Placed): Place {
  if (locationId) return placeOf(locationId);
  const { level = 0, pallet = 0 } = parsePosition(componentPosition) ?? {};
  return { bay: placeOf(bayId).bay, level, position: level && pallet };
}

export function bayCode(rowCode: string, bay: number): string {
  return `${rowCode}-${String(bay).padStart(2, '0')}`;
}

/** `A-03`, `A-03-2` or `A-03-2-1`. */
export function placeCode(rowCode: string, { bay, level, position }: Place): string {
  return bayCode(rowCode, bay) + (level ? `-${level}` : '') + (position ? `-${position}` : '');
}
