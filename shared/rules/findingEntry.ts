import { COMPONENT_TYPES, PRIORITIES, STATUSES } from '../schema/deficiency';
import type { Site } from '../schema/layout';
import { rowKeyOf, type Place } from './ids';
import { placeOfFinding } from './layout';
import { dueAt, effectivePriority, getUrgencyRank, isClosed, isUnresolved } from './lifecycle';
import { memoByIdentity } from './memo';
import type { Finding, RowContent, SiteData } from './siteData';
import { foldText } from './text';

/** iOS types a curly apostrophe where other keyboards type a straight one. */
export function normalizeSearchText(text: string): string {
  return foldText(text).replace(/’/g, "'");
}

/** A finding with the precomputed keys that filtering, sorting and searching compare. */
export class FindingEntry {
  readonly priorityIndex: number;
  readonly componentIndex: number;
  readonly statusIndex: number;
  readonly urgencyRank: number;
  readonly createdAtMs: number;
  readonly overdueAtMs: number;
  // Computed on first use: only a search and the walking order read them.
  private cachedPlace: Place | undefined = undefined;
  private cachedSearchText: string | undefined = undefined;

  constructor(
    readonly finding: Finding,
    readonly rowKey: string,
    mediumDueDays: number,
  ) {
    const priority = effectivePriority(finding);
    const unresolved = isUnresolved(finding);
    this.priorityIndex = PRIORITIES.indexOf(priority);
    this.componentIndex = COMPONENT_TYPES.indexOf(finding.componentType);
    // A closed finding that needs review is filtered as open.
    this.statusIndex = STATUSES.indexOf(
      unresolved && isClosed(finding.status) ? 'open' : finding.status,
    );
    this.urgencyRank = getUrgencyRank(finding);
    this.createdAtMs = Date.parse(finding.createdAt);
    // 0 makes a High overdue even when the screen's `now` predates the Save.
    this.overdueAtMs =
      unresolved && priority === 'high' ? 0 : (dueAt(finding, mediumDueDays) ?? Infinity);
  }

  get place(): Place {
    return (this.cachedPlace ??= placeOfFinding(this.finding));
  }

  get searchText(): string {
    const { description, recommendedAction } = this.finding;
    return (this.cachedSearchText ??= normalizeSearchText(`${description}\n${recommendedAction}`));
  }
}

const getRowEntryCache = memoByIdentity(({ mediumDueDays }: Site) =>
  memoByIdentity((findings: RowContent['findings']): FindingEntry[] => {
    const entries: FindingEntry[] = [];
    // Entries of a row share one key string, so a Map hashes it once.
    let rowKey: string | undefined;
    for (const finding of findings.values()) {
      rowKey ??= rowKeyOf(finding.bayId);
      entries.push(new FindingEntry(finding, rowKey, mediumDueDays));
    }
    return entries;
  }),
);

/** Memoized by row, so a Save recomputes the entries of one row. */
export function getRowEntries(site: Site, content: RowContent): readonly FindingEntry[] {
  return getRowEntryCache(site)(content.findings);
}

export const getSiteEntries = memoByIdentity((data: SiteData): readonly FindingEntry[] =>
  [...data.contents.values()].flatMap((content) => getRowEntries(data.site, content)),
);
