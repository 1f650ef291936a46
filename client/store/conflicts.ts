import { createSelector } from '@reduxjs/toolkit';

import { findFinding, rowOf } from '@shared/rules/siteData';
import type { Conflict, FieldValue } from '@shared/schema/conflict';
import type { Synced } from '@shared/schema/fields';
import { deletion, upsert, type Intent } from '@shared/schema/operations';

import type { Command } from './command';
import { highSaved } from './highPrompt';
import type { RootState } from './rootReducer';
import { selectSiteData } from './selectors';

/** Texts and the priority. A status, place, size or weight is set again in its own form. */
const REUSABLE_FIELDS = ['priority', 'description', 'recommendedAction', 'name', 'city', 'code'];

export function canReuseLostValue({ field, restoredFor }: Conflict): boolean {
  return restoredFor === null && REUSABLE_FIELDS.includes(field);
}

export const selectConflictsLatestFirst = createSelector(
  [({ engine }: RootState) => engine.conflicts],
  (items) => [...items].sort((a, b) => b.conflict.updatedAt.localeCompare(a.conflict.updatedAt)),
);

function selectDisputedRecord(state: RootState, conflict: Conflict): Synced | undefined {
  const data = selectSiteData(state, conflict.siteId);
  if (!data || !canReuseLostValue(conflict)) return undefined;
  if (conflict.entity === 'site') return data.site;
  return (conflict.entity === 'rackRow' ? rowOf : findFinding)(data, conflict.entityId);
}

/** What "Use mine" would replace: the kept value, unless someone has changed it since. */
export function selectCurrentValue(state: RootState, conflict: Conflict): FieldValue {
  const record = selectDisputedRecord(state, conflict);
  return record ? Reflect.get(record, conflict.field) : conflict.kept.value;
}

const clearing = ({ id, version }: Conflict): Intent => deletion('conflict', id, version, {});

export const clearConflict =
  (conflict: Conflict): Command =>
  async (_dispatch, _getState, engine) =>
    engine.workspace.work.save(conflict.siteId, [clearing(conflict)]);

/** Makes the losing value a new edit, and clears the conflict in the same Save. */
export const reuseLostValue =
  (conflict: Conflict): Command =>
  async (dispatch, getState, engine) => {
    const { siteId, entity, entityId, field, lost } = conflict;
    const version = selectDisputedRecord(getState(), conflict)?.version ?? 0;
    const edit = upsert(entity, entityId, version, { [field]: lost.value });
    await engine.workspace.work.save(siteId, [edit, clearing(conflict)]);
    if (field === 'priority' && lost.value === 'high') {
      dispatch(highSaved({ siteId, deficiencyId: entityId }));
    }
  };
