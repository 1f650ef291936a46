import type { Queued } from '@/storage/queueStore';
import type { UserStorage } from '@/storage/userStorage';
import type { EngineAdapters } from '@/types/adapters';
import type { Download } from '@/types/engine';

import type { Api } from './api';
import type { Replica } from './replica';

/**
 * How far an operation has come. `recorded` is a photo whose file has yet to follow.
 * None of it is stored: after a restart the operation is sent again, which the server ignores.
 */
export type Stage = 'sending' | 'recorded' | 'uploading' | 'delivered';

/** What the parts of one user's sync share. */
export interface SyncContext {
  adapters: EngineAdapters;
  api: Api;
  storage: UserStorage;
  replica: Replica;
  stages: WeakMap<Queued, Stage>;
  /** Publishes the sites, the drafts and the queue. */
  showData(): void;
  /** Like `showData`, but only appends the last `addedCount` entries to the published queue. */
  showSave(addedCount: number): void;
  showDrafts(): void;
  /** Publishes the queue and the state of sync. */
  showProgress(): void;
  showDownload(siteId: string, download: Download | null): void;
}

export function carriesFile({ operation }: Pick<Queued, 'operation'>): boolean {
  return operation.entity === 'photo' && operation.op === 'upsert';
}
