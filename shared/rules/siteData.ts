import type { Conflict } from '../schema/conflict';
import type { Deficiency, HistoryEntry, Photo } from '../schema/deficiency';
import type { Inspection } from '../schema/inspection';
import type { Bay, PalletLocationFields, RackRow, Site } from '../schema/layout';
import type { CheckTable, LocationTable } from '../schema/packed';
import { rowKeyOf } from './ids';

export const DEFAULT_MEDIUM_DUE_DAYS = 28;

/** A deficiency with its photos and its history, both oldest first. */
export interface Finding extends Deficiency {
  photos: readonly Photo[];
  history: readonly HistoryEntry[];
}

/** Copies field by field, which is several times faster than a rest pattern or `Object.assign`. */
export function copyDeficiency(source: Deficiency): Deficiency {
  return {
    id: source.id,
    siteId: source.siteId,
    version: source.version,
    updatedAt: source.updatedAt,
    bayId: source.bayId,
    locationId: source.locationId,
    componentType: source.componentType,
    componentPosition: source.componentPosition,
    priority: source.priority,
    description: source.description,
    recommendedAction: source.recommendedAction,
    inspectionId: source.inspectionId,
    status: source.status,
    dismissReason: source.dismissReason,
    needsReview: source.needsReview,
    prioritySince: source.prioritySince,
    createdBy: source.createdBy,
    createdByName: source.createdByName,
    createdAt: source.createdAt,
  };
}

/** Extends `deficiency` in place, so it must not be shared. */
export function attachDetails(
  deficiency: Deficiency,
  photos: readonly Photo[],
  history: readonly HistoryEntry[],
): Finding {
  const finding = deficiency as Finding;
  finding.photos = photos;
  finding.history = history;
  return finding;
}

export interface RowContent {
  /** By index, and only those that were ever edited. */
  bays: ReadonlyMap<number, Bay>;
  locations: LocationTable;
  /** By inspection id. */
  checks: ReadonlyMap<string, CheckTable>;
  findings: ReadonlyMap<string, Finding>;
}

/** One site, immutable. An edit replaces only the parts that it touches. */
export interface SiteData {
  site: Site;
  /** By row key, deleted rows included. */
  rows: ReadonlyMap<string, RackRow>;
  contents: ReadonlyMap<string, RowContent>;
  inspections: ReadonlyMap<string, Inspection>;
  conflicts: ReadonlyMap<string, Conflict>;
}

export const EMPTY_ROW: RowContent = {
  bays: new Map(),
  locations: { slots: [], ratings: [], loads: [], versions: [] },
  checks: new Map(),
  findings: new Map(),
};

/** What the first operation of a new site is applied to. */
export function absentSite(id: string): SiteData {
  return {
    site: {
      id,
      siteId: id,
      orgId: '',
      name: '',
      city: '',
      widthM: 0,
      depthM: 0,
      mediumDueDays: DEFAULT_MEDIUM_DUE_DAYS,
      deleted: true,
      version: 0,
      updatedAt: '',
    },
    rows: new Map(),
    contents: new Map(),
    inspections: new Map(),
    conflicts: new Map(),
  };
}

export function isAbsent({ site }: SiteData): boolean {
  return site.orgId === '';
}

export function rowOf(data: Pick<SiteData, 'rows'>, idInRow: string): RackRow | undefined {
  return data.rows.get(rowKeyOf(idInRow));
}

export function contentOf(data: Pick<SiteData, 'contents'>, idInRow: string): RowContent {
  return data.contents.get(rowKeyOf(idInRow)) ?? EMPTY_ROW;
}

type Contents = SiteData['contents'];

const lastSeenBays = new WeakMap<Contents, Map<string, string>>();

/**
 * The bay where each finding was last put. All versions of a site share one such index, so it may
 * name a finding that this version lacks or has elsewhere, but it never misses one.
 */
export function findingIndexOf(contents: Contents): Map<string, string> {
  let index = lastSeenBays.get(contents);
  if (!index) {
    lastSeenBays.set(contents, (index = new Map()));
    for (const { findings } of contents.values()) {
      for (const { id, bayId } of findings.values()) index.set(id, bayId);
    }
  }
  return index;
}

/** Whoever puts a finding into the copy must add it to the index. */
export function copyContents(contents: Contents): Map<string, RowContent> {
  const copy = new Map(contents);
  lastSeenBays.set(copy, findingIndexOf(contents));
  return copy;
}

export function findFinding(data: Pick<SiteData, 'contents'>, id: string): Finding | undefined {
  const bayId = findingIndexOf(data.contents).get(id);
  if (!bayId) return undefined;
  return (
    contentOf(data, bayId).findings.get(id) ??
    [...data.contents.values()].find(({ findings }) => findings.has(id))?.findings.get(id)
  );
}

/** Where a slot is in the table, or where it would go. */
export function slotIndex({ slots }: LocationTable, slot: number): number {
  let low = 0;
  for (let high = slots.length; low < high;) {
    const middle = (low + high) >> 1;
    if (slots[middle]! < slot) low = middle + 1;
    else high = middle;
  }
  return low;
}

export type StoredLocation = PalletLocationFields & { version: number };

/** A location's own values. One that nobody has edited has version 0. */
export function storedLocation(table: LocationTable, slot: number): StoredLocation {
  const at = slotIndex(table, slot);
  if (table.slots[at] !== slot) return { ratedCapacityKg: null, declaredLoadKg: null, version: 0 };
  return {
    ratedCapacityKg: table.ratings[at] ?? null,
    declaredLoadKg: table.loads[at] ?? null,
    version: table.versions[at]!,
  };
}
