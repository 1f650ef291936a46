import { PRIORITIES } from '../schema/deficiency';
import type { SiteSummary } from '../schema/sync';
import { rowSafety } from './blocking';
import { completedInspections } from './inspections';
import type { SiteData } from './siteData';

export function summarizeSite(data: SiteData): SiteSummary {
  const openCounts = { high: 0, medium: 0, low: 0 };
  for (const { findings } of data.contents.values()) {
    const row = rowSafety(findings).openCounts;
    for (const priority of PRIORITIES) openCounts[priority] += row[priority];
  }
  const [latest] = completedInspections(data.inspections.values());
  return { openCounts, lastInspectionAt: latest?.completedAt ?? null };
}
