import pLimit, { type LimitFunction } from 'p-limit';

import type { SyncContext } from './context';
import { downloadSite, recoverSite } from './download';
import type { PhotoLibrary } from './photoLibrary';
import { hasCode } from './problem';
import { pullSite } from './pull';
import { deliveredOf } from './settle';
import { Thumbnails } from './thumbnails';

/** Fetches, refreshes and removes offline copies, one step at a time for each site. */
export class Copies {
  readonly thumbnails: Thumbnails;
  private readonly turns = new Map<string, LimitFunction>();

  constructor(
    private readonly context: SyncContext,
    private readonly photos: PhotoLibrary,
  ) {
    this.thumbnails = new Thumbnails(context, photos);
  }

  /** Loads a site from the device, or else downloads it. */
  async open(siteId: string): Promise<void> {
    const { storage, replica, showData } = this.context;
    replica.openSiteId = siteId;
    const site = await storage
      .inTurn(() => replica.load(siteId))
      .catch(async (error: unknown) => {
        await this.inTurn(siteId, () => downloadSite(this.context, siteId)).catch(() => {
          throw error;
        });
      });
    if (site === null) await this.refresh(siteId, { download: true });
    showData();
  }

  /** Loads a stored copy ahead of `open`, unless a site is already open. It never downloads. */
  async preload(siteId: string): Promise<void> {
    const { storage, replica, showData } = this.context;
    if (replica.openSiteId !== null || !storage.copies.facts.has(siteId)) return;
    replica.openSiteId = siteId;
    await storage.inTurn(() => replica.load(siteId));
    showData();
  }

  /** Settles a site's delivered operations and brings its copy, if any, up to date. */
  refresh(siteId: string, { download = false } = {}): Promise<void> {
    const { storage, replica } = this.context;
    return this.inTurn(siteId, async () => {
      const held = storage.copies.facts.get(siteId);
      const isNewlySent =
        deliveredOf(this.context, siteId).length > 0 && replica.isMadeHere(siteId);
      try {
        if (held) await pullSite(this.context, held).catch((error) => this.recover(siteId, error));
        else if (download || isNewlySent) await downloadSite(this.context, siteId);
        else await this.drop(siteId);
      } catch (error) {
        if (hasCode(error, 'site_forbidden')) {
          await storage.inTurn(() => storage.commit(storage.cards.remove(siteId)));
          await this.drop(siteId);
        }
        throw error;
      }
      this.thumbnails.complete(siteId);
    });
  }

  /** Unsent work stays. */
  remove(siteId: string): Promise<void> {
    return this.inTurn(siteId, () => this.drop(siteId));
  }

  private async recover(siteId: string, error: unknown): Promise<void> {
    if (!hasCode(error, 'cursor_unknown')) throw error;
    if (!(await recoverSite(this.context, this.photos, siteId))) await this.drop(siteId);
  }

  /** Without a copy, the server's answer is all that a delivered operation waits for. */
  private async drop(siteId: string): Promise<void> {
    const { storage, replica, showData } = this.context;
    await storage.inTurn(async () => {
      const delivered = deliveredOf(this.context, siteId);
      await storage.commit(storage.copies.remove(siteId), storage.queue.finish(delivered));
      replica.forget(siteId);
      await replica.load(siteId);
      this.thumbnails.forget(siteId);
      showData();
      await storage.copies.cleanUp();
    });
    await this.photos.sweep(siteId);
  }

  private inTurn(siteId: string, step: () => Promise<void>): Promise<void> {
    const turns = this.turns.get(siteId) ?? pLimit(1);
    this.turns.set(siteId, turns);
    return turns(step);
  }
}
