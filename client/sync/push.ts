import type { Queued, Rejection } from '@/storage/queueStore';
import type { ProblemCode } from '@/types/engine';
import { HeldBack } from '@shared/rules/dependencies';
import { MAX_OPERATIONS_PER_PUSH } from '@shared/schema/limits';
import type { PushResult } from '@shared/schema/sync';

import { carriesFile, type SyncContext } from './context';
import { isRefused } from './preview';
import { hasCode, problemOf } from './problem';

/** Refusals that someone else can lift, and where going through later is what the author wants. */
const MAY_PASS_LATER: ProblemCode[] = [
  'site_forbidden',
  'forbidden',
  'not_found',
  'row_code_taken',
  'row_outside_site',
  'too_large',
];

// A weak link gets smaller batches, but a dead one must not shrink them to nothing.
const SMALLEST_BATCH_ON_WEAK_LINK = 50;

/** Sends the queue's operations in order. */
export class Pusher {
  /** Sites where a push or the list of sites showed a conflict, until a pull has brought it. */
  readonly conflictedSites = new Set<string>();
  private readonly offeredAgain = new WeakSet<Queued>();
  private batchSize = MAX_OPERATIONS_PER_PUSH;

  constructor(private readonly context: SyncContext) {}

  get next(): Queued | undefined {
    return this.nextBatch()[0];
  }

  /** They stay rejected until the server accepts them. */
  offerRejectedAgain(): void {
    const { entries, rejections } = this.context.storage.queue;
    for (const entry of entries) {
      const code = rejections.get(entry.order)?.code;
      if (code && MAY_PASS_LATER.includes(code)) this.offeredAgain.add(entry);
    }
  }

  async pushAll(afterBatch: () => void): Promise<void> {
    for (let batch = this.nextBatch(); batch.length > 0; batch = this.nextBatch()) {
      await this.pushBatch(batch);
      afterBatch();
    }
    this.batchSize = MAX_OPERATIONS_PER_PUSH;
  }

  private nextBatch(): Queued[] {
    const { storage, stages } = this.context;
    const held = new HeldBack();
    const batch: Queued[] = [];
    for (const entry of storage.queue.entries) {
      const staysRefused = isRefused(storage.queue, entry) && !this.offeredAgain.has(entry);
      if (staysRefused || held.holds(entry.operation)) held.add(entry.operation);
      else if (!stages.has(entry) && batch.push(entry) === this.batchSize) break;
    }
    return batch;
  }

  private async pushBatch(batch: Queued[]): Promise<void> {
    const { api, stages, showProgress } = this.context;
    for (const entry of batch) stages.set(entry, 'sending');
    showProgress();
    let results: Omit<PushResult, 'id'>[];
    try {
      results = await api.push(batch.map(({ operation }) => operation));
    } catch (error) {
      for (const entry of batch) stages.delete(entry);
      const half = Math.ceil(batch.length / 2);
      if (hasCode(error, 'unreachable')) {
        this.batchSize = Math.max(half, SMALLEST_BATCH_ON_WEAK_LINK);
      }
      if (!hasCode(error, 'too_large')) throw error;
      this.batchSize = half;
      if (batch.length > 1) return;
      results = [{ result: 'rejected', code: 'too_large', reason: problemOf(error).message }];
    }
    await this.record(batch, results);
  }

  private record(batch: Queued[], results: Omit<PushResult, 'id'>[]): Promise<void> {
    const { storage, replica, stages, showData } = this.context;
    return storage.inTurn(async () => {
      const rejected: [number, Rejection][] = [];
      const pardoned: number[] = [];
      const held = new HeldBack();
      batch.forEach((entry, at) => {
        const { result, code = 'invalid', reason = '' } = results[at]!;
        this.offeredAgain.delete(entry);
        stages.delete(entry);
        if (result === 'rejected') {
          const rejection = { code: code as ProblemCode, message: reason };
          if (!held.holds(entry.operation)) rejected.push([entry.order, rejection]);
          return held.add(entry.operation);
        }
        stages.set(entry, carriesFile(entry) ? 'recorded' : 'delivered');
        if (result === 'conflict') this.conflictedSites.add(entry.siteId);
        if (isRefused(storage.queue, entry)) pardoned.push(entry.order);
      });
      if (rejected.length + pardoned.length === 0) return;
      const write = storage.queue.reject(rejected);
      await storage.queue.pardon(pardoned);
      replica.replayAll();
      showData();
      await storage.commit(write);
    });
  }
}
