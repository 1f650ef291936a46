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

/** The slots of the locations that are over capacity, by bay index. */
type Overloads = ReadonlyMap<number, readonly number[]>;

function findOverloads(shape: RowShape, { slots, ratings, loads }: LocationTable): Overloads {
  const byBay = new Map<number, number[]>();
  loads.forEach((load, at) => {
    if (load === null) return;
    const place = placeOfSlot(slots[at]!);
    const status = capacityStatus(load, ratings[at] ?? bayRating(shape, place.bay));
    // A shrunken row keeps the values of the locations that it lost.
    if (status !== 'over' || !hasPlace(shape, place)) return;
    if (!byBay.has(place.bay)) byBay.set(place.bay, []);
    byBay.get(place.bay)!.push(slots[at]!);
  });
  return byBay;
}

// Keyed part by part, so that a new finding or check does not rescan a row's loads.
const knownOverloads = memoByIdentity((table: LocationTable) =>
  memoByIdentity((bays: RowContent['bays']) =>
    memoByIdentity((row: RackRow) => findOverloads({ row, bays }, table)),
  ),
);

export function overloadsOf(row: RackRow, { locations, bays }: RowContent): Overloads {
  return knownOverloads(locations)(bays)(row);
}

export function rowCapacityCounts(row: RackRow, content: RowContent): CapacityCounts {
  const shape = { row, bays: content.bays };
  const { blockedBy } = rowSafety(content.findings);
  let blocked = 0;
  for (const bay of blockedBy.keys()) {
    if (bay >= 1 && bay <= row.bayCount) blocked += levelCountOf(shape, bay) * row.positionCount;
  }
  const counts = { total: locationCountOf(shape), over: 0, blocked, overOrBlocked: blocked };
  overloadsOf(row, content).forEach((slots, bay) => {
    counts.over += slots.length;
    if (!blockedBy.has(bay)) counts.overOrBlocked += slots.length;
  });
  return counts;
}

export function sumCounts(parts: CapacityCounts[]): CapacityCounts {
  const sums = { total: 0, over: 0, blocked: 0, overOrBlocked: 0 };
  for (const counts of parts) {
    sums.total += counts.total;
    sums.over += counts.over;
    sums.blocked += counts.blocked;
    sums.overOrBlocked += counts.overOrBlocked;
  }
  return sums;
}

export const capacityCounts = memoByIdentity((data: SiteData): CapacityCounts =>
  sumCounts(standingRows(data.rows).map((row) => rowCapacityCounts(row, contentOf(data, row.id)))),
);
