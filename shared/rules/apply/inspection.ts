import type { Inspection } from '../../schema/inspection';
import type { Payload } from '../../schema/operations';
import { bayIdOf } from '../ids';
import { uncheckedBays } from '../inspections';
import { Refusal } from '../refusals';
import { heldCheck } from './bayCheck';
import type { Edit } from './edit';

export function upsertInspection(edit: Edit, payload: Payload<'inspection'>): void {
  const held = edit.data.inspections.get(edit.operation.entityId);
  if (held?.state === 'completed') return;
  if (!held) edit.requireCreation();
  const inspection: Inspection = held ?? {
    ...edit.blank(),
    inspectorId: edit.author.userId,
    inspectorName: edit.author.userName,
    startedAt: edit.trueTime(payload.startedAt),
    completedAt: null,
    state: 'draft',
    skippedReason: null,
  };
  if (payload.state === 'completed') complete(edit, inspection, payload);
  else if (!held) edit.write('inspection', inspection);
}

/** Bays left unchecked are recorded as skipped, so later layout changes alter no past counts. */
function complete(edit: Edit, inspection: Inspection, payload: Payload<'inspection'>): void {
  const { id: inspectionId } = inspection;
  const skipped = [...edit.data.rows.values()]
    .filter((row) => !row.deleted)
    .flatMap((row) => uncheckedBays(edit.data, inspectionId, row).map((bay) => ({ row, bay })));
  const skippedReason = payload.skippedReason || null;
  if (skipped.length > 0 && !skippedReason) throw new Refusal('skip_reason_required');

  const completedAt = edit.trueTime(payload.completedAt);
  edit.write('inspection', { ...inspection, state: 'completed', completedAt, skippedReason });
  for (const { row, bay } of skipped) {
    const unchecked = heldCheck(edit, { inspectionId, bayId: bayIdOf(row.id, bay) });
    edit.write('bayCheck', { ...unchecked, checkedAt: completedAt, deleted: false });
  }
}
