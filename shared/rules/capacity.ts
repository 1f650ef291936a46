import type { RackRow } from '../schema/layout';
import { rowSafety } from './blocking';
import { locationIdOf, slotOf, type Place } from './ids';
import { levelCountOf, placeCode, type RowShape } from './layout';
import { storedLocation, type RowContent, type StoredLocation } from './siteData';

const NEAR_PERCENT = 90;
const OVER_PERCENT = 100;

export type CapacityStatus = 'not_rated' | 'not_declared' | 'ok' | 'near' | 'over';

/** Rounded half up to one decimal, in whole grams so that no binary fraction tips it. */
export function utilizationPercent(loadKg: number, ratedKg: number): number {
  const load = Math.round(loadKg * 1000);
  const rated = Math.round(ratedKg * 1000);
  return Math.floor((load * 2000 + rated) / (rated * 2)) / 10;
}

export function capacityStatus(loadKg: number | null, ratedKg: number | null): CapacityStatus {
  if (ratedKg === null) return 'not_rated';
  if (loadKg === null) return 'not_declared';
  const percent = utilizationPercent(loadKg, ratedKg);
  if (percent >= OVER_PERCENT) return 'over';
  return percent >= NEAR_PERCENT ? 'near' : 'ok';
}

/** The rating of each location in a bay that has none of its own. */
export function bayRating({ row, bays }: RowShape, bay: number): number | null {
  return bays.get(bay)?.ratedCapacityKg ?? row.ratedCapacityKg;
}

/** A location with all that follows from its bay, its row and their deficiencies. */
export interface LocationView extends Place, StoredLocation {
  id: string;
  code: string;
  utilization: number | null;
  status: CapacityStatus;
  blocked: boolean;
  loadedWhileBlocked: boolean;
}

export function viewLocation(row: RackRow, content: RowContent, place: Place): LocationView {
  const stored = storedLocation(content.locations, slotOf(place));
  const rated = stored.ratedCapacityKg ?? bayRating({ row, bays: content.bays }, place.bay);
  const load = stored.declaredLoadKg;
  const blocked = rowSafety(content.findings).blockedBy.has(place.bay);
  return {
    ...place,
    ...stored,
    id: locationIdOf(row.id, place),
    code: placeCode(row.code, place),
    ratedCapacityKg: rated,
    utilization: load === null || rated === null ? null : utilizationPercent(load, rated),
    status: capacityStatus(load, rated),
    blocked,
    loadedWhileBlocked: blocked && (load ?? 0) > 0,
  };
}

/** Level by level from the floor, left to right. */
export function viewBayLocations(row: RackRow, content: RowContent, bay: number): LocationView[] {
  const length = levelCountOf({ row, bays: content.bays }, bay) * row.positionCount;
  return Array.from({ length }, (_, at) =>
    viewLocation(row, content, {
      bay,
      level: Math.floor(at / row.positionCount) + 1,
      position: (at % row.positionCount) + 1,
    }),
  );
}
