import type { FieldValue } from '../../schema/conflict';
import type { Deficiency } from '../../schema/deficiency';
import type { RackRow } from '../../schema/layout';
import { LIMITS } from '../../schema/limits';
import { hasPlace, isRowCodeTaken, placeOfFinding } from '../layout';
import { isUnresolved } from '../lifecycle';
import { contentOf } from '../siteData';
import { sideOf, type Edit } from './edit';
import { bayRecord, requireRowOf } from './placeRecords';

/** An unresolved deficiency brings back its site, row, bay, level and position if they were removed. */
export function restorePlace(edit: Edit, deficiency: Deficiency): void {
  if (!isUnresolved(deficiency)) return;
  const { site } = edit.data;
  const row = requireRowOf(edit, 'bay', deficiency.bayId);
  const place = placeOfFinding(deficiency);
  const { bays } = contentOf(edit.data, deficiency.bayId);
  if (!site.deleted && hasPlace({ row, bays }, place)) return;
  const { bay: index, level, position } = place;

  function undo<Value extends FieldValue>(
    entity: 'site' | 'rackRow' | 'bay',
    record: { id: string },
    field: string,
    value: Value,
  ): Value {
    const removal = edit.lastStamp(entity, record.id, field);
    if (removal) {
      const kept = sideOf(edit.author, value);
      const lost = sideOf(removal, Reflect.get(record, field));
      edit.report({ entity, entityId: record.id, field, kept, lost, restoredFor: deficiency.id });
    }
    return value;
  }

  if (site.deleted) edit.overwrite('site', site, { deleted: undo('site', site, 'deleted', false) });

  const fields: Partial<RackRow> = {};
  if (row.deleted) {
    fields.deleted = undo('rackRow', row, 'deleted', false);
    fields.code = freeCode(edit, row);
  }
  if (index > row.bayCount) fields.bayCount = undo('rackRow', row, 'bayCount', index);
  if (position > row.positionCount && position <= row.peakPositionCount) {
    fields.positionCount = undo('rackRow', row, 'positionCount', position);
  }
  edit.overwrite('rackRow', row, fields);

  const bay = bayRecord(edit, row, index);
  if (level > (bay.levelCount ?? row.levelCount) && level <= row.peakLevelCount) {
    if (bay.levelCount === null) undo('rackRow', row, 'levelCount', level);
    else undo('bay', bay, 'levelCount', level);
    edit.overwrite('bay', bay, { levelCount: level });
  }
}

function freeCode({ data }: Edit, row: RackRow): string {
  let code = row.code;
  for (let copy = 2; isRowCodeTaken(data, code); copy += 1) {
    const suffix = `(${copy})`;
    code = [...row.code].slice(0, LIMITS.rowCode.max - suffix.length).join('') + suffix;
  }
  return code;
}
