import type { EngineAdapters, Unsubscribe } from '@/types/adapters';

import { Backoff } from './backoff';
import { SCOPES, type Scope } from './round';

const SYNC_EVERY_MS = 5 * 60_000;
const PROBE_EVERY_MS = 10_000;
const CLEAN_UP_AFTER_MS = 2_000;

interface Jobs {
  sync(scope: Scope): Promise<void>;
  probe(): Promise<void>;
  cleanUp(): Promise<void>;
  clearWaits(): void;
  resumeUploads(): void;
  onNetworkLost(): void;
  onChange(): void;
}

/** Decides when sync runs. One round runs at a time; requests made meanwhile share the next. */
export class Scheduler {
  readonly backoff: Backoff;
  isReachable = true;
  running: Promise<void> | null = null;
  private wanted: Scope | null = null;
  private isStopped = false;
  /** Only a failed probe proves an outage. One route that fails must not keep clearing the waits. */
  private isInOutage = false;
  private readonly cancels = new Map<string, Unsubscribe>();

  constructor(
    private readonly adapters: EngineAdapters,
    private readonly jobs: Jobs,
  ) {
    this.backoff = new Backoff(adapters.clock, () => this.request('all'));
  }

  start(): void {
    const { connectivity } = this.adapters;
    const onNetworkChange = (hasNetwork: boolean): void => {
      if (hasNetwork) return void this.startAfresh('all');
      this.jobs.onNetworkLost();
      this.jobs.onChange();
    };
    const onForeground = (): void => void this.request('all');
    this.cancels.set('network', connectivity.onNetworkChange(onNetworkChange));
    this.cancels.set('foreground', connectivity.onForeground(onForeground));
    this.syncRegularly('fresh');
  }

  stop(): void {
    this.isStopped = true;
    for (const cancel of this.cancels.values()) cancel();
    this.clearWaits();
  }

  /** Resolves once sync is at rest, however it went. */
  request(scope: Scope): Promise<void> {
    if (this.isStopped || !this.adapters.connectivity.hasNetwork()) return Promise.resolve();
    if (!this.wanted || SCOPES.indexOf(scope) > SCOPES.indexOf(this.wanted)) this.wanted = scope;
    return (this.running ??= Promise.resolve().then(() => this.run()));
  }

  startAfresh(scope: Scope): Promise<void> {
    this.clearWaits();
    return this.request(scope);
  }

  setReachable(isReachable: boolean): void {
    if (isReachable === this.isReachable) return;
    this.isReachable = isReachable;
    if (!isReachable) this.probeLater();
    else if (this.isInOutage) void this.startAfresh('all');
    else this.jobs.resumeUploads();
    this.isInOutage = false;
    this.jobs.onChange();
  }

  private async run(): Promise<void> {
    this.jobs.onChange();
    for (let scope = this.wanted; scope && !this.isStopped; scope = this.wanted) {
      this.wanted = null;
      try {
        await this.jobs.sync(scope);
        // A narrow round does not make up for the wide one that is waiting to be tried again.
        if (scope === 'work' && this.backoff.retry) this.wanted ??= 'all';
        else this.backoff.reset();
      } catch (error) {
        if (!this.isStopped) this.backoff.fail(error);
      }
    }
    this.running = null;
    this.jobs.onChange();
    this.later('cleanUp', CLEAN_UP_AFTER_MS, () => this.jobs.cleanUp().catch(() => {}));
  }

  private clearWaits(): void {
    this.backoff.reset();
    this.jobs.clearWaits();
  }

  private syncRegularly(scope: Scope): void {
    void this.request(scope);
    this.later('sync', SYNC_EVERY_MS, () => this.syncRegularly('all'));
  }

  /** A server can come back without any word from the network. */
  private probeLater(): void {
    this.later('probe', PROBE_EVERY_MS, () => {
      if (this.isReachable) return;
      this.probeLater();
      this.jobs.probe().catch(() => (this.isInOutage = !this.isReachable));
    });
  }

  private later(name: string, delayMs: number, run: () => void): void {
    this.cancels.get(name)?.();
    if (!this.isStopped) this.cancels.set(name, this.adapters.clock.after(delayMs, run));
  }
}
