import { isRowCodeTaken, ROW_DEFAULTS, standingRows } from '@shared/rules/layout';
import {
  boundsOfRows,
  nextRowCode,
  parallelRows,
  toMillimetre,
  type BlockPattern,
} from '@shared/rules/rowBlock';
import type { SiteData } from '@shared/rules/siteData';
import type { RackRowFields } from '@shared/schema/layout';

/** People know a bay's width, which is its beam's length, better than a row's length. */
export interface RowValues extends Omit<RackRowFields, 'lengthM'>, BlockPattern {
  bayWidthM: number;
}

const ONE_ROW: BlockPattern = { rowCount: 1, backToBack: true, aisleM: 3 };
const USUAL_RACK = { bayWidthM: 2.7, depthM: 1.1, bayCount: 10 };
const WALL_CLEARANCE_M = 1;

export function valuesOfRow(row: RackRowFields): RowValues {
  const { code, x, y, depthM, rotationDeg, bayCount, levelCount, positionCount } = row;
  return {
    ...{ code, x, y, depthM, rotationDeg, bayCount, levelCount, positionCount },
    ...ONE_ROW,
    ratedCapacityKg: row.ratedCapacityKg,
    bayWidthM: row.lengthM / bayCount,
  };
}

/** Like the last row and an aisle beyond the others, but never with a rating that nobody gave. */
export function suggestedValues(data: SiteData): RowValues {
  const rows = standingRows(data.rows);
  const last = rows[rows.length - 1];
  if (!last) {
    const room = Math.floor((data.site.widthM - WALL_CLEARANCE_M) / USUAL_RACK.bayWidthM);
    const bayCount = Math.max(1, Math.min(USUAL_RACK.bayCount, room));
    const corner = { x: WALL_CLEARANCE_M, y: WALL_CLEARANCE_M };
    return { ...ROW_DEFAULTS, ...ONE_ROW, ...USUAL_RACK, ...corner, code: 'A', bayCount };
  }
  let code = nextRowCode(last.code);
  while (isRowCodeTaken(data, code)) code = nextRowCode(code);
  const { x, y, width, height } = boundsOfRows(rows);
  const beyond =
    last.rotationDeg === 0
      ? { y: toMillimetre(y + height + ONE_ROW.aisleM) }
      : { x: toMillimetre(x + width + ONE_ROW.aisleM) };
  return { ...valuesOfRow(last), ...beyond, code, ratedCapacityKg: null };
}

export function rowsOfValues(values: RowValues): RackRowFields[] {
  const { rowCount, backToBack, aisleM, bayWidthM, ...first } = values;
  const lengthM = toMillimetre(bayWidthM * first.bayCount);
  return parallelRows({ ...first, lengthM }, { rowCount, backToBack, aisleM });
}
