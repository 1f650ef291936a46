import { PRIORITIES } from '../schema/deficiency';
import type { SiteSummary } from '../schema/sync';
import { completedInspections } from './inspections';
import { effectivePriority, isUnresolved } from './lifecycle';
import { memoByIdentity } from './memo';
import { contentOf, type RowContent, type SiteData } from './siteData';
import type { SiteDraft } from './siteDraft';

type OpenCounts = SiteSummary['openCounts'];

const ZERO_COUNTS: OpenCounts = { high: 0, medium: 0, low: 0 };

const countOpenFindings = memoByIdentity((findings: RowContent['findings']): OpenCounts => {
  const openCounts = { ...ZERO_COUNTS };
  findings.forEach((finding) => {
    if (isUnresolved(finding)) openCounts[effectivePriority(finding)] += 1;
  });
  return openCounts;
});

function getLastInspectionTime({ inspections }: SiteData): string | null {
  return completedInspections(inspections.values())[0]?.completedAt ?? null;
}

export function summarizeSite(data: SiteData): SiteSummary {
  const openCounts = { ...ZERO_COUNTS };
  for (const { findings } of data.contents.values()) {
    const rowCounts = countOpenFindings(findings);
    for (const priority of PRIORITIES) openCounts[priority] += rowCounts[priority];
  }
  return { openCounts, lastInspectionAt: getLastInspectionTime(data) };
}

/** Counts only the rows that `draft` changed, and adds the difference to `baseCounts`. */
export function summarizeDraft(
  draft: SiteDraft,
  baseCounts: OpenCounts = ZERO_COUNTS,
): SiteSummary {
  const openCounts = { ...baseCounts };
  for (const rowKey of draft.changedRowKeys) {
    const before = countOpenFindings(contentOf(draft.base, rowKey).findings);
    const after = countOpenFindings(contentOf(draft.data, rowKey).findings);
    for (const priority of PRIORITIES) openCounts[priority] += after[priority] - before[priority];
  }
  return { openCounts, lastInspectionAt: getLastInspectionTime(draft.data) };
}
