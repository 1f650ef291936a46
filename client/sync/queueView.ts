import type { Queued } from '@/storage/queueStore';
import type { Problem, QueueItem, Retry } from '@/types/engine';
import { HeldBack, isCreation } from '@shared/rules/dependencies';
import type { Operation } from '@shared/schema/operations';

import type { SyncContext } from './context';

type Standing = Pick<QueueItem, 'state' | 'attempts' | 'nextAt' | 'problem'>;

const PENDING: Standing = { state: 'pending', attempts: 0, nextAt: null, problem: null };
const SENDING: Standing = { ...PENDING, state: 'sending' };

const shown = new WeakMap<Queued, QueueItem>();

/** An item that has not changed stays the same object, so that its row need not render again. */
function itemOf(entry: Queued, standing: Standing): QueueItem {
  const last = shown.get(entry);
  if (last?.state === standing.state && last.problem === standing.problem) return last;
  const { operation, siteId, savedAt, subject } = entry;
  const { state, attempts, nextAt, problem } = standing;
  const item = { operation, siteId, savedAt, subject, state, attempts, nextAt, problem };
  shown.set(entry, item);
  return item;
}

/** `entries` must include every rejected entry that precedes one of them. */
export function viewQueue(
  { storage, stages }: SyncContext,
  entries: readonly Queued[],
  retryOf: (entry: Queued) => Retry | null,
): QueueItem[] {
  const held = new HeldBack();
  const refusals = new Map<Operation | undefined, Problem>();

  function standingOf(entry: Queued): Standing {
    const rejection = storage.queue.rejections.get(entry.order);
    if (rejection?.ofFile) return { ...PENDING, state: 'rejected', problem: rejection };
    const problem = rejection ?? refusals.get(held.causeOf(entry.operation));
    if (problem) {
      held.add(entry.operation);
      refusals.set(entry.operation, problem);
      // Without access, each item would be refused in its own right.
      const isRejected = rejection || problem.code === 'site_forbidden';
      return { ...PENDING, state: isRejected ? 'rejected' : 'held', problem };
    }
    const stage = stages.get(entry);
    if (stage === 'sending' || stage === 'uploading') return SENDING;
    const retry = retryOf(entry);
    return retry ? { ...retry, state: retry.nextAt === null ? 'failed' : 'retrying' } : PENDING;
  }

  return entries
    .filter((entry) => stages.get(entry) !== 'delivered')
    .map((entry) => itemOf(entry, standingOf(entry)));
}

/** An item, then all that cannot exist without it: what is discarded together. */
export function withDependents<Item extends { operation: Operation }>(
  queue: readonly Item[],
  operationId: string,
): Item[] {
  const gone = new HeldBack();
  return queue.filter(({ operation }) => {
    const goes = operation.id === operationId || gone.holds(operation);
    if (goes && isCreation(operation)) gone.add(operation);
    return goes;
  });
}
