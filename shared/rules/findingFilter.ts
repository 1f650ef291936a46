import {
  COMPONENT_TYPES,
  PRIORITIES,
  STATUSES,
  type ComponentType,
  type Deficiency,
  type Priority,
  type Status,
} from '../schema/deficiency';
import { getSiteEntries, type FindingEntry } from './findingEntry';
import { effectivePriority, isUnresolved } from './lifecycle';
import type { Finding, SiteData } from './siteData';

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

/** One group during a pass: by position, 1 for each value that it excludes, and its counts. */
class Tally<Value extends string> {
  readonly excludes: number[];
  readonly counts: number[];

  constructor(
    private readonly values: readonly Value[],
    chosen: readonly Value[],
  ) {
    this.excludes = values.map((value) => (allows(chosen, value) ? 0 : 1));
    this.counts = values.map(() => 0);
  }

  byName(): Record<Value, number> {
    const named = this.values.map((value, at) => [value, this.counts[at]]);
    return Object.fromEntries(named);
  }
}

/** The matches, in the order given, and every chip's count, in one pass. */
export function filterFindings(
  entries: readonly FindingEntry[],
  filter: FindingFilter,
  { now, unsentIds }: FlagContext,
): Filtered {
  const matches: Finding[] = [];
  const priorities = new Tally(PRIORITIES, filter.priorities);
  const components = new Tally(COMPONENT_TYPES, filter.components);
  const statuses = new Tally(STATUSES, filter.statuses);
  const flags = { overdue: 0, needsReview: 0, unsynced: 0 };
  const rows = new Map<string, number>();
  const chosenRows = new Set(filter.rows);
  const [wantsOverdue, wantsReview, wantsUnsynced] = FLAGS.map((flag) =>
    filter.flags.includes(flag),
  );

  for (const entry of entries) {
    const { finding, rowKey, priorityIndex, componentIndex, statusIndex } = entry;
    const { needsReview } = finding;
    const overdue = entry.overdueAtMs <= now;
    const unsynced = !!unsentIds?.size && unsentIds.has(finding.id);
    const isFlagged =
      (wantsOverdue && overdue) || (wantsReview && needsReview) || (wantsUnsynced && unsynced);

    const byPriority = priorities.excludes[priorityIndex]!;
    const byComponent = components.excludes[componentIndex]!;
    const byStatus = statuses.excludes[statusIndex]!;
    const byFlag = filter.flags.length === 0 || isFlagged ? 0 : 1;
    const byRow = chosenRows.size === 0 || chosenRows.has(rowKey) ? 0 : 1;
    const exclusions = byPriority + byComponent + byStatus + byFlag + byRow;

    // A finding counts in a group when nothing but that group excludes it.
    if (exclusions === 0) matches.push(finding);
    if (exclusions === byPriority) priorities.counts[priorityIndex]! += 1;
    if (exclusions === byComponent) components.counts[componentIndex]! += 1;
    if (exclusions === byStatus) statuses.counts[statusIndex]! += 1;
    if (exclusions === byRow) rows.set(rowKey, (rows.get(rowKey) ?? 0) + 1);
    if (exclusions === byFlag) {
      if (overdue) flags.overdue += 1;
      if (needsReview) flags.needsReview += 1;
      if (unsynced) flags.unsynced += 1;
    }
  }
  return {
    matches,
    counts: {
      priorities: priorities.byName(),
      components: components.byName(),
      statuses: statuses.byName(),
      flags,
      rows,
    },
  };
}

/** What the list's chips would count with these groups set. Only `overdue` needs `now`. */
export function countUnresolved(
  data: SiteData,
  groups: Partial<FindingFilter>,
  now = 0,
): FacetCounts {
  return filterFindings(getSiteEntries(data), { ...UNRESOLVED_FILTER, ...groups }, { now }).counts;
}

/** Unresolved findings, indexed first as in COMPONENT_TYPES and then as in PRIORITIES. */
export function countUnresolvedByComponent(data: SiteData): number[][] {
  const counts = COMPONENT_TYPES.map(() => PRIORITIES.map(() => 0));
  for (const { finding, componentIndex, priorityIndex } of getSiteEntries(data)) {
    if (isUnresolved(finding)) counts[componentIndex]![priorityIndex]! += 1;
  }
  return counts;
}
