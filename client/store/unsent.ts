import type { QueueItem } from '@/types/engine';
import { memoByIdentity } from '@shared/rules/memo';

import type { PhotoRef } from './photos';
import type { RootState } from './rootReducer';

const unsentFindingIds = memoByIdentity((queue: QueueItem[]): ReadonlySet<string> => {
  const ids = new Set<string>();
  for (const { operation } of queue) {
    if (operation.entity === 'deficiency') ids.add(operation.entityId);
    if (operation.entity === 'photo') ids.add(String(operation.payload.deficiencyId));
  }
  return ids;
});

/** The findings with a change or a photo that the server does not have yet. */
export function selectUnsentFindingIds({ engine }: RootState): ReadonlySet<string> {
  return unsentFindingIds(engine.queue);
}

/** Whether a record's own changes are all sent. A finding can be acted on before its photos arrive. */
export function selectHasReachedServer({ engine }: RootState, recordId: string): boolean {
  return !engine.queue.some(({ operation }) => operation.entityId === recordId);
}

/** Whether a photo is recorded, but its picture is still on another device. */
export function selectIsPhotoAwaited(state: RootState, photo: PhotoRef): boolean {
  return photo.remoteKey === null && selectHasReachedServer(state, photo.id);
}
