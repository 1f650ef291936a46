import { placeOfSlot } from '../ids';
import { hasPlace, placeOfFinding, type RowShape } from '../layout';
import { isUnresolved } from '../lifecycle';
import { Refusal } from '../refusals';
import { contentOf } from '../siteData';
import type { Edit } from './edit';
import { locationRecord } from './placeRecords';
import { isLater, isSameAuthor, type Stamp } from './stamps';

/** A rating that someone else gave after this edit was made, though it arrived first. */
export function laterRating(
  edit: Edit,
  entity: 'rackRow' | 'bay' | 'palletLocation',
  id: string,
): Stamp | undefined {
  const stamp = edit.stampsOf(entity, id)?.ratedCapacityKg;
  const isRival = stamp && !isSameAuthor(stamp, edit.author) && isLater(stamp, edit.author);
  return isRival ? stamp : undefined;
}

/**
 * Carries a change of a row or bay down to what lies beneath it: nothing with an unresolved
 * deficiency may go, what comes back starts afresh, and a new rating replaces the old ones.
 */
export function reshape(
  edit: Edit,
  before: RowShape,
  after: RowShape,
  rerated?: 'row' | number,
): void {
  requireFindingsKept(edit, before, after);
  const isNewBay = (bay: number): boolean => bay > before.row.bayCount && bay <= after.row.bayCount;

  for (const bay of before.bays.values()) {
    if (isNewBay(bay.index)) {
      edit.overwrite('bay', bay, { levelCount: null, ratedCapacityKg: null });
    } else if (rerated === 'row' && bay.ratedCapacityKg && !laterRating(edit, 'bay', bay.id)) {
      edit.overwrite('bay', bay, { ratedCapacityKg: null });
    }
  }

  const { slots, ratings } = contentOf(edit.data, before.row.id).locations;
  slots.map(placeOfSlot).forEach((place, at) => {
    const isBack = isNewBay(place.bay) || (hasPlace(after, place) && !hasPlace(before, place));
    const isRerated = ratings[at] !== null && (rerated === 'row' || rerated === place.bay);
    if (!isBack && !isRerated) return;
    const location = locationRecord(edit, before.row, place);
    if (isBack) {
      edit.overwrite('palletLocation', location, { ratedCapacityKg: null, declaredLoadKg: null });
    } else if (!laterRating(edit, 'palletLocation', location.id)) {
      edit.overwrite('palletLocation', location, { ratedCapacityKg: null });
    }
  });
}

function requireFindingsKept(edit: Edit, before: RowShape, after: RowShape): void {
  for (const finding of contentOf(edit.data, before.row.id).findings.values()) {
    if (!isUnresolved(finding)) continue;
    const place = placeOfFinding(finding);
    // Its bay counts by itself, in case it names a level that the bay never had.
    const isRemoved = [place, { ...place, level: 0, position: 0 }].some(
      (needed) => hasPlace(before, needed) && !hasPlace(after, needed),
    );
    if (isRemoved) throw new Refusal('has_unresolved');
  }
}
