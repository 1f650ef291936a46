import { and, eq, not } from 'drizzle-orm';

import { isPartyTo } from '@shared/rules/conflicts';
import { archivedInspections } from '@shared/rules/inspections';
import { packSite } from '@shared/rules/packing';
import type { Actor } from '@shared/rules/permissions';
import { absentSite } from '@shared/rules/siteData';
import { withChanges } from '@shared/rules/siteDraft';
import type { Bundle } from '@shared/schema/sync';

import { isAnyOf } from '../../db/bulk';
import { inTransaction, type Database } from '../../db/connection';
import { asChanges, ENTITIES, readRecords, siteColumn, TABLES } from '../../db/records';
import { ApiError } from '../../lib/errors';
import { findSiteHead, requireReadable } from '../sites';
import { formatCursor } from './cursor';
import { ONE_SNAPSHOT } from './pull';

export function readBundle(db: Database, actor: Actor, siteId: string): Promise<Bundle> {
  return inTransaction(
    db,
    async (snapshot) => {
      const head = await findSiteHead(snapshot, siteId);
      if (!head) throw new ApiError('not_found', 'There is no such site');
      requireReadable(actor, head);
      const records = await readRecords(snapshot, {
        ...Object.fromEntries(ENTITIES.map((entity) => [entity, eq(siteColumn(entity), siteId)])),
        photo: and(eq(TABLES.photo.siteId, siteId), not(TABLES.photo.deleted)),
        bayCheck: undefined,
      });
      const archived = new Set(archivedInspections(records.inspection));
      const inspection = records.inspection.filter((one) => !archived.has(one));
      const { bayCheck } = await readRecords(snapshot, {
        bayCheck: isAnyOf(
          TABLES.bayCheck.inspectionId,
          inspection.map(({ id }) => id),
        ),
      });
      const conflict = records.conflict.filter((one) => isPartyTo(one, actor.id));
      const changes = asChanges({ ...records, inspection, bayCheck, conflict });
      return { cursor: formatCursor(head), ...packSite(withChanges(absentSite(siteId), changes)) };
    },
    ONE_SNAPSHOT,
  );
}
