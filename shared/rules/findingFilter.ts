import {
  COMPONENT_TYPES,
  PRIORITIES,
  STATUSES,
  type ComponentType,
  type Deficiency,
  type Priority,
  type Status,
} from '../schema/deficiency';
import type { Site } from '../schema/layout';
import { rowKeyOf } from './ids';
import { dueAt, effectivePriority, isClosed } from './lifecycle';
import { memoByIdentity } from './memo';
import type { Finding, RowContent, SiteData } from './siteData';

export const FLAGS = ['overdue', 'needsReview', 'unsynced'] as const;
export type Flag = (typeof FLAGS)[number];

export interface FacetValues {
  priorities: Priority;
  components: ComponentType;
  statuses: Status;
  flags: Flag;
  /** A row's key. */
  rows: string;
}
export type Facet = keyof FacetValues;

/** A finding passes with any one value of every group. An empty group lets everything pass. */
export type FindingFilter = { [F in Facet]: FacetValues[F][] };
export type KindFilter = Pick<FindingFilter, 'priorities' | 'components'>;

export const UNRESOLVED_FILTER: FindingFilter = {
  priorities: [],
  components: [],
  statuses: ['open', 'repair_scheduled'],
  flags: [],
  rows: [],
};

/** The groups that are not as they are when the list opens. */
export function changedFacets(filter: FindingFilter): Facet[] {
  return (Object.keys(UNRESOLVED_FILTER) as Facet[]).filter(
    (facet) => [...filter[facet]].sort().join() !== UNRESOLVED_FILTER[facet].join(),
  );
}

function allows<Value>(group: readonly Value[], value: Value): boolean {
  return group.length === 0 || group.includes(value);
}

/** The part of the filter that the list and the plan share. */
export function matchesKind(finding: Deficiency, { priorities, components }: KindFilter): boolean {
  return (
    allows(priorities, effectivePriority(finding)) && allows(components, finding.componentType)
  );
}

/** A finding with what the filters compare, worked out once. */
export interface Filterable {
  finding: Finding;
  rowKey: string;
  priority: Priority;
  component: ComponentType;
  status: Status;
  dueAt: number;
}

/** A High is due at once, even on a screen whose clock last ticked before it was saved. */
function overdueFrom(finding: Finding, mediumDueDays: number): number {
  const due = dueAt(finding, mediumDueDays);
  if (due === null) return Infinity;
  return effectivePriority(finding) === 'high' ? 0 : due;
}

export const filterablesOfRow = memoByIdentity(({ mediumDueDays }: Site) =>
  memoByIdentity((findings: RowContent['findings']): Filterable[] => {
    let rowKey: string;
    return Array.from(findings.values(), (finding) => ({
      finding,
      // One string for the whole row keeps the look-ups by row fast.
      rowKey: (rowKey ??= rowKeyOf(finding.bayId)),
      priority: effectivePriority(finding),
      component: finding.componentType,
      // A closing that awaits review has resolved nothing yet.
      status: finding.needsReview && isClosed(finding.status) ? 'open' : finding.status,
      dueAt: overdueFrom(finding, mediumDueDays),
    }));
  }),
);

const filterablesOf = memoByIdentity(({ site, contents }: SiteData): Filterable[] =>
  [...contents.values()].flatMap(({ findings }) => filterablesOfRow(site)(findings)),
);

/** For each chip, how many findings have its value and pass all the other groups. */
export type FacetCounts = { [F in Exclude<Facet, 'rows'>]: Record<FacetValues[F], number> } & {
  rows: Map<string, number>;
};

export interface FlagContext {
  now: number;
  unsentIds?: ReadonlySet<string>;
}

export interface Filtered {
  matches: Finding[];
  counts: FacetCounts;
}

function zeros<Key extends string>(keys: readonly Key[]): Record<Key, number> {
  return Object.fromEntries(keys.map((key) => [key, 0])) as Record<Key, number>;
}

/** The matches, in the order given, and every chip's count, in one pass. */
export function filterFindings(
  entries: readonly Filterable[],
  filter: FindingFilter,
  { now, unsentIds }: FlagContext,
): Filtered {
  const matches: Finding[] = [];
  const counts: FacetCounts = {
    priorities: zeros(PRIORITIES),
    components: zeros(COMPONENT_TYPES),
    statuses: zeros(STATUSES),
    flags: zeros(FLAGS),
    rows: new Map(),
  };
  const rows = new Set(filter.rows);
  const flags = { overdue: false, needsReview: false, unsynced: false };
  const hasFlag = (flag: Flag): boolean => flags[flag];

  for (const entry of entries) {
    const { finding, rowKey, priority, component, status } = entry;
    flags.overdue = entry.dueAt <= now;
    flags.needsReview = finding.needsReview;
    flags.unsynced = unsentIds?.has(finding.id) ?? false;

    const byPriority = allows(filter.priorities, priority) ? 0 : 1;
    const byComponent = allows(filter.components, component) ? 0 : 1;
    const byStatus = allows(filter.statuses, status) ? 0 : 1;
    const byFlag = filter.flags.length === 0 || filter.flags.some(hasFlag) ? 0 : 1;
    const byRow = rows.size === 0 || rows.has(rowKey) ? 0 : 1;
    const exclusions = byPriority + byComponent + byStatus + byFlag + byRow;

    // A finding counts in a group when nothing but that group excludes it.
    if (exclusions === 0) matches.push(finding);
    if (exclusions === byPriority) counts.priorities[priority] += 1;
    if (exclusions === byComponent) counts.components[component] += 1;
    if (exclusions === byStatus) counts.statuses[status] += 1;
    if (exclusions === byRow) counts.rows.set(rowKey, (counts.rows.get(rowKey) ?? 0) + 1);
    if (exclusions === byFlag) {
      if (flags.overdue) counts.flags.overdue += 1;
      if (flags.needsReview) counts.flags.needsReview += 1;
      if (flags.unsynced) counts.flags.unsynced += 1;
    }
  }
  return { matches, counts };
}

/** What the list's chips would count with these groups set. Only `overdue` needs `now`. */
export function countUnresolved(
  data: SiteData,
  groups: Partial<FindingFilter>,
  now = 0,
): FacetCounts {
  return filterFindings(filterablesOf(data), { ...UNRESOLVED_FILTER, ...groups }, { now }).counts;
}
