import { getRowEntries, getSiteEntries, type FindingEntry } from './findingEntry';
import { slotOf } from './ids';
import { rowsInWalkingOrder } from './layout';
import { memoByIdentity } from './memo';
import { contentOf, type SiteData } from './siteData';

export const SORTS = ['priority', 'newest', 'walking'] as const;
export type Sort = (typeof SORTS)[number];

/** The id breaks ties, so that every device shows the same order. */
function compareNewestFirst(a: FindingEntry, b: FindingEntry): number {
  return b.createdAtMs - a.createdAtMs || (a.finding.id < b.finding.id ? -1 : 1);
}

function compareMostUrgentFirst(a: FindingEntry, b: FindingEntry): number {
  return a.urgencyRank - b.urgencyRank || compareNewestFirst(a, b);
}

const sortRowBySlot = memoByIdentity((entries: readonly FindingEntry[]) =>
  [...entries].sort((a, b) => slotOf(a.place) - slotOf(b.place) || a.createdAtMs - b.createdAtMs),
);

const SORTERS: Record<Sort, (data: SiteData) => readonly FindingEntry[]> = {
  priority: memoByIdentity((data) => [...getSiteEntries(data)].sort(compareMostUrgentFirst)),
  newest: memoByIdentity((data) => [...getSiteEntries(data)].sort(compareNewestFirst)),
  walking: memoByIdentity((data) =>
    rowsInWalkingOrder(data.rows).flatMap((row) =>
      sortRowBySlot(getRowEntries(data.site, contentOf(data, row.id))),
    ),
  ),
};

/** All of a site's findings. They are sorted once per change of the data, not per filter. */
export function listFindings(data: SiteData, sort: Sort): readonly FindingEntry[] {
  return SORTERS[sort](data);
}
