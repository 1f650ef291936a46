import { rowKeyOf } from '@shared/rules/ids';
import { archivedInspections } from '@shared/rules/inspections';
import { packSite, unpackHead } from '@shared/rules/packing';
import { absentSite, contentOf, type RowContent } from '@shared/rules/siteData';
import { SiteDraft } from '@shared/rules/siteDraft';
import type { PackedHead } from '@shared/schema/packed';
import type { Change } from '@shared/schema/records';
import type { Bundle } from '@shared/schema/sync';

import { readCheckTables, readLocationTables } from '../../db/compactTables';
import type { Database, Queries } from '../../db/connection';
import { readAllOfSite } from '../../db/records';
import { inSnapshot, type Beside } from '../../db/snapshot';
import { findSiteHead } from '../sites';
import { formatCursor } from './cursor';

/** With everyone's conflicts. The site must exist. */
export function readBundle(db: Database, siteId: string): Promise<Bundle> {
  return inSnapshot(db, (snapshot, beside) => packSnapshot(snapshot, beside, siteId));
}

async function packSnapshot(db: Queries, beside: Beside, siteId: string): Promise<Bundle> {
  const latest = await findSiteHead(db, siteId);
  const head = await readHead(db, siteId);
  const inspectionIds = head.inspections.map(({ id }) => id);
  const [contents, locationTables, checkTables] = await Promise.all([
    beside((other) => readBaysAndFindings(other, siteId)),
    beside((other) => readLocationTables(other, siteId)),
    beside((other) => readCheckTables(other, inspectionIds)),
  ]);
  for (const { idInRow, table } of locationTables) {
    contents.set(rowKeyOf(idInRow), { ...contentOf({ contents }, idInRow), locations: table });
  }
  for (const { idInRow, inspectionId, table } of checkTables) {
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

async function readBaysAndFindings(db: Queries, siteId: string): Promise<Map<string, RowContent>> {
  const draft = new SiteDraft(absentSite(siteId));
  for (const entity of ['bay', 'deficiency', 'photo', 'history'] as const) {
    for (const record of await readAllOfSite(db, entity, siteId)) {
      draft.put({ entity, record } as Change);
    }
  }
  return new Map(draft.data.contents);
}
