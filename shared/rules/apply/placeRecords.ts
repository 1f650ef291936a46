/** Bays and locations exist through their row; these give them as records, edited or not. */
import type { Bay, PalletLocation, RackRow } from '../../schema/layout';
import { bayIdOf, locationIdOf, placeOf, slotOf, type Place } from '../ids';
import { Refusal } from '../refusals';
import { contentOf, rowOf, storedLocation } from '../siteData';
import type { Edit } from './edit';

export function bayRecord(edit: Edit, row: RackRow, index: number): Bay {
  return (
    contentOf(edit.data, row.id).bays.get(index) ?? {
      rowId: row.id,
      ...edit.blank(bayIdOf(row.id, index)),
      index,
      levelCount: null,
      ratedCapacityKg: null,
    }
  );
}

export function locationRecord(edit: Edit, row: RackRow, place: Place): PalletLocation {
  return {
    bayId: bayIdOf(row.id, place.bay),
    level: place.level,
    position: place.position,
    ...edit.blank(locationIdOf(row.id, place)),
    ...storedLocation(contentOf(edit.data, row.id).locations, slotOf(place)),
  };
}

/** The row of a bay or location that exists, or once did. */
export function requireRowOf(edit: Edit, kind: 'bay' | 'location', id: string): RackRow {
  const row = rowOf(edit.data, id);
  const place = placeOf(id);
  const { bay, level, position } = place;
  const isOfKind = kind === 'bay' ? level + position === 0 : level * position > 0;
  if (!row || !isOfKind || id !== locationIdOf(id, place)) throw new Refusal('not_found');
  const isWithinPeaks =
    bay <= row.peakBayCount && level <= row.peakLevelCount && position <= row.peakPositionCount;
  if (bay < 1 || !isWithinPeaks) throw new Refusal('not_found');
  return row;
}
