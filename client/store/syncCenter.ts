import { createSelector } from '@reduxjs/toolkit';

import { withDependents } from '@/sync/queueView';
import type { Problem, QueueItem } from '@/types/engine';

import type { Command } from './command';
import type { RootState } from './rootReducer';

const NO_NETWORK: Problem = { code: 'offline', message: 'This device has no connection' };

/** Why the last sync did not get through, or why none can. */
export function selectSyncProblem({ engine: { sync } }: RootState): Problem | null {
  return sync.hasNetwork ? (sync.retry?.problem ?? null) : NO_NETWORK;
}

/** Gives failed items a new start, and waits for the photos too. */
export const syncNow = (): Command<Problem | null> => async (_dispatch, getState, engine) => {
  await engine.workspace.syncNow();
  return selectSyncProblem(getState());
};

/** Ends as soon as the records are up to date. */
export const refreshNow = (): Command<Problem | null> => async (_dispatch, getState, engine) => {
  await engine.workspace.refresh();
  return selectSyncProblem(getState());
};

export const discardRejected =
  (operationId: string): Command =>
  async (_dispatch, _getState, engine) =>
    engine.workspace.work.discard(operationId);

const selectQueue = ({ engine }: RootState): QueueItem[] => engine.queue;

export function hasFailed({ state }: QueueItem): boolean {
  return state === 'failed' || state === 'rejected';
}

export const selectQueueGroups = createSelector([selectQueue], (queue) => ({
  failed: queue.filter(hasFailed),
  waiting: queue.filter((item) => !hasFailed(item)),
}));

/** A rejected item, then everything that would be discarded with it. */
export const selectDiscardedWith = createSelector(
  [selectQueue, (_: RootState, operationId: string) => operationId],
  (queue, operationId) => withDependents(queue, operationId),
);
