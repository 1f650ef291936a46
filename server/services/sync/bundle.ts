import { rowKeyOf } from '@shared/rules/ids';
import { archivedInspections } from '@shared/rules/inspections';
import { packSite, unpackHead } from '@shared/rules/packing';
import { absentSite, contentOf, type RowContent } from '@shared/rules/siteData';
import { SiteDraft } from '@shared/rules/siteDraft';
import type { PackedHead } from '@shared/schema/packed';
import type { Bundle } from '@shared/schema/sync';

import { readCheckTables, readLocationTables } from '../../db/compactTables';
import { inTransaction, type Database, type Queries } from '../../db/connection';
import { readAllOfSite } from '../../db/records';
import { findSiteHead } from '../sites';
import { formatCursor } from './cursor';

const ONE_SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

/** With everyone's conflicts. The site must exist. */
export function readBundle(db: Database, siteId: string): Promise<Bundle> {
  return inTransaction(db, (snapshot) => packSnapshot(snapshot, siteId), ONE_SNAPSHOT);
}

async function packSnapshot(db: Queries, siteId: string): Promise<Bundle> {
  const latest = await findSiteHead(db, siteId);
  const head = await readHead(db, siteId);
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
  return { cursor: formatCursor(latest!), ...packSite({ ...unpackHead(head), contents }) };
}

async function readHead(db: Queries, siteId: string): Promise<PackedHead> {
  const [site] = await readAllOfSite(db, 'site', siteId);
  const inspections = await readAllOfSite(db, 'inspection', siteId);
  const archived = new Set(archivedInspections(inspections));
  return {
    site: site!,
    rows: await readAllOfSite(db, 'rackRow', siteId),
    inspections: inspections.filter((inspection) => !archived.has(inspection)),
    conflicts: await readAllOfSite(db, 'conflict', siteId),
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
