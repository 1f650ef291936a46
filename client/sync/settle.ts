import type { Queued } from '@/storage/queueStore';
import { isCreation } from '@shared/rules/dependencies';
import { findFinding, type SiteData } from '@shared/rules/siteData';

import { carriesFile, type SyncContext } from './context';

const sentAgain = new WeakSet<Queued>();

/** Call it before fetching a site's records: these are the operations that the reply must cover. */
export function deliveredOf({ storage, stages }: SyncContext, siteId: string): Queued[] {
  const ofSite = storage.queue.entries.filter((entry) => entry.siteId === siteId);
  const removedPhotos = new Set(
    ofSite
      .filter((entry) => entry.operation.op === 'delete' && stages.get(entry) === 'delivered')
      .map(({ operation }) => operation.entityId),
  );
  return ofSite.filter(
    (entry) =>
      stages.get(entry) === 'delivered' ||
      (carriesFile(entry) && removedPhotos.has(entry.operation.entityId)),
  );
}

/** The operations that confirmed records make needless. One that they lack is sent once more. */
export function coveredBy(
  { storage, stages }: SyncContext,
  confirmed: SiteData,
  delivered: Queued[],
): Queued[] {
  const covered = delivered.filter((entry) => {
    if (sentAgain.has(entry) || !isLostByServer(confirmed, entry)) return true;
    sentAgain.add(entry);
    stages.delete(entry);
    return false;
  });
  const suppliedByOthers = storage.queue.entries.filter(
    ({ order, operation }) =>
      storage.queue.rejections.get(order)?.ofFile &&
      operation.entity === 'photo' &&
      findFinding(confirmed, String(operation.payload.deficiencyId))?.photos.some(
        ({ id, remoteKey }) => id === operation.entityId && remoteKey,
      ),
  );
  return [...covered, ...suppliedByOthers];
}

/** It can be, when the server went back to a backup between its answer and this pull. */
function isLostByServer(confirmed: SiteData, { operation }: Queued): boolean {
  const { id, entity, entityId, payload } = operation;
  if (entity !== 'deficiency' && entity !== 'photo') return false;
  const finding = findFinding(
    confirmed,
    entity === 'photo' ? String(payload.deficiencyId) : entityId,
  );
  if (!finding) return true;
  const isEdit = entity === 'deficiency' && !isCreation(operation);
  return isEdit && !finding.history.some((entry) => entry.id === id);
}
