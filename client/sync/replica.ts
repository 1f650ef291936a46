import type { UserStorage } from '@/storage/userStorage';
import type { EngineState } from '@/types/engine';
import { isCreation } from '@shared/rules/dependencies';
import { absentSite, isAbsent, type SiteData } from '@shared/rules/siteData';
import type { SiteDraft } from '@shared/rules/siteDraft';
import { summarizeDraft } from '@shared/rules/summary';
import type { User } from '@shared/schema/accounts';
import type { SiteCard } from '@shared/schema/sync';

import { withUnsentWork, type Viewer } from './preview';
import { conflictsOf, getSiteCard, siteEntries } from './siteFacts';

export interface LoadedSite {
  confirmed: SiteData;
  /** Confirmed records with the unsent operations replayed over them. */
  visible: SiteData;
  /** Summarizes `visible`. */
  card: SiteCard;
}

/** The sites in memory: the open one, and those with unsent work or conflicts. */
export class Replica {
  openSiteId: string | null = null;
  private readonly loaded = new Map<string, LoadedSite>();

  constructor(
    private readonly storage: UserStorage,
    public user: User,
  ) {}

  get viewer(): Viewer {
    return { actor: this.user, deviceId: this.storage.partition.deviceId };
  }

  isLoaded(siteId: string): boolean {
    return this.loaded.has(siteId);
  }

  isMadeHere(siteId: string): boolean {
    return this.storage.queue.entries.some(
      ({ operation }) => operation.entityId === siteId && isCreation(operation),
    );
  }

  /** Null for a site that is not on the device. Call it in a storage turn. */
  async load(siteId: string): Promise<LoadedSite | null> {
    const { copies } = this.storage;
    const held = this.loaded.get(siteId);
    if (held) return held;
    if (copies.facts.has(siteId)) return this.confirm(await copies.read(siteId));
    return this.isMadeHere(siteId) ? this.confirm(absentSite(siteId)) : null;
  }

  /** A copy that cannot be read stops nothing here: it fails when it is opened. */
  async loadNeeded(): Promise<void> {
    await Promise.allSettled([...this.neededIds()].map((siteId) => this.load(siteId)));
  }

  confirm(confirmed: SiteData): LoadedSite {
    const visible = withUnsentWork(confirmed, this.storage.queue, this.viewer);
    const site = { confirmed, visible, card: getSiteCard(visible) };
    this.loaded.set(confirmed.site.id, site);
    return site;
  }

  /** `draft` holds a stored Save over the site's visible data, or over an absent site. */
  applySave(draft: SiteDraft): void {
    const { site } = draft.data;
    const previous = this.loaded.get(site.id);
    const { openCounts, lastInspectionAt } = summarizeDraft(draft, previous?.card.openCounts);
    this.loaded.set(site.id, {
      confirmed: previous?.confirmed ?? draft.base,
      visible: draft.data,
      card: { openCounts, lastInspectionAt, ...site },
    });
  }

  /** After operations were rejected or discarded, or the user's role changed. */
  replayAll(): void {
    for (const { confirmed } of this.loaded.values()) {
      if (isAbsent(this.confirm(confirmed).visible)) this.forget(confirmed.site.id);
    }
  }

  forget(siteId: string): void {
    this.loaded.delete(siteId);
  }

  /** Says whether there were any. */
  forgetUnneeded(): boolean {
    const needed = this.neededIds();
    const unneeded = [...this.loaded.keys()].filter((siteId) => !needed.has(siteId));
    for (const siteId of unneeded) this.forget(siteId);
    return unneeded.length > 0;
  }

  view(): Pick<EngineState, 'sites' | 'siteData' | 'conflicts'> {
    const loaded = [...this.loaded.values()];
    const visible = loaded.map((site) => site.visible);
    const cards = loaded.map((site) => site.card);
    const standing = visible.filter(({ site }) => !site.deleted);
    return {
      sites: siteEntries(this.storage, cards),
      siteData: Object.fromEntries(standing.map((data) => [data.site.id, data])),
      conflicts: visible.flatMap((data) => conflictsOf(data, this.user.id)),
    };
  }

  private neededIds(): Set<string> {
    const { queue, copies } = this.storage;
    const needed = new Set(queue.entries.map(({ siteId }) => siteId));
    for (const [siteId, { hasConflicts }] of copies.facts) if (hasConflicts) needed.add(siteId);
    if (this.openSiteId) needed.add(this.openSiteId);
    return needed;
  }
}
