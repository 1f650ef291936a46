import type { Translate } from '@/i18n';
import type { Subject } from '@/types/engine';
import { isCreation } from '@shared/rules/dependencies';
import type { Conflict, FieldValue } from '@shared/schema/conflict';
import type { CheckResult } from '@shared/schema/inspection';
import type { Operation, WritableEntity } from '@shared/schema/operations';

import { isNamedField, valueText, type Wording } from './fieldText';

/** "High · Beam · A-03-2", "Row A" or "Site North Hall". */
export function subjectText(t: Translate, entity: WritableEntity, subject: Subject): string {
  const { siteName, code, priority, componentType } = subject;
  if (priority && componentType) {
    return `${t(`common.priority.${priority}`)} · ${t(`common.component.${componentType}`)} · ${code}`;
  }
  const name = entity === 'site' ? siteName : code;
  return [t(`changes.entity.${entity}`), name].filter(Boolean).join(' ');
}

function fieldLines(wording: Wording, { entity, payload }: Operation, fields: string[]): string[] {
  return fields
    .filter(isNamedField)
    .filter((field) => payload[field] || !field.endsWith('Reason'))
    .map((field) =>
      wording.t('changes.line', {
        field: wording.t(`changes.field.${field}`),
        value: valueText(wording, entity, field, payload[field] as FieldValue),
      }),
    );
}

/** What an operation does, a line for each field that it changes. */
export function operationLines(wording: Wording, operation: Operation): string[] {
  const { t } = wording;
  const { entity, op, payload } = operation;
  const removes = op === 'delete';
  switch (entity) {
    case 'conflict':
      return [t('changes.did.clearConflict')];
    case 'photo':
      if (removes) return [t('changes.did.removePhoto')];
      return [t(payload.kind === 'repair' ? 'changes.did.addRepairPhoto' : 'changes.did.addPhoto')];
    case 'bayCheck':
      return [t(`changes.check.${removes ? 'undone' : (payload.result as CheckResult)}`)];
    case 'inspection':
      return [
        t(payload.state === 'completed' ? 'changes.did.complete' : 'changes.did.start'),
        ...fieldLines(wording, operation, ['skippedReason']),
      ];
    default:
      if (removes)
        return [t(entity === 'site' ? 'changes.did.deleteSite' : 'changes.did.deleteRow')];
      if (!isCreation(operation)) return fieldLines(wording, operation, Object.keys(payload));
      if (entity === 'deficiency')
        return [t('changes.did.record', { description: String(payload.description) })];
      return [t(entity === 'site' ? 'changes.did.addSite' : 'changes.did.addRow')];
  }
}

/** What an unresolved finding brought back. */
export function restoredText(t: Translate, { entity, field, kept }: Conflict): string {
  const isCount = field === 'bayCount' || field === 'levelCount' || field === 'positionCount';
  if (isCount) return t(`sync.restored.${field}`, { number: Number(kept.value) });
  return t(entity === 'site' ? 'sync.restored.site' : 'sync.restored.row');
}
