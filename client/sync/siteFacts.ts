import type { CopyFacts } from '@/storage/copyStore';
import type { UserStorage } from '@/storage/userStorage';
import type { ConflictItem, SiteEntry } from '@/types/engine';
import { awaitsUser } from '@shared/rules/conflicts';
import { memoByIdentity } from '@shared/rules/memo';
import type { RowContent, SiteData } from '@shared/rules/siteData';
import { summarizeSite } from '@shared/rules/summary';
import type { Photo } from '@shared/schema/deficiency';
import type { SiteCard } from '@shared/schema/sync';

import { subjectOf } from './subject';

export type ReceivedPhoto = Photo & { remoteKey: string };

const receivedInRow = memoByIdentity((findings: RowContent['findings']) =>
  [...findings.values()]
    .flatMap(({ photos }) => photos)
    .filter((photo): photo is ReceivedPhoto => photo.remoteKey !== null),
);

/** Row by row, the photos whose files the server has. */
export function receivedPhotos({ contents }: SiteData): ReceivedPhoto[][] {
  return [...contents.values()].map(({ findings }) => receivedInRow(findings));
}

export const getSiteCard = memoByIdentity((data: SiteData): SiteCard => ({
  ...data.site,
  ...summarizeSite(data),
}));

export function conflictsOf(data: SiteData, userId: string): ConflictItem[] {
  return [...data.conflicts.values()]
    .filter((conflict) => awaitsUser(conflict, userId))
    .map((conflict) => ({ conflict, subject: subjectOf(data, conflict) }));
}

export function factsOf(data: SiteData, userId: string): Omit<CopyFacts, 'cursor' | 'syncedAt'> {
  return {
    card: getSiteCard(data),
    hasConflicts: conflictsOf(data, userId).length > 0,
    photoCount: receivedPhotos(data).reduce((sum, row) => sum + row.length, 0),
  };
}

/** Each site from the freshest source: what is on screen, else its copy, else the server's list. */
export function siteEntries(storage: UserStorage, visibleCards: SiteCard[]): SiteEntry[] | null {
  const { listing } = storage.cards;
  const entries = new Map<string, SiteEntry>();
  for (const card of listing?.cards ?? []) entries.set(card.id, { card, copy: null });
  for (const { card, syncedAt } of storage.copies.facts.values()) {
    entries.set(card.id, { card, copy: { syncedAt } });
  }
  for (const card of visibleCards) {
    entries.set(card.id, { card, copy: entries.get(card.id)?.copy ?? { syncedAt: null } });
  }
  if (!listing && entries.size === 0) return null;
  return [...entries.values()].filter(({ card }) => !card.deleted);
}
