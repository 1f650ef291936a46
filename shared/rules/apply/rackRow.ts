import { rackRowFields, type RackRow } from '../../schema/layout';
import { MAX_ROWS_PER_SITE } from '../../schema/limits';
import type { Payload } from '../../schema/operations';
import { fitsSite, isRowCodeTaken, ROW_DEFAULTS } from '../layout';
import { Refusal } from '../refusals';
import { contentOf, rowOf } from '../siteData';
import type { Edit } from './edit';
import { reshape } from './reshape';
import { parseOrRefuse } from './validate';

export function upsertRow(edit: Edit, fields: Payload<'rackRow'>): void {
  const onlyRates = Object.keys(fields).every((field) => field === 'ratedCapacityKg');
  edit.require(onlyRates ? 'editCapacity' : 'editLayout');
  const row = targetRow(edit);
  if (edit.data.site.deleted || row?.deleted) throw new Refusal('not_found');
  if (!row) return createRow(edit, fields);

  const merged = {
    ...edit.merge('rackRow', row, fields),
    // From what was asked, since its author may have recorded there even if the edit lost.
    peakBayCount: Math.max(row.peakBayCount, fields.bayCount ?? 0),
    peakLevelCount: Math.max(row.peakLevelCount, fields.levelCount ?? 0),
    peakPositionCount: Math.max(row.peakPositionCount, fields.positionCount ?? 0),
  };
  requireRoom(edit, merged, row);
  edit.write('rackRow', merged);
  const { bays } = contentOf(edit.data, row.id);
  const rerated = fields.ratedCapacityKg === undefined ? undefined : 'row';
  reshape(edit, { row, bays }, { row: merged, bays }, rerated);
}

export function deleteRow(edit: Edit): void {
  edit.require('editLayout');
  const row = targetRow(edit);
  if (!row) throw new Refusal('not_found');
  edit.overwrite('rackRow', row, { deleted: true });
  const { bays } = contentOf(edit.data, row.id);
  reshape(edit, { row, bays }, { row: { ...row, deleted: true }, bays });
}

function targetRow({ data, operation }: Edit): RackRow | undefined {
  const row = rowOf(data, operation.entityId);
  if (row && row.id !== operation.entityId) throw new Refusal('id_taken');
  return row;
}

function createRow(edit: Edit, given: Payload<'rackRow'>): void {
  edit.require('editLayout');
  edit.requireCreation();
  const standing = [...edit.data.rows.values()].filter((row) => !row.deleted);
  if (standing.length >= MAX_ROWS_PER_SITE) throw new Refusal('too_many_rows');
  const fields = parseOrRefuse(rackRowFields, { ...ROW_DEFAULTS, ...given });
  const row = {
    ...edit.blank(),
    ...fields,
    peakBayCount: fields.bayCount,
    peakLevelCount: fields.levelCount,
    peakPositionCount: fields.positionCount,
    deleted: false,
  };
  requireRoom(edit, row);
  edit.create('rackRow', row);
}

function requireRoom({ data }: Edit, row: RackRow, before?: RackRow): void {
  if (isRowCodeTaken(data, row.code, row.id)) throw new Refusal('row_code_taken');
  // A row that a finding brought back may already stick out, and must stay editable.
  const didFit = !before || fitsSite(before, data.site);
  if (didFit && !fitsSite(row, data.site)) throw new Refusal('row_outside_site');
}
