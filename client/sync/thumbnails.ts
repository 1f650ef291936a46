import type { SiteData } from '@shared/rules/siteData';

import type { SyncContext } from './context';
import type { PhotoLibrary } from './photoLibrary';
import { hasCode } from './problem';
import { receivedPhotos, type ReceivedPhoto } from './siteFacts';

const FETCHES_AT_ONCE = 3;
const PROGRESS_STEPS = 50;

/** Fetches each downloaded site's missing thumbnails in the background, one site at a time. */
export class Thumbnails {
  running: Promise<void> | null = null;
  private readonly wanted = new Set<string>();
  /** By site: the photos whose thumbnail is on the device, or is not to be had. */
  private readonly settled = new Map<string, Set<string>>();

  constructor(
    private readonly context: SyncContext,
    private readonly photos: PhotoLibrary,
  ) {}

  complete(siteId: string): void {
    this.wanted.add(siteId);
    this.running ??= this.run();
  }

  forget(siteId: string): void {
    this.settled.delete(siteId);
  }

  private async run(): Promise<void> {
    for (const siteId of this.wanted) {
      this.wanted.delete(siteId);
      // The next sync asks again for whatever is still missing.
      await this.fetchMissing(siteId).catch(() => {});
    }
    this.running = null;
  }

  private async fetchMissing(siteId: string): Promise<void> {
    const { storage, replica, showDownload } = this.context;
    const settled = this.settled.get(siteId) ?? (await this.photos.heldIds(siteId, 'thumb'));
    const facts = storage.copies.facts.get(siteId);
    if (!facts) return;
    this.settled.set(siteId, settled);
    if (!replica.isLoaded(siteId) && settled.size >= facts.photoCount) return;
    const site = await storage.inTurn(() => replica.load(siteId));
    const missing = site ? missingPhotos(site.confirmed, settled) : [];
    const total = missing.length;
    if (total === 0) return;

    let done = 0;
    const step = Math.ceil(total / PROGRESS_STEPS);
    const fetchInLine = async (): Promise<void> => {
      while (missing.length > 0 && this.settled.get(siteId) === settled) {
        const photo = missing.pop()!;
        await this.photos.hold(photo, 'thumb').catch((error: unknown) => {
          if (!hasCode(error, 'not_found')) throw error;
        });
        settled.add(photo.id);
        if (++done % step === 0 && done < total) {
          showDownload(siteId, { phase: 'thumbnails', done, total });
        }
      }
    };
    await Promise.allSettled(Array.from({ length: FETCHES_AT_ONCE }, fetchInLine));
    showDownload(siteId, null);
    if (!storage.copies.facts.has(siteId)) await this.photos.sweep(siteId);
  }
}

/** Oldest first, since they are taken from the end. */
function missingPhotos(data: SiteData, settled: Set<string>): ReceivedPhoto[] {
  return receivedPhotos(data)
    .flatMap((row) => row.filter(({ id }) => !settled.has(id)))
    .sort((a, b) => (a.takenAt < b.takenAt ? -1 : 1));
}
