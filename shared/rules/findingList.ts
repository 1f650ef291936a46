import { PRIORITIES } from '../schema/deficiency';
import { filterablesOfRow, type Filterable } from './findingFilter';
import { slotOf, type Place } from './ids';
import { placeOfFinding, rowsInWalkingOrder } from './layout';
import { effectivePriority, isUnresolved } from './lifecycle';
import { memoByIdentity } from './memo';
import { contentOf, type Finding, type SiteData } from './siteData';
import { foldText } from './text';

export const SORTS = ['priority', 'newest', 'walking'] as const;
export type Sort = (typeof SORTS)[number];

export interface ListedFinding extends Filterable {
  keys: ListKeys;
}

/** iOS types a curly apostrophe where other keyboards type a straight one. */
export function searchable(text: string): string {
  return foldText(text).replace(/’/g, "'");
}

class ListKeys {
  readonly place: Place;
  readonly createdAt: number;
  /** 0 for an unresolved High. Every resolved finding comes after the unresolved Lows. */
  readonly urgency: number;
  private folded: string | undefined;

  constructor(private readonly finding: Finding) {
    this.place = placeOfFinding(finding);
    this.createdAt = Date.parse(finding.createdAt);
    this.urgency =
      PRIORITIES.indexOf(effectivePriority(finding)) +
      (isUnresolved(finding) ? 0 : PRIORITIES.length);
  }

  /** Only a search needs it, so the list opens without. */
  get text(): string {
    return (this.folded ??= searchable(
      `${this.finding.description}\n${this.finding.recommendedAction}`,
    ));
  }
}

const keysOf = memoByIdentity((finding: Finding) => new ListKeys(finding));

const walkRow = memoByIdentity((entries: Filterable[]): ListedFinding[] =>
  entries
    .map((entry) => ({ ...entry, keys: keysOf(entry.finding) }))
    .sort(
      ({ keys: a }, { keys: b }) => slotOf(a.place) - slotOf(b.place) || a.createdAt - b.createdAt,
    ),
);

const walkSite = memoByIdentity((data: SiteData): ListedFinding[] =>
  rowsInWalkingOrder(data.rows).flatMap((row) =>
    walkRow(filterablesOfRow(data.site)(contentOf(data, row.id).findings)),
  ),
);

type Order = (data: SiteData) => readonly ListedFinding[];

function orderBy(compare: (a: ListKeys, b: ListKeys) => number): Order {
  return memoByIdentity((data: SiteData) =>
    [...walkSite(data)].sort((a, b) => compare(a.keys, b.keys)),
  );
}

const ORDERS: Record<Sort, Order> = {
  priority: orderBy((a, b) => a.urgency - b.urgency || b.createdAt - a.createdAt),
  newest: orderBy((a, b) => b.createdAt - a.createdAt),
  walking: walkSite,
};

/** All of a site's findings. They are sorted once per change of the data, not per filter. */
export function listFindings(data: SiteData, sort: Sort): readonly ListedFinding[] {
  return ORDERS[sort](data);
}
