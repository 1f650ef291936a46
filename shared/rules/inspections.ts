import { CHECK_RESULTS, type CheckResult, type Inspection } from '../schema/inspection';
import type { RackRow } from '../schema/layout';
import { contentOf, type RowContent, type SiteData } from './siteData';

export const COMPLETED_KEPT_OFFLINE = 3;

/** Null while the bay is unchecked. */
export function checkResultOf(
  content: Pick<RowContent, 'checks'>,
  inspectionId: string,
  bay: number,
): CheckResult | null {
  const rank = content.checks.get(inspectionId)?.ranks[bay - 1];
  return rank ? CHECK_RESULTS[rank - 1]! : null;
}

export function uncheckedBays(data: SiteData, inspectionId: string, row: RackRow): number[] {
  const content = contentOf(data, row.id);
  return Array.from({ length: row.bayCount }, (_, at) => at + 1).filter(
    (bay) => checkResultOf(content, inspectionId, bay) === null,
  );
}

/** Latest first. */
export function completedInspections(inspections: Iterable<Inspection>): Inspection[] {
  return [...inspections]
    .filter(({ state }) => state === 'completed')
    .sort((a, b) => (a.completedAt + a.id < b.completedAt + b.id ? 1 : -1));
}

/** An offline copy holds all drafts and the latest completed inspections, but not these. */
export function archivedInspections(inspections: Iterable<Inspection>): Inspection[] {
  return completedInspections(inspections).slice(COMPLETED_KEPT_OFFLINE);
}

export function withoutArchivedInspections(data: SiteData): SiteData {
  const archived = archivedInspections(data.inspections.values());
  const inspections = without(data.inspections, (id) => archived.some((old) => old.id === id));
  let contents: Map<string, RowContent> | undefined;
  for (const [key, content] of data.contents) {
    const checks = without(content.checks, (id) => !inspections.has(id));
    if (checks === content.checks) continue;
    (contents ??= new Map(data.contents)).set(key, { ...content, checks });
  }
  if (!contents && inspections === data.inspections) return data;
  return { ...data, inspections, contents: contents ?? data.contents };
}

function without<Value>(
  map: ReadonlyMap<string, Value>,
  isDropped: (key: string) => boolean,
): ReadonlyMap<string, Value> {
  if (![...map.keys()].some(isDropped)) return map;
  return new Map([...map].filter(([key]) => !isDropped(key)));
}
