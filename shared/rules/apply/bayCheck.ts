import { CHECK_RESULTS, type BayCheck } from '../../schema/inspection';
import type { Payload } from '../../schema/operations';
import { bayIndexOf, checkIdOf } from '../ids';
import { checkResultOf } from '../inspections';
import { Refusal } from '../refusals';
import { contentOf } from '../siteData';
import type { Edit } from './edit';
import { requireRowOf } from './placeRecords';
import { requireFields } from './validate';

type CheckKey = Pick<BayCheck, 'inspectionId' | 'bayId'>;
type Check = CheckKey & Pick<BayCheck, 'result' | 'checkedAt'> & { id?: string };

export function upsertCheck(edit: Edit, payload: Payload<'bayCheck'>): void {
  requireFields(payload, ['inspectionId', 'bayId', 'result']);
  const { inspectionId, bayId, result } = payload;
  const checkedAt = edit.trueTime(payload.checkedAt);
  raiseCheck(edit, { id: edit.operation.entityId, inspectionId, bayId, result, checkedAt });
}

/** A bay has one check per inspection: deficient beats OK, and OK beats skipped. */
export function raiseCheck(edit: Edit, check: Check): void {
  if (!edit.data.inspections.has(check.inspectionId)) throw new Refusal('not_found');
  const existing = heldCheck(edit, check);
  const isHigher = CHECK_RESULTS.indexOf(check.result) > CHECK_RESULTS.indexOf(existing.result);
  if (existing.deleted || isHigher)
    edit.write('bayCheck', { ...existing, ...check, deleted: false });
}

/** Undoes a check. A deficiency that someone found there meanwhile stands. */
export function clearCheck(edit: Edit, payload: Payload<'bayCheck'>): void {
  requireFields(payload, ['inspectionId', 'bayId']);
  const existing = heldCheck(edit, payload);
  const inspection = edit.data.inspections.get(existing.inspectionId);
  if (!inspection) throw new Refusal('not_found');
  if (inspection.state === 'completed') throw new Refusal('inspection_completed');
  if (existing.deleted || existing.result === 'deficient') return;
  edit.write('bayCheck', { ...existing, deleted: true });
}

/** An unchecked bay reads as a skipped check that is deleted. */
export function heldCheck(edit: Edit, { inspectionId, bayId }: CheckKey): BayCheck {
  requireRowOf(edit, 'bay', bayId);
  const content = contentOf(edit.data, bayId);
  const bay = bayIndexOf(bayId);
  const result = checkResultOf(content, inspectionId, bay);
  return {
    ...edit.blank(checkIdOf(inspectionId, bayId)),
    version: content.checks.get(inspectionId)?.versions[bay - 1] ?? 0,
    inspectionId,
    bayId,
    result: result ?? 'skipped',
    checkedAt: edit.author.at,
    deleted: result === null,
  };
}
