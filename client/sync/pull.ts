import type { CopyFacts } from '@/storage/copyStore';
import { withoutArchivedInspections } from '@shared/rules/inspections';
import { withChanges } from '@shared/rules/siteDraft';
import type { Change } from '@shared/schema/records';

import type { SyncContext } from './context';
import { downloadSite } from './download';
import { coveredBy, deliveredOf } from './settle';
import { factsOf } from './siteFacts';

function isDetail({ entity }: Change): boolean {
  return entity === 'photo' || entity === 'history';
}

/** Brings a copy up to date. Its records, its cursor and the queue's done marks share one write. */
export async function pullSite(context: SyncContext, held: CopyFacts): Promise<void> {
  const { adapters, api, storage, replica, showData } = context;
  const siteId = held.card.id;
  const delivered = deliveredOf(context, siteId);
  let changes: Change[] = [];
  let page = { cursor: held.cursor, hasMore: true, changes };
  while (page.hasMore) {
    page = await api.pull(page.cursor);
    changes = changes.concat(page.changes);
  }
  const reached = { cursor: page.cursor, syncedAt: adapters.clock.now() };

  const isCopyReadable = await storage.inTurn(async () => {
    if (changes.length + delivered.length === 0 && !replica.isLoaded(siteId)) {
      await storage.commit(storage.copies.amend({ ...held, ...reached }));
      return true;
    }
    const before = (await replica.load(siteId).catch(() => null))?.confirmed;
    if (!before) return false;
    const parentsFirst = changes.filter((c) => !isDetail(c)).concat(changes.filter(isDetail));
    const after = withoutArchivedInspections(withChanges(before, parentsFirst));
    const covered = coveredBy(context, after, delivered);
    await storage.commit(
      storage.copies.update({ ...factsOf(after, replica.user.id), ...reached }, before, after),
      storage.queue.finish(covered),
    );
    if (after !== before || covered.length > 0) replica.confirm(after);
    showData();
    return true;
  });
  // The server knew the cursor, so it has all that the damaged copy held.
  if (!isCopyReadable) await downloadSite(context, siteId);
}
