import type { Write } from '@/storage/write';
import type { Draft } from '@/types/engine';
import { absentSite } from '@shared/rules/siteData';
import { deletion, type Intent } from '@shared/schema/operations';

import { carriesFile, type SyncContext } from './context';
import type { PhotoLibrary } from './photoLibrary';
import { previewSave } from './preview';
import { withDependents } from './queueView';

/** What the user does on the device: saving, keeping drafts and discarding. */
export class LocalWork {
  constructor(
    private readonly context: SyncContext,
    private readonly photos: PhotoLibrary,
    private readonly onSyncNeeded: () => void,
  ) {}

  /** One atomic write, which also clears the form's draft. If it throws, nothing has changed. */
  async save(siteId: string, intents: Intent[], draftName?: string): Promise<void> {
    const { adapters, storage, replica, showSave } = this.context;
    await storage.inTurn(async () => {
      const visible = (await replica.load(siteId))?.visible ?? absentSite(siteId);
      const moment = { savedAt: adapters.clock.now(), newId: () => adapters.newId() };
      const { draft, unsent } = previewSave(visible, intents, replica.viewer, moment);
      const writes: Write[] = [storage.queue.add(unsent)];
      if (draftName) writes.push(storage.drafts.set(draftName, null));
      await storage.commit(...writes);
      this.photos.markSaved(intents.map(({ entityId }) => entityId));
      replica.applySave(draft);
      showSave(unsent.length);
    });
    // A separate write: if storage has no room for the merge, the Save must still succeed.
    storage.inTurn(() => storage.queue.mergeSmallKeys()).catch(() => {});
    this.onSyncNeeded();
  }

  /** Null discards the draft. Photos that it no longer lists lose their files. */
  setDraft(name: string, draft: Draft | null): Promise<void> {
    const { storage, showDrafts } = this.context;
    return storage.inTurn(async () => {
      const dropped = storage.drafts.all[name]?.photos.filter(
        ({ id }) => !draft?.photos.some((kept) => kept.id === id),
      );
      await storage.commit(storage.drafts.set(name, draft));
      showDrafts();
      if (dropped?.length) await this.photos.discard(dropped);
    });
  }

  /** Drops a rejected operation, with all that cannot exist without it. */
  async discard(operationId: string): Promise<void> {
    const { storage, replica, showData } = this.context;
    const target = storage.queue.entries.find(({ operation }) => operation.id === operationId);
    const rejection = target && storage.queue.rejections.get(target.order);
    if (!rejection) return;
    const { siteId, operation } = target;
    await storage.inTurn(async () => {
      const gone = withDependents(storage.queue.entries, operationId);
      await storage.commit(storage.queue.finish(rejection.ofFile ? [target] : gone));
      replica.replayAll();
      showData();
      const photoIds = gone.filter(carriesFile).map((entry) => entry.operation.entityId);
      await this.photos.discard(photoIds.map((id) => ({ id, siteId })));
    });
    if (rejection.ofFile && operation.entity === 'photo') {
      // The server has its record. That stays only where the rules keep it, as a repair's last photo.
      const payload = { deficiencyId: String(operation.payload.deficiencyId) };
      await this.save(siteId, [deletion('photo', operation.entityId, 0, payload)]).catch(() => {});
    }
    this.onSyncNeeded();
  }
}
