/** One saved finding: reading it, and what can be done to it without the form. */
import { checkIdOf } from '@shared/rules/ids';
import { effectivePriority } from '@shared/rules/lifecycle';
import { placeInBay } from '@shared/rules/positionParts';
import { Refusal } from '@shared/rules/refusals';
import {
  contentOf,
  DEFAULT_MEDIUM_DUE_DAYS,
  EMPTY_ROW,
  findFinding,
  rowOf,
  type Finding,
  type RowContent,
} from '@shared/rules/siteData';
import type { Deficiency, DeficiencyActions, Recheck } from '@shared/schema/deficiency';
import type { RackRow } from '@shared/schema/layout';
import { upsert } from '@shared/schema/operations';

import { changedFields, type Command } from './command';
import { highSaved, type FindingKey } from './highPrompt';
import type { RootState } from './rootReducer';
import { selectSiteData } from './selectors';

const ONE_STEP_WORSE = { low: 'medium', medium: 'high', high: 'high' } as const;

export function selectFinding(state: RootState, key: FindingKey): Finding | undefined {
  const data = selectSiteData(state, key.siteId);
  return data && findFinding(data, key.deficiencyId);
}

export function selectRowOfBay(
  state: RootState,
  { siteId, bayId }: Pick<Deficiency, 'siteId' | 'bayId'>,
): RackRow | undefined {
  const data = selectSiteData(state, siteId);
  return data && rowOf(data, bayId);
}

export function selectRowContent(state: RootState, row: RackRow): RowContent {
  const data = selectSiteData(state, row.siteId);
  return data ? contentOf(data, row.id) : EMPTY_ROW;
}

export function selectMediumDueDays(state: RootState, siteId: string): number {
  return selectSiteData(state, siteId)?.site.mediumDueDays ?? DEFAULT_MEDIUM_DUE_DAYS;
}

export const actOnFinding =
  ({ siteId, id, version }: Deficiency, action: Partial<DeficiencyActions>): Command =>
  (_dispatch, _getState, engine) =>
    engine.workspace.work.save(siteId, [upsert('deficiency', id, version, action)]);

/** During an assessment, a finding that is still there makes its bay deficient. */
export const recheckFinding =
  (finding: Deficiency, recheck: Recheck, inspectionId?: string): Command =>
  async (dispatch, _getState, engine) => {
    const { siteId, id, version, bayId } = finding;
    const priority = recheck === 'worse' ? ONE_STEP_WORSE[effectivePriority(finding)] : undefined;
    const raised = changedFields(finding, { priority });
    const intents = [upsert('deficiency', id, version, { recheck, ...raised })];
    if (inspectionId) {
      const check = { inspectionId, bayId, result: 'deficient' } as const;
      intents.push(upsert('bayCheck', checkIdOf(inspectionId, bayId), 0, check));
    }
    await engine.workspace.work.save(siteId, intents);
    if (priority === 'high') dispatch(highSaved({ siteId, deficiencyId: id }));
  };

export const moveFinding =
  (finding: Deficiency, bayId: string): Command =>
  async (_dispatch, getState, engine) => {
    const { siteId, id, version, componentPosition } = finding;
    const row = selectRowOfBay(getState(), { siteId, bayId });
    if (!row) throw new Refusal('not_found');
    const shape = { row, bays: selectRowContent(getState(), row).bays };
    const place = changedFields(finding, placeInBay(shape, bayId, componentPosition));
    await engine.workspace.work.save(siteId, [upsert('deficiency', id, version, place)]);
  };
