import type { Payload } from '../../schema/operations';
import { bayRating } from '../capacity';
import { bayIdOf, bayIndexOf, placeOf } from '../ids';
import { hasPlace, type RowShape } from '../layout';
import { isUnresolved } from '../lifecycle';
import { Refusal } from '../refusals';
import { contentOf } from '../siteData';
import { sideOf, type Edit } from './edit';
import { bayRecord, locationRecord, requireRowOf } from './placeRecords';
import { laterRating, reshape } from './reshape';

export function upsertBay(edit: Edit, fields: Payload<'bay'>): void {
  edit.require(fields.levelCount === undefined ? 'editCapacity' : 'editLayout');
  const shape = standingShape(edit, 'bay');
  const { row, bays } = shape;
  const index = bayIndexOf(edit.operation.entityId);
  const ratedCapacityKg = unlessReplaced(edit, 'bay', shape, fields.ratedCapacityKg);
  const bay = edit.merge('bay', bayRecord(edit, row, index), { ...fields, ratedCapacityKg });
  edit.write('bay', bay);
  if (fields.levelCount && fields.levelCount > row.peakLevelCount) {
    edit.write('rackRow', { ...row, peakLevelCount: fields.levelCount });
  }
  const rerated = ratedCapacityKg === undefined ? undefined : index;
  reshape(edit, shape, { row, bays: new Map(bays).set(index, bay) }, rerated);
}

/** Bays are numbered without gaps, so this shortens the row by one. */
export function deleteBay(edit: Edit): void {
  edit.require('editLayout');
  const { row } = standingShape(edit, 'bay');
  const { entityId } = edit.operation;
  const findings = [...contentOf(edit.data, entityId).findings.values()];
  if (findings.some((finding) => finding.bayId === entityId && isUnresolved(finding))) {
    throw new Refusal('has_unresolved');
  }
  if (row.bayCount === 1 || bayIndexOf(entityId) !== row.bayCount) {
    throw new Refusal('invalid', "Only the last of a row's several bays can be deleted");
  }
  edit.overwrite('rackRow', row, { bayCount: row.bayCount - 1 });
}

export function upsertLocation(edit: Edit, fields: Payload<'palletLocation'>): void {
  edit.require('editCapacity');
  const shape = standingShape(edit, 'location');
  const location = locationRecord(edit, shape.row, placeOf(edit.operation.entityId));
  const ratedCapacityKg = unlessReplaced(edit, 'palletLocation', shape, fields.ratedCapacityKg);
  const merged = edit.merge('palletLocation', location, { ...fields, ratedCapacityKg });
  edit.write('palletLocation', merged);
}

function standingShape(edit: Edit, kind: 'bay' | 'location'): RowShape {
  const { entityId } = edit.operation;
  const row = requireRowOf(edit, kind, entityId);
  const shape = { row, bays: contentOf(edit.data, entityId).bays };
  if (edit.data.site.deleted || !hasPlace(shape, placeOf(entityId))) throw new Refusal('not_found');
  return shape;
}

/** A rating loses to a later one of the whole bay or row, whichever arrives first. */
function unlessReplaced(
  edit: Edit,
  entity: 'bay' | 'palletLocation',
  shape: RowShape,
  rating: number | null | undefined,
): number | null | undefined {
  if (rating === undefined) return undefined;
  const { entityId } = edit.operation;
  const bay = bayIndexOf(entityId);
  const later =
    laterRating(edit, 'rackRow', shape.row.id) ??
    (entity === 'bay' ? undefined : laterRating(edit, 'bay', bayIdOf(entityId, bay)));
  if (!later) return rating;
  const kept = sideOf(later, bayRating(shape, bay));
  if (kept.value !== rating) {
    const lost = sideOf(edit.author, rating);
    edit.report({ entity, entityId, field: 'ratedCapacityKg', kept, lost, restoredFor: null });
  }
  return undefined;
}
