import pLimit from 'p-limit';

import type { EngineAdapters } from '@/types/adapters';

import { CardStore } from './cardStore';
import { CopyStore } from './copyStore';
import { DraftStore } from './draftStore';
import { openPartition, type Partition } from './partition';
import { QueueStore } from './queueStore';
import { commit, type Write } from './write';

export interface UserStorage {
  partition: Partition;
  queue: QueueStore;
  copies: CopyStore;
  drafts: DraftStore;
  cards: CardStore;
  /** Runs one task at a time, so that each builds its writes on what the last one stored. */
  inTurn<Result>(task: () => Promise<Result>): Promise<Result>;
  commit(...writes: Write[]): Promise<void>;
  /** Finishes the tasks under way and refuses later ones. */
  close(): Promise<void>;
}

export async function openUserStorage(
  adapters: EngineAdapters,
  userId: string,
): Promise<UserStorage> {
  const partition = await openPartition(adapters, userId);
  const [queue, copies, drafts, cards] = await Promise.all([
    QueueStore.open(partition),
    CopyStore.open(partition),
    DraftStore.open(partition),
    CardStore.open(partition),
  ]);
  const turns = pLimit(1);
  let isClosed = false;
  return {
    partition,
    queue,
    copies,
    drafts,
    cards,
    inTurn: (task) => (isClosed ? Promise.reject(new Error('Storage is closed')) : turns(task)),
    commit: (...writes) => commit(partition.store, writes),
    close: () => {
      isClosed = true;
      return turns(() => {});
    },
  };
}
