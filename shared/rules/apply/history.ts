/** What follows from a deficiency's history. Each answer is the same in any order of arrival. */
import { STATUSES, type HistoryEntry, type Priority, type Status } from '../../schema/deficiency';
import { isClosed } from '../lifecycle';
import type { Finding } from '../siteData';
import { hadSeen, type Author } from './stamps';

export interface Standing {
  status: Status;
  priority: Priority;
}

export type Viewer = Author & { baseVersion: number };
export type StatusRequest = HistoryEntry & { askedStatus: Status };

export function isLiveHigh({ status, priority }: Standing): boolean {
  return priority === 'high' && !isClosed(status);
}

/** What an author had on screen: their base version, with their own later edits over it. */
export function standingSeenBy(viewer: Viewer, finding: Finding): Standing {
  const { history } = finding;
  const known = history.filter((entry) => hadSeen(viewer, entry));
  const since = history.filter(({ version }) => version > viewer.baseVersion);
  const atBase = since.find(({ changes }) => changes.priority)?.changes.priority?.[0];
  const own = since.filter((entry) => entry.askedPriority && known.includes(entry)).at(-1);
  return {
    status: standingRequests(known)[0]?.askedStatus ?? 'open',
    priority: own?.askedPriority ?? (atBase as Priority | undefined) ?? finding.priority,
  };
}

/** The status changes that no later one knowingly replaced, the prevailing one first. */
export function standingRequests(history: readonly HistoryEntry[]): StatusRequest[] {
  const requests = history.filter((entry): entry is StatusRequest => entry.askedStatus !== null);
  const rank = ({ askedStatus, updatedAt, id }: StatusRequest): string =>
    STATUSES.indexOf(askedStatus) + updatedAt + id;
  return requests
    .filter((request, at) => !requests.slice(at + 1).some((later) => hadSeen(later, request)))
    .sort((a, b) => (rank(a) < rank(b) ? 1 : -1));
}

/** Whether someone called it High, and nobody who knew that has closed, lowered or confirmed it. */
export function hasUnansweredAlarm(history: readonly HistoryEntry[]): boolean {
  return history.some(
    (entry, at) =>
      entry.alarm === 'raised' &&
      !history.slice(at + 1).some((later) => later.alarm === 'answered' && hadSeen(later, entry)),
  );
}
