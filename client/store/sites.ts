import { createSelector } from '@reduxjs/toolkit';

import type { SiteEntry } from '@/types/engine';
import { capacityCounts } from '@shared/rules/capacityCounts';
import { getSiteEntries } from '@shared/rules/findingEntry';
import { isStorageLow } from '@shared/rules/offlineCopy';
import { PRIORITIES } from '@shared/schema/deficiency';
import type { Site, SiteFields } from '@shared/schema/layout';
import { deletion, upsert } from '@shared/schema/operations';

import { changedFields, type Command } from './command';
import type { RootState } from './rootReducer';
import { selectIsOffline, selectSiteData } from './selectors';

function selectHasOfflineCopy({ engine }: RootState, siteId: string): boolean {
  return engine.sites?.some(({ card, copy }) => card.id === siteId && copy) ?? false;
}

/** Whether opening the site would download it onto a nearly full device. */
export const needsStorageWarning =
  (siteId: string): Command<boolean> =>
  async (_dispatch, getState, engine) => {
    if (selectHasOfflineCopy(getState(), siteId) || selectIsOffline(getState())) return false;
    return isStorageLow(await engine.adapters.photoFiles.freeBytes());
  };

export const openSite =
  (siteId: string): Command =>
  async (_dispatch, getState, engine) => {
    await engine.workspace.copies.open(siteId);
    if (getState().engine.preferences.lastOpenedSiteId === siteId) return;
    // Only preloading reads it, so a failed write must not fail the opening.
    await engine.setPreferences({ lastOpenedSiteId: siteId }).catch(() => {});
  };

/** Reads the last opened site into memory. A failure is reported when the user opens the site. */
export const preloadLastOpenedSite = (): Command => async (_dispatch, getState, engine) => {
  const siteId = getState().engine.preferences.lastOpenedSiteId;
  if (!siteId) return;
  await engine.workspace.copies.preload(siteId).catch(() => {});

  const data = selectSiteData(getState(), siteId);
  if (!data) return;
  // Both are memoized, so Dashboard finds their results cached.
  getSiteEntries(data);
  capacityCounts(data);
};

export const downloadCopy =
  (siteId: string): Command =>
  async (_dispatch, _getState, engine) =>
    engine.workspace.copies.refresh(siteId, { download: true });

export const removeCopy =
  (siteId: string): Command =>
  async (_dispatch, _getState, engine) =>
    engine.workspace.copies.remove(siteId);

export const createSite =
  (fields: SiteFields): Command<string> =>
  async (_dispatch, _getState, engine) => {
    const siteId = engine.adapters.newId();
    await engine.workspace.work.save(siteId, [upsert('site', siteId, 0, fields)]);
    return siteId;
  };

export const editSite =
  (site: Site, fields: SiteFields): Command =>
  async (_dispatch, _getState, engine) => {
    const changes = changedFields<SiteFields>(site, fields);
    if (Object.keys(changes).length === 0) return;
    await engine.workspace.work.save(site.id, [upsert('site', site.id, site.version, changes)]);
  };

export const deleteSite =
  (site: Site): Command =>
  async (_dispatch, _getState, engine) =>
    engine.workspace.work.save(site.id, [deletion('site', site.id, site.version, {})]);

function worstFirst({ card: a }: SiteEntry, { card: b }: SiteEntry): number {
  const deciding = PRIORITIES.find((priority) => a.openCounts[priority] !== b.openCounts[priority]);
  return deciding ? b.openCounts[deciding] - a.openCounts[deciding] : a.name.localeCompare(b.name);
}

export const selectSitesWorstFirst = createSelector(
  [({ engine }: RootState) => engine.sites],
  (sites) => sites && [...sites].sort(worstFirst),
);

export const selectPendingBySite = createSelector(
  [({ engine }: RootState) => engine.queue],
  (queue) => {
    const counts = new Map<string, number>();
    for (const { siteId } of queue) counts.set(siteId, (counts.get(siteId) ?? 0) + 1);
    return counts;
  },
);

/** Conflicts, and items that will not go through by waiting. */
export const selectAttentionCount = createSelector(
  [({ engine }: RootState) => engine.queue, ({ engine }: RootState) => engine.conflicts.length],
  (queue, conflictCount) =>
    conflictCount + queue.filter(({ state }) => state === 'failed' || state === 'rejected').length,
);
