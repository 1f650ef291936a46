import { CHECK_RESULTS, type CheckResult, type Inspection } from '../schema/inspection';
import type { RackRow } from '../schema/layout';
import { rowSafety } from './blocking';
import { bayIndexOf } from './ids';
import { uncheckedBays } from './inspections';
import { rowsInWalkingOrder, standingRows } from './layout';
import { memoByIdentity } from './memo';
import { contentOf, type Finding, type RowContent, type SiteData } from './siteData';

/** Numbers of bays. `checked` is OK and deficient together. */
export type BayCounts = Record<CheckResult | 'checked' | 'unchecked' | 'total', number>;

export interface InspectionCounts extends BayCounts {
  /** The deficiencies recorded from this inspection. */
  recorded: number;
}

const NO_BAYS: BayCounts = { ok: 0, deficient: 0, skipped: 0, checked: 0, unchecked: 0, total: 0 };
const COUNT_NAMES = Object.keys(NO_BAYS) as (keyof BayCounts)[];

/** Latest first. */
export function draftInspections(inspections: Iterable<Inspection>): Inspection[] {
  return [...inspections]
    .filter(({ state }) => state === 'draft')
    .sort((a, b) => (a.startedAt + a.id < b.startedAt + b.id ? 1 : -1));
}

function ranksOf(data: SiteData, inspection: Inspection, row: RackRow): number[] {
  return contentOf(data, row.id).checks.get(inspection.id)?.ranks ?? [];
}

/** A draft follows today's layout. A completed inspection keeps what it covered at the time. */
export function rowsCovered(data: SiteData, inspection: Inspection): RackRow[] {
  if (inspection.state === 'draft') return standingRows(data.rows);
  return rowsInWalkingOrder(data.rows).filter((row) =>
    ranksOf(data, inspection, row).some(Boolean),
  );
}

export function baysCovered(data: SiteData, inspection: Inspection, row: RackRow): number[] {
  if (inspection.state === 'draft') return Array.from({ length: row.bayCount }, (_, at) => at + 1);
  return ranksOf(data, inspection, row).flatMap((rank, at) => (rank ? at + 1 : []));
}

export function rowBayCounts(data: SiteData, inspection: Inspection, row: RackRow): BayCounts {
  const ranks = ranksOf(data, inspection, row);
  const isDraft = inspection.state === 'draft';
  const standing = row.deleted ? 0 : row.bayCount;
  const counts = { ...NO_BAYS };
  for (const rank of isDraft ? ranks.slice(0, standing) : ranks) {
    if (rank) counts[CHECK_RESULTS[rank - 1]!] += 1;
  }
  counts.checked = counts.ok + counts.deficient;
  counts.total = isDraft ? standing : counts.checked + counts.skipped;
  counts.unchecked = counts.total - counts.checked - counts.skipped;
  return counts;
}

const recordedByInspection = memoByIdentity((findings: RowContent['findings']) => {
  const counts = new Map<string | null, number>();
  for (const { inspectionId } of findings.values()) {
    counts.set(inspectionId, (counts.get(inspectionId) ?? 0) + 1);
  }
  return counts;
});

export function inspectionCounts(data: SiteData, inspection: Inspection): InspectionCounts {
  const sums = { ...NO_BAYS, recorded: 0 };
  for (const row of data.rows.values()) {
    const counts = rowBayCounts(data, inspection, row);
    for (const name of COUNT_NAMES) sums[name] += counts[name];
    sums.recorded += recordedByInspection(contentOf(data, row.id).findings).get(inspection.id) ?? 0;
  }
  return sums;
}

/** The first other row with unchecked bays, going on from `after` and round to the start. */
export function nextRowToCheck(
  data: SiteData,
  inspection: Inspection,
  after?: RackRow,
): RackRow | undefined {
  if (inspection.state !== 'draft') return undefined;
  const rows = standingRows(data.rows);
  const start = rows.findIndex(({ id }) => id === after?.id) + 1;
  return [...rows.slice(start), ...rows.slice(0, start)].find(
    (row) => row.id !== after?.id && rowBayCounts(data, inspection, row).unchecked > 0,
  );
}

/** Whether it was recorded from the inspection, or rechecked while that was under way. */
export function wasSeenIn({ id, startedAt, completedAt }: Inspection, finding: Finding): boolean {
  return (
    finding.inspectionId === id ||
    finding.history.some(
      ({ action, updatedAt }) =>
        (action === 'still_there' || action === 'worse') &&
        updatedAt >= startedAt &&
        updatedAt <= (completedAt ?? updatedAt),
    )
  );
}

/** The unchecked bays that may be marked OK: never one with an unresolved deficiency. */
export function passableBays(data: SiteData, inspectionId: string, row: RackRow): number[] {
  const { worst } = rowSafety(contentOf(data, row.id).findings);
  return uncheckedBays(data, inspectionId, row).filter((bay) => !worst.has(bay));
}

export const findingsByBay = memoByIdentity(
  (findings: RowContent['findings']): ReadonlyMap<number, readonly Finding[]> => {
    const byBay = new Map<number, Finding[]>();
    for (const finding of findings.values()) {
      const bay = bayIndexOf(finding.bayId);
      if (!byBay.has(bay)) byBay.set(bay, []);
      byBay.get(bay)!.push(finding);
    }
    return byBay;
  },
);
