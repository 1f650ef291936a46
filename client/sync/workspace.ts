import type { Queued } from '@/storage/queueStore';
import { openUserStorage, type UserStorage } from '@/storage/userStorage';
import type { EngineAdapters, SubscriptionStatus } from '@/types/adapters';
import type { Account, EngineState, Publish, QueueItem } from '@/types/engine';
import type { User } from '@shared/schema/accounts';

import { Api } from './api';
import type { SyncContext } from './context';
import { Copies } from './copies';
import { Credentials } from './credentials';
import { Http } from './http';
import { LocalWork } from './localWork';
import { PhotoLibrary } from './photoLibrary';
import { Pusher } from './push';
import { viewQueue } from './queueView';
import { Replica } from './replica';
import { runRound, type Scope } from './round';
import { Scheduler } from './scheduler';
import { Uploads } from './uploads';

export interface WorkspaceHost {
  adapters: EngineAdapters;
  /** Left out, the status is read from the server. */
  subscription?: SubscriptionStatus;
  state(): EngineState;
  publish: Publish;
  updateAccount(changes: Partial<Account>): Promise<void>;
  onSignInExpired(): void;
}

/** One signed-in user's data and sync, wired together. */
export class Workspace {
  readonly api: Api;
  readonly credentials: Credentials;
  readonly photos: PhotoLibrary;
  readonly copies: Copies;
  readonly work: LocalWork;
  private readonly context: SyncContext;
  private readonly http: Http;
  private readonly scheduler: Scheduler;
  private readonly pusher: Pusher;
  private readonly uploads: Uploads;
  private readonly sweptSites = new Set<string>();
  private isClosed = false;

  static async open(host: WorkspaceHost, user: User): Promise<Workspace> {
    const storage = await openUserStorage(host.adapters, user.id);
    const workspace = new Workspace(host, storage, user);
    await workspace.context.replica.loadNeeded();
    return workspace;
  }

  private constructor(
    private readonly host: WorkspaceHost,
    storage: UserStorage,
    user: User,
  ) {
    const { adapters } = host;
    const publish: Publish = (patch) => this.isClosed || host.publish(patch);
    const onSyncNeeded = (): void => void this.scheduler.request('work');
    this.http = new Http(adapters, (isReachable) => this.scheduler.setReachable(isReachable));
    this.credentials = new Credentials(adapters, user.id);
    this.api = new Api({
      http: this.http,
      credentials: this.credentials,
      clock: adapters.clock,
      deviceId: storage.partition.deviceId,
      onSignInExpired: () => this.isClosed || host.onSignInExpired(),
    });
    this.context = {
      adapters,
      api: this.api,
      storage,
      replica: new Replica(storage, user),
      stages: new WeakMap(),
      showData: () => publish(this.view()),
      showSave: (addedCount) => publish(this.viewAfterSave(addedCount)),
      showDrafts: () => publish({ drafts: storage.drafts.all }),
      showProgress: () => publish(this.progress()),
      showDownload: (siteId, download) => {
        const { [siteId]: shown, ...others } = host.state().downloads;
        if (download) publish({ downloads: { ...others, [siteId]: download } });
        else if (shown) publish({ downloads: others });
      },
    };
    this.photos = new PhotoLibrary(this.context);
    this.copies = new Copies(this.context, this.photos);
    this.work = new LocalWork(this.context, this.photos, onSyncNeeded);
    this.pusher = new Pusher(this.context);
    this.uploads = new Uploads(this.context, this.photos, {
      isOpen: () =>
        !this.isClosed && this.scheduler.isReachable && adapters.connectivity.hasNetwork(),
      onSyncNeeded,
    });
    this.scheduler = new Scheduler(adapters, {
      sync: (scope) => this.sync(scope),
      probe: () => this.api.checkHealth(),
      cleanUp: () => this.cleanUp(),
      clearWaits: () => this.uploads.clearWaits(),
      resumeUploads: () => this.uploads.startDue(),
      onNetworkLost: () => this.http.abortAll(),
      onChange: this.context.showProgress,
    });
  }

  view(): Partial<EngineState> {
    const { replica, storage } = this.context;
    return { ...replica.view(), drafts: storage.drafts.all, ...this.progress() };
  }

  start(): void {
    this.scheduler.start();
  }

  /** "Sync now": clears every wait and gives failed items a new start. */
  async syncNow(): Promise<void> {
    void this.scheduler.startAfresh('fresh');
    await this.atRest();
  }

  refresh(): Promise<void> {
    return this.scheduler.request('all');
  }

  /** Resolves once no push, pull or upload is under way. */
  async atRest(): Promise<void> {
    while (this.scheduler.running || this.uploads.isRunning) {
      await Promise.all([this.scheduler.running, this.uploads.finished()]);
    }
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.scheduler.stop();
    this.http.close();
    return this.context.storage.close();
  }

  private async sync(scope: Scope): Promise<void> {
    const { context, pusher, uploads, copies, host } = this;
    const subscription = host.subscription ?? { getStatus: () => this.readAccount() };
    const onSubscription = (status: Account['subscription']): Promise<void> =>
      this.updateAccount({ subscription: status });
    await runRound({ context, pusher, uploads, copies, subscription, onSubscription }, scope);
    if (scope !== 'work') context.showData();
    // A pull can put back work that a restored server lost, and that rejected items were missing.
    const { next } = pusher;
    if (next) void this.scheduler.request(next.resent ? 'all' : 'work');
  }

  private async readAccount(): Promise<Account['subscription']> {
    const { storage, replica } = this.context;
    const { user, organization } = await this.api.me();
    const hasNewRole = user.role !== replica.user.role;
    replica.user = user;
    if (hasNewRole) await storage.inTurn(async () => replica.replayAll());
    await this.updateAccount({ user });
    return organization.subscriptionStatus;
  }

  private async updateAccount(changes: Partial<Account>): Promise<void> {
    if (!this.isClosed) await this.host.updateAccount(changes);
  }

  private async cleanUp(): Promise<void> {
    const { storage, replica, showData } = this.context;
    await storage.inTurn(async () => {
      if (replica.forgetUnneeded()) showData();
      await Promise.all([storage.queue.cleanUp(), storage.copies.cleanUp()]);
    });
    const siteId = replica.openSiteId;
    if (!siteId || this.sweptSites.has(siteId)) return;
    this.sweptSites.add(siteId);
    await this.photos.sweep(siteId);
  }

  /** Appends to the published queue, so that a Save does not examine every earlier entry. */
  private viewAfterSave(addedCount: number): Partial<EngineState> {
    const { replica, storage } = this.context;
    const { entries, rejections } = storage.queue;
    // An earlier rejection may hold the new entries back.
    if (rejections.size > 0) return this.view();
    const publishedQueue = this.host.state().queue;
    // A sync that reported progress just after the commit has published them already.
    if (publishedQueue.at(-1)?.operation === entries.at(-1)?.operation) return this.view();
    const addedItems = this.viewEntries(entries.slice(entries.length - addedCount));
    const queue = publishedQueue.concat(addedItems);
    return { queue, drafts: storage.drafts.all, ...replica.view() };
  }

  private viewEntries(entries: readonly Queued[]): QueueItem[] {
    const { retry } = this.scheduler.backoff;
    return viewQueue(this.context, entries, (entry) => this.uploads.retryOf(entry) ?? retry);
  }

  private progress(): Pick<EngineState, 'queue' | 'sentCount' | 'sync'> {
    const { scheduler, uploads, context, host } = this;
    const { retry } = scheduler.backoff;
    const queue = this.viewEntries(context.storage.queue.entries);
    const isRunning = scheduler.running !== null || uploads.isRunning;
    const before = host.state();
    const newlySent = Math.max(0, before.queue.length - queue.length);
    return {
      queue,
      sentCount: isRunning ? before.sentCount + newlySent : 0,
      sync: {
        hasNetwork: host.adapters.connectivity.hasNetwork(),
        isReachable: scheduler.isReachable,
        isRunning,
        lastSyncAt: context.storage.cards.listing?.listedAt ?? null,
        retry,
      },
    };
  }
}
