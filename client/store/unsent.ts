import type { QueueItem } from '@/types/engine';
import { memoByIdentity } from '@shared/rules/memo';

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

/** Leaves photos aside: a manager can act on a finding before they arrive. */
export function selectHasReachedServer({ engine }: RootState, deficiencyId: string): boolean {
  return !engine.queue.some(({ operation }) => operation.entityId === deficiencyId);
}
