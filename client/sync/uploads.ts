import pLimit from 'p-limit';

import type { Queued } from '@/storage/queueStore';
import type { Retry } from '@/types/engine';
import type { Operation } from '@shared/schema/operations';

import { Backoff } from './backoff';
import type { SyncContext } from './context';
import type { PhotoLibrary } from './photoLibrary';
import { hasCode, ProblemError, problemOf } from './problem';

const UPLOADS_AT_ONCE = 2;
const FILE_REFUSALS = [
  'photo_lost',
  'photo_unreadable',
  'too_large',
  'forbidden',
  'site_forbidden',
] as const;

/** Sends photo files in a lane of their own, so that a slow one holds up no finding. */
export class Uploads {
  private readonly limit = pLimit(UPLOADS_AT_ONCE);
  private readonly started = new Map<Queued, Promise<void>>();
  private readonly backoffs = new Map<Queued, Backoff>();
  private readonly missedOnce = new WeakSet<Queued>();

  constructor(
    private readonly context: SyncContext,
    private readonly photos: PhotoLibrary,
    private readonly lane: { isOpen(): boolean; onSyncNeeded(): void },
  ) {}

  get isRunning(): boolean {
    return this.started.size > 0;
  }

  retryOf(entry: Queued): Retry | null {
    return this.backoffs.get(entry)?.retry ?? null;
  }

  /** Starts every file that is due and whose record the server has. */
  startDue(): void {
    for (const entry of this.context.storage.queue.entries) this.start(entry);
  }

  async finished(): Promise<void> {
    await Promise.all(this.started.values());
  }

  clearWaits(): void {
    for (const backoff of this.backoffs.values()) backoff.reset();
    this.backoffs.clear();
  }

  /** Tries again each file that is out of attempts or lacked access; with `all`, any refused one. */
  offerFailedAgain(all: boolean): void {
    const { entries, rejections } = this.context.storage.queue;
    for (const entry of entries) {
      const code = rejections.get(entry.order)?.code;
      const isOutOfAttempts = this.retryOf(entry)?.nextAt === null;
      if (code ? all || code === 'site_forbidden' : isOutOfAttempts) this.start(entry, true);
    }
  }

  private start(entry: Queued, isForced = false): void {
    const { storage, stages, showProgress } = this.context;
    if (stages.get(entry) !== 'recorded' || this.started.has(entry)) return;
    const mustWait =
      storage.queue.rejections.has(entry.order) || this.backoffs.get(entry)?.isDue === false;
    if (mustWait && !isForced) return;
    const attempt = this.limit(async () => {
      // Once the server is gone, the files in line wait for its return instead of each timing out.
      const isWanted = (isForced || this.lane.isOpen()) && storage.queue.entries.includes(entry);
      if (isWanted) await this.upload(entry).catch((error) => this.fail(entry, error));
      this.started.delete(entry);
      if (isWanted || !this.isRunning) showProgress();
    });
    this.started.set(entry, attempt);
  }

  private async upload(entry: Queued): Promise<void> {
    const { api, stages, showProgress } = this.context;
    const { entityId: id, payload }: Operation = entry.operation;
    stages.set(entry, 'uploading');
    showProgress();
    const size = entry.resent?.onlyThumbnail ? 'thumb' : 'full';
    const file = await this.photos.formPart({ id, siteId: entry.siteId }, size);
    if (!file) throw new ProblemError('photo_lost', 'The photo is no longer on this device');
    await api.uploadPhoto(id, String(payload.deficiencyId), file);
    stages.set(entry, 'delivered');
    this.backoffs.delete(entry);
    this.lane.onSyncNeeded();
  }

  private async fail(entry: Queued, error: unknown): Promise<void> {
    const { adapters, storage, stages } = this.context;
    stages.set(entry, 'recorded');
    if (hasCode(error, 'not_found') && this.missedOnce.has(entry)) {
      // The server knows the record's operation but not the record: the photo was removed.
      stages.set(entry, 'delivered');
      return this.lane.onSyncNeeded();
    }
    if (hasCode(error, 'not_found')) {
      // A server that was restored from a backup needs the record again.
      this.missedOnce.add(entry);
      stages.delete(entry);
      return this.lane.onSyncNeeded();
    }
    if (hasCode(error, ...FILE_REFUSALS)) {
      const write = storage.queue.reject([[entry.order, { ...problemOf(error), ofFile: true }]]);
      // Unstored, the file is simply tried and refused again after a restart.
      return storage.inTurn(() => storage.commit(write)).catch(() => {});
    }
    const backoff =
      this.backoffs.get(entry) ?? new Backoff(adapters.clock, () => this.start(entry, true));
    this.backoffs.set(entry, backoff);
    backoff.fail(error);
  }
}
