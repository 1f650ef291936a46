import pLimit from 'p-limit';

import { isPartyTo } from '@shared/rules/conflicts';
import { rowKeyOf } from '@shared/rules/ids';
import { archivedInspections } from '@shared/rules/inspections';
import { packSite, unpackHead } from '@shared/rules/packing';
import type { Actor } from '@shared/rules/permissions';
import { absentSite, contentOf, type RowContent } from '@shared/rules/siteData';
import { SiteDraft } from '@shared/rules/siteDraft';
import type { PackedHead } from '@shared/schema/packed';
import type { Bundle } from '@shared/schema/sync';

import { readCheckTables, readLocationTables } from '../../db/compactTables';
import { inTransaction, type Database, type Queries } from '../../db/connection';
import { readAllOfSite } from '../../db/records';
import { ApiError } from '../../lib/errors';
import { findSiteHead, requireReadable } from '../sites';
import { formatCursor } from './cursor';
import { ONE_SNAPSHOT } from './pull';

// A shift that downloads all at once must leave memory and connections for those who sync.
const inTurn = pLimit(2);

export function readBundle(db: Database, actor: Actor, siteId: string): Promise<Bundle> {
  return inTurn(() =>
    inTransaction(db, (snapshot) => packSnapshot(snapshot, actor, siteId), ONE_SNAPSHOT),
  );
}

async function packSnapshot(db: Queries, actor: Actor, siteId: string): Promise<Bundle> {
  const latest = await findSiteHead(db, siteId);
  if (!latest) throw new ApiError('not_found', 'There is no such site');
  requireReadable(actor, latest);

  const head = await readHead(db, actor, siteId);
  const contents = await readBaysAndFindings(db, siteId);
  for (const { idInRow, table } of await readLocationTables(db, siteId)) {
    contents.set(rowKeyOf(idInRow), { ...contentOf({ contents }, idInRow), locations: table });
  }
  const inspectionIds = head.inspections.map(({ id }) => id);
  for (const { idInRow, inspectionId, table } of await readCheckTables(db, inspectionIds)) {
    const content = contentOf({ contents }, idInRow);
    const checks = new Map(content.checks).set(inspectionId, table);
    contents.set(rowKeyOf(idInRow), { ...content, checks });
  }
  return { cursor: formatCursor(latest), ...packSite({ ...unpackHead(head), contents }) };
}

async function readHead(db: Queries, actor: Actor, siteId: string): Promise<PackedHead> {
  const [site] = await readAllOfSite(db, 'site', siteId);
  const inspections = await readAllOfSite(db, 'inspection', siteId);
  const archived = new Set(archivedInspections(inspections));
  const conflicts = await readAllOfSite(db, 'conflict', siteId);
  return {
    site: site!,
    rows: await readAllOfSite(db, 'rackRow', siteId),
    inspections: inspections.filter((inspection) => !archived.has(inspection)),
    conflicts: conflicts.filter((conflict) => isPartyTo(conflict, actor.id)),
  };
}

/** Each row gets a draft of its own, since a draft looks for a finding in all of its rows. */
async function readBaysAndFindings(db: Queries, siteId: string): Promise<Map<string, RowContent>> {
  const byRow = new Map<string, SiteDraft>();
  const byDeficiency = new Map<string, SiteDraft>();
  function draftOf(bayId: string): SiteDraft {
    const key = rowKeyOf(bayId);
    if (!byRow.has(key)) byRow.set(key, new SiteDraft(absentSite(siteId)));
    return byRow.get(key)!;
  }

  for (const record of await readAllOfSite(db, 'bay', siteId)) {
    draftOf(record.id).put({ entity: 'bay', record });
  }
  for (const record of await readAllOfSite(db, 'deficiency', siteId)) {
    const draft = draftOf(record.bayId);
    draft.put({ entity: 'deficiency', record });
    byDeficiency.set(record.id, draft);
  }
  for (const record of await readAllOfSite(db, 'photo', siteId)) {
    byDeficiency.get(record.deficiencyId)!.put({ entity: 'photo', record });
  }
  for (const record of await readAllOfSite(db, 'history', siteId)) {
    byDeficiency.get(record.deficiencyId)!.put({ entity: 'history', record });
  }
  return new Map([...byRow.values()].flatMap(({ data }) => [...data.contents]));
}
