import type { Unsent } from '@/storage/queueStore';
import { unpackSite } from '@shared/rules/packing';
import { absentSite, type SiteData } from '@shared/rules/siteData';

import { carriesFile, type SyncContext } from './context';
import type { PhotoLibrary } from './photoLibrary';
import { createOperation } from './preview';
import { hasCode } from './problem';
import { lostWork } from './recovery';
import { coveredBy, deliveredOf } from './settle';
import { factsOf } from './siteFacts';
import { subjectOf } from './subject';

/** Fetches a whole site, stores it beside any old copy, and switches to it in one write. */
export async function downloadSite(
  context: SyncContext,
  siteId: string,
  beforeSwitch?: (fresh: SiteData) => Promise<void>,
): Promise<void> {
  const { adapters, api, storage, replica, showData, showDownload } = context;
  showDownload(siteId, { phase: 'fetching' });
  try {
    const delivered = deliveredOf(context, siteId);
    const { cursor, ...packed } = await api.bundle(siteId);
    showDownload(siteId, { phase: 'storing' });
    const fresh = unpackSite(packed);
    await beforeSwitch?.(fresh);
    await storage.inTurn(async () => {
      const facts = { ...factsOf(fresh, replica.user.id), cursor, syncedAt: adapters.clock.now() };
      await storage.commit(
        storage.copies.replace(facts, fresh),
        storage.queue.finish(coveredBy(context, fresh, delivered)),
      );
      replica.confirm(fresh);
      showData();
    });
  } finally {
    showDownload(siteId, null);
  }
}

/**
 * For a server that went back to a backup: queues what only this device still has, then downloads.
 * Resolves with false when the server has no such site at all.
 */
export async function recoverSite(
  context: SyncContext,
  photos: PhotoLibrary,
  siteId: string,
): Promise<boolean> {
  const { adapters, storage, replica, stages } = context;
  for (const entry of storage.queue.entries) if (entry.siteId === siteId) stages.delete(entry);
  const originals = await photos.heldIds(siteId, 'full');
  const photoIds = new Set([...originals, ...(await photos.heldIds(siteId, 'thumb'))]);

  const requeue = (restored: SiteData): Promise<void> =>
    storage.inTurn(async () => {
      const held = (await replica.load(siteId))?.confirmed ?? restored;
      const moment = { savedAt: adapters.clock.now(), newId: () => adapters.newId() };
      // An earlier try may have queued its share and then failed to store the download.
      const resent = new Set(storage.queue.entries.filter((e) => e.resent).map(signatureOf));
      const queued = storage.queue.entries.map(({ operation }) => operation);
      const unsent = lostWork({ held, restored, user: replica.user, queued, photoIds })
        .map((intent): Unsent => {
          const operation = createOperation(siteId, intent, moment);
          const onlyThumbnail = carriesFile({ operation }) && !originals.has(intent.entityId);
          const subject = subjectOf(held, operation);
          return { operation, siteId, savedAt: moment.savedAt, subject, resent: { onlyThumbnail } };
        })
        .filter((entry) => !resent.has(signatureOf(entry)));
      await storage.commit(storage.queue.add(unsent));
    });

  try {
    await downloadSite(context, siteId, requeue);
    return true;
  } catch (error) {
    if (!hasCode(error, 'not_found')) throw error;
    await requeue(absentSite(siteId));
    return false;
  }
}

function signatureOf({ operation }: Unsent): string {
  return operation.entityId + Object.keys(operation.payload).join();
}
