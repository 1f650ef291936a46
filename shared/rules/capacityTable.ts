import type { RackRow } from '../schema/layout';
import { searchBays } from './baySearch';
import { rowSafety } from './blocking';
import { viewBayLocations, type LocationView } from './capacity';
import { overloadsOf, rowCapacityCounts, sumCounts, type CapacityCounts } from './capacityCounts';
import { slotOf } from './ids';
import { levelCountOf, standingRows } from './layout';
import { contentOf, type RowContent, type SiteData } from './siteData';

/** With both flags on, a location passes with either. */
export interface CapacityFilter {
  over: boolean;
  blocked: boolean;
  search: string;
}

/** Enough to view a location, once it is on screen. */
export interface ListedLocation {
  row: RackRow;
  content: RowContent;
  slot: number;
}

export interface LocationMatches {
  /** What the search finds before the flags narrow it. */
  searched: CapacityCounts;
  count: number;
  first(limit: number): ListedLocation[];
}

/** Locations of one row, counted now and listed only on demand. */
interface Section {
  row: RackRow;
  counts: CapacityCounts;
  slots(): number[];
}

function rowSection(data: SiteData, row: RackRow, { over, blocked }: CapacityFilter): Section {
  const content = contentOf(data, row.id);
  const slotsOfBay = (bay: number): readonly number[] => {
    const passesWhole = blocked ? rowSafety(content.findings).blockedBy.has(bay) : !over;
    if (!passesWhole) return (over && overloadsOf(row, content).get(bay)) || [];
    const levels = countTo(levelCountOf({ row, bays: content.bays }, bay));
    return levels.flatMap((level) =>
      countTo(row.positionCount).map((position) => slotOf({ bay, level, position })),
    );
  };
  return {
    row,
    counts: rowCapacityCounts(row, content),
    slots: () => countTo(row.bayCount).flatMap(slotsOfBay),
  };
}

function countTo(length: number): number[] {
  return Array.from({ length }, (_, at) => at + 1);
}

/** The level and position that follow the bay in a typed code, as far as it goes. */
function numbersAfterBay(row: RackRow, code: string): number[] {
  const [, head, last] = /^(.*\d)\D+(\d+)\D*$/.exec(code) ?? [];
  if (!head || searchBays([row], head).bays.length === 0) return [];
  return [...numbersAfterBay(row, head), Number(last)];
}

function baySection(data: SiteData, row: RackRow, bay: number, filter: CapacityFilter): Section {
  const [level, position] = numbersAfterBay(row, filter.search);
  const found = viewBayLocations(row, contentOf(data, row.id), bay).filter(
    (view) => view.level === (level ?? view.level) && view.position === (position ?? view.position),
  );
  const flagged = (over: boolean, blocked: boolean): LocationView[] =>
    found.filter((view) => (over && view.status === 'over') || (blocked && view.blocked));
  return {
    row,
    counts: {
      total: found.length,
      over: flagged(true, false).length,
      blocked: flagged(false, true).length,
      overOrBlocked: flagged(true, true).length,
    },
    slots: () =>
      (filter.over || filter.blocked ? flagged(filter.over, filter.blocked) : found).map(slotOf),
  };
}

function countPassing(counts: CapacityCounts, { over, blocked }: CapacityFilter): number {
  if (over) return blocked ? counts.overOrBlocked : counts.over;
  return blocked ? counts.blocked : counts.total;
}

export function matchLocations(data: SiteData, filter: CapacityFilter): LocationMatches {
  const standing = standingRows(data.rows);
  const found = filter.search.trim() === '' ? undefined : searchBays(standing, filter.search);
  const rows = (found?.rows ?? standing).map((row) => rowSection(data, row, filter));
  const bays = (found?.bays ?? []).map(({ row, bay }) => baySection(data, row, bay, filter));
  // `r11` is more likely row R11 than bay R1-01.
  const sections = found?.certain ? [...bays, ...rows] : [...rows, ...bays];
  const searched = sumCounts(sections.map(({ counts }) => counts));

  const first = (limit: number): ListedLocation[] => {
    const listed: ListedLocation[] = [];
    for (const { row, counts, slots } of sections) {
      if (listed.length >= limit) break;
      if (countPassing(counts, filter) === 0) continue;
      const content = contentOf(data, row.id);
      for (const slot of slots().slice(0, limit - listed.length))
        listed.push({ row, content, slot });
    }
    return listed;
  };
  return { searched, count: countPassing(searched, filter), first };
}
