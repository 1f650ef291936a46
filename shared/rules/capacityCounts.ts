import type { RackRow } from '../schema/layout';
import type { LocationTable } from '../schema/packed';
import { rowSafety } from './blocking';
import { bayRating, capacityStatus } from './capacity';
import { placeOfSlot } from './ids';
import { hasPlace, levelCountOf, standingRows, type RowShape } from './layout';
import { memoByIdentity } from './memo';
import { contentOf, type RowContent, type SiteData } from './siteData';

/** Numbers of pallet locations. */
export interface CapacityCounts {
  total: number;
  over: number;
  blocked: number;
  /** A location that is both counts once. */
  overOrBlocked: number;
}

export function locationCountOf({ row, bays }: RowShape): number {
  let levels = row.bayCount * row.levelCount;
  for (const { index, levelCount } of bays.values()) {
    if (levelCount !== null && index <= row.bayCount) levels += levelCount - row.levelCount;
  }
  return levels * row.positionCount;
}

function countOverloads(shape: RowShape, table: LocationTable): ReadonlyMap<number, number> {
  const byBay = new Map<number, number>();
  table.loads.forEach((load, at) => {
    if (load === null) return;
    const place = placeOfSlot(table.slots[at]!);
    const status = capacityStatus(load, table.ratings[at] ?? bayRating(shape, place.bay));
    // A shrunken row keeps the values of the locations that it lost.
    if (status === 'over' && hasPlace(shape, place)) {
      byBay.set(place.bay, (byBay.get(place.bay) ?? 0) + 1);
    }
  });
  return byBay;
}

// Keyed part by part, so that a new finding or check does not rescan a row's loads.
const overloadsByBay = memoByIdentity((table: LocationTable) =>
  memoByIdentity((bays: RowContent['bays']) =>
    memoByIdentity((row: RackRow) => countOverloads({ row, bays }, table)),
  ),
);

export function rowCapacityCounts(row: RackRow, content: RowContent): CapacityCounts {
  const shape = { row, bays: content.bays };
  const { blockedBy } = rowSafety(content.findings);
  let blocked = 0;
  for (const bay of blockedBy.keys()) {
    if (bay >= 1 && bay <= row.bayCount) blocked += levelCountOf(shape, bay) * row.positionCount;
  }
  const counts = { total: locationCountOf(shape), over: 0, blocked, overOrBlocked: blocked };
  overloadsByBay(content.locations)(content.bays)(row).forEach((over, bay) => {
    counts.over += over;
    if (!blockedBy.has(bay)) counts.overOrBlocked += over;
  });
  return counts;
}

export const capacityCounts = memoByIdentity((data: SiteData): CapacityCounts => {
  const sums = { total: 0, over: 0, blocked: 0, overOrBlocked: 0 };
  for (const row of standingRows(data.rows)) {
    const counts = rowCapacityCounts(row, contentOf(data, row.id));
    sums.total += counts.total;
    sums.over += counts.over;
    sums.blocked += counts.blocked;
    sums.overOrBlocked += counts.overOrBlocked;
  }
  return sums;
});
