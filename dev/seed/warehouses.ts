import type { Priority } from '@shared/schema/deficiency';
import type { RackRowFields, SiteFields } from '@shared/schema/layout';

const BAY_M = 2.8;
const DEPTH_M = 1.1;
const FLUE_M = 0.3;
const AISLE_M = 3.2;

export interface Warehouse {
  site: Omit<SiteFields, 'mediumDueDays'>;
  rows: RackRowFields[];
  findings: Record<Priority, number>;
  /** How many days ago each completed inspection was, oldest first. */
  inspectedDaysAgo: number[];
  /** How many rows yesterday's unfinished inspection has covered. */
  draftRows: number;
}

type Block = Omit<RackRowFields, 'code' | 'lengthM' | 'depthM'>;

/** Rows in back-to-back pairs, with an aisle after each pair. */
function pairedRows(codes: string[], block: Block): RackRowFields[] {
  const across = block.rotationDeg === 0 ? 'y' : 'x';
  const toDecimetre = (metres: number): number => Math.round(metres * 10) / 10;
  return codes.map((code, index) => {
    const gaps = Math.ceil(index / 2) * FLUE_M + Math.floor(index / 2) * AISLE_M;
    return {
      ...block,
      code,
      lengthM: toDecimetre(block.bayCount * BAY_M),
      depthM: DEPTH_M,
      [across]: toDecimetre(block[across] + index * DEPTH_M + gaps),
    };
  });
}

export function countTo(last: number): number[] {
  return Array.from({ length: last }, (_, index) => index + 1);
}

const numbered = (prefix: string, rows: number): string[] =>
  countTo(rows).map((number) => prefix + String(number).padStart(2, '0'));

export const WAREHOUSES: Warehouse[] = [
  {
    site: { name: 'Northgate Distribution Center', city: 'Columbus', widthM: 104, depthM: 90 },
    rows: pairedRows(numbered('R', 34), {
      x: 5,
      y: 5,
      rotationDeg: 90,
      bayCount: 27,
      levelCount: 5,
      positionCount: 3,
      ratedCapacityKg: 1000,
    }),
    findings: { high: 10, medium: 38, low: 102 },
    inspectedDaysAgo: [196, 137, 75, 16],
    draftRows: 6,
  },
  {
    site: { name: 'Lachine Cold Store', city: 'Montréal', widthM: 72, depthM: 40 },
    rows: [
      ...pairedRows([...'ABCDEFGHJKLM'], {
        x: 4,
        y: 4,
        rotationDeg: 0,
        bayCount: 16,
        levelCount: 4,
        positionCount: 2,
        ratedCapacityKg: 1200,
      }),
      ...pairedRows(numbered('FZ', 4), {
        x: 58,
        y: 4,
        rotationDeg: 90,
        bayCount: 11,
        levelCount: 3,
        positionCount: 2,
        ratedCapacityKg: 1500,
      }),
    ],
    findings: { high: 1, medium: 9, low: 24 },
    inspectedDaysAgo: [131, 41],
    draftRows: 0,
  },
  {
    site: { name: 'Apodaca Parts Depot', city: 'Monterrey', widthM: 34, depthM: 22 },
    rows: pairedRows([...'ABCDEF'], {
      x: 4,
      y: 4,
      rotationDeg: 0,
      bayCount: 8,
      levelCount: 4,
      positionCount: 2,
      ratedCapacityKg: 800,
    }),
    findings: { high: 0, medium: 1, low: 7 },
    inspectedDaysAgo: [9],
    draftRows: 0,
  },
];
