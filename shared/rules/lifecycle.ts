import type { Role } from '../schema/accounts';
import {
  PRIORITIES,
  type Deficiency,
  type HistoryEntry,
  type Photo,
  type Priority,
  type Status,
} from '../schema/deficiency';
import { can } from './permissions';

const DAY_MS = 24 * 60 * 60 * 1000;

type Standing = Pick<Deficiency, 'status' | 'priority' | 'needsReview'>;
type Dated = Standing & Pick<Deficiency, 'prioritySince'>;

export function isClosed(status: Status): boolean {
  return status === 'repaired' || status === 'dismissed';
}

/** Scheduling a repair resolves nothing, and neither does a closing that awaits review. */
export function isUnresolved({ status, needsReview }: Standing): boolean {
  return needsReview || !isClosed(status);
}

export function effectivePriority({ priority, needsReview }: Standing): Priority {
  return needsReview ? 'high' : priority;
}

/** 0 for an unresolved High. Resolved findings rank after the unresolved Lows. */
export function getUrgencyRank(deficiency: Standing): number {
  const priorityIndex = PRIORITIES.indexOf(effectivePriority(deficiency));
  return isUnresolved(deficiency) ? priorityIndex : PRIORITIES.length + priorityIndex;
}

/** The `count` most urgent deficiencies, in their original order. */
export function takeMostUrgent<Item extends Standing>(
  deficiencies: readonly Item[],
  count: number,
): Item[] {
  const sorted = [...deficiencies].sort((a, b) => getUrgencyRank(a) - getUrgencyRank(b));
  const mostUrgent = new Set(sorted.slice(0, count));
  return deficiencies.filter((deficiency) => mostUrgent.has(deficiency));
}

/** In milliseconds since the epoch; null when nothing is due. */
export function dueAt(deficiency: Dated, mediumDueDays: number): number | null {
  const priority = effectivePriority(deficiency);
  if (!isUnresolved(deficiency) || priority === 'low') return null;
  return Date.parse(deficiency.prioritySince) + (priority === 'high' ? 0 : mediumDueDays * DAY_MS);
}

export function isOverdue(deficiency: Dated, mediumDueDays: number, now: number): boolean {
  return (dueAt(deficiency, mediumDueDays) ?? Infinity) <= now;
}

export const NEXT_STATUSES: Record<Status, readonly Status[]> = {
  open: ['repair_scheduled', 'repaired', 'dismissed'],
  repair_scheduled: ['open', 'repaired', 'dismissed'],
  repaired: ['open'],
  dismissed: ['open'],
};

export function nextStatusesFor(role: Role, from: Status): Status[] {
  return NEXT_STATUSES[from].filter(
    (to) => can(role, 'judgeDeficiencies') || (to !== 'dismissed' && !isClosed(from)),
  );
}

/** The repair photos added since the last reopening. */
export function freshRepairPhotos(finding: {
  photos: readonly Photo[];
  history: readonly HistoryEntry[];
}): Photo[] {
  const spent = new Set(finding.history.flatMap((entry) => entry.spentPhotoIds ?? []));
  return finding.photos.filter((photo) => photo.kind === 'repair' && !spent.has(photo.id));
}
