import { findingsByBay } from '@shared/rules/assessment';
import { bayIndexOf, checkIdOf } from '@shared/rules/ids';
import { checkResultOf } from '@shared/rules/inspections';
import { contentOf, type Finding, type SiteData } from '@shared/rules/siteData';
import type { CheckResult, Inspection } from '@shared/schema/inspection';
import { deletion, upsert } from '@shared/schema/operations';

import type { Command } from './command';
import { selectSiteDataWithHistory } from './inspectionHistory';
import type { RootState } from './rootReducer';
import { selectSiteData } from './selectors';

export interface InspectionRef {
  siteId: string;
  inspectionId: string;
}

export function selectInspection(state: RootState, ref: InspectionRef): Inspection | undefined {
  return selectSiteDataWithHistory(state, ref.siteId)?.inspections.get(ref.inspectionId);
}

export function selectCheckResult(
  state: RootState,
  { siteId, inspectionId }: InspectionRef,
  bayId: string,
): CheckResult | null {
  const data = selectSiteDataWithHistory(state, siteId);
  return data ? checkResultOf(contentOf(data, bayId), inspectionId, bayIndexOf(bayId)) : null;
}

const NO_FINDINGS: readonly Finding[] = [];

export function selectBayFindings(
  state: RootState,
  siteId: string,
  bayId: string,
): readonly Finding[] {
  const data = selectSiteData(state, siteId);
  const byBay = data && findingsByBay(contentOf(data, bayId).findings);
  return byBay?.get(bayIndexOf(bayId)) ?? NO_FINDINGS;
}

function checkVersion(data: SiteData | undefined, inspectionId: string, bayId: string): number {
  const table = data && contentOf(data, bayId).checks.get(inspectionId);
  return table?.versions[bayIndexOf(bayId) - 1] ?? 0;
}

/** Gives the new draft's id. */
export const startAssessment =
  (siteId: string): Command<string> =>
  async (_dispatch, _getState, { adapters, workspace }) => {
    const id = adapters.newId();
    const startedAt = new Date(adapters.clock.now()).toISOString();
    await workspace.work.save(siteId, [upsert('inspection', id, 0, { startedAt })]);
    return id;
  };

export const checkBays =
  ({ siteId, inspectionId }: InspectionRef, bayIds: string[], result: CheckResult): Command =>
  (_dispatch, getState, { adapters, workspace }) => {
    const data = selectSiteData(getState(), siteId);
    const checkedAt = new Date(adapters.clock.now()).toISOString();
    const checks = bayIds.map((bayId) =>
      upsert('bayCheck', checkIdOf(inspectionId, bayId), checkVersion(data, inspectionId, bayId), {
        inspectionId,
        bayId,
        result,
        checkedAt,
      }),
    );
    return workspace.work.save(siteId, checks);
  };

export const uncheckBays =
  ({ siteId, inspectionId }: InspectionRef, bayIds: string[]): Command =>
  (_dispatch, getState, { workspace }) => {
    const data = selectSiteData(getState(), siteId);
    const removals = bayIds.map((bayId) => {
      const version = checkVersion(data, inspectionId, bayId);
      return deletion('bayCheck', checkIdOf(inspectionId, bayId), version, { inspectionId, bayId });
    });
    return workspace.work.save(siteId, removals);
  };

export const completeAssessment =
  ({ id, siteId, version }: Inspection, skippedReason: string | null): Command =>
  (_dispatch, _getState, { adapters, workspace }) => {
    const completedAt = new Date(adapters.clock.now()).toISOString();
    return workspace.work.save(siteId, [
      upsert('inspection', id, version, { state: 'completed', completedAt, skippedReason }),
    ]);
  };
