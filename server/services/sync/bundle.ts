import { toContentTables, type RowEntry } from '@shared/rules/contentTables';
import { packDenseTables } from '@shared/rules/denseTables';
import { rowKeyOf } from '@shared/rules/ids';
import { archivedInspections } from '@shared/rules/inspections';
import { absentSite, contentOf } from '@shared/rules/siteData';
import { withChanges } from '@shared/rules/siteDraft';
import type { Bay } from '@shared/schema/layout';
import type { PackedHead } from '@shared/schema/packed';
import type { Bundle } from '@shared/schema/sync';

import { readCheckTables, readLocationTables } from '../../db/compactTables';
import type { Database, Queries } from '../../db/connection';
import { readDeficiencyColumns, readDetailColumns } from '../../db/findingColumns';
import { asChanges, readAllOfSite } from '../../db/records';
import { inSnapshot, type Beside } from '../../db/snapshot';
import { findSiteHead } from '../sites';
import { formatCursor } from './cursor';

/** With everyone's conflicts. The site must exist. */
export function readBundle(db: Database, siteId: string): Promise<Bundle> {
  return inSnapshot(db, (snapshot, beside) => packSnapshot(snapshot, beside, siteId));
}

async function packSnapshot(db: Queries, beside: Beside, siteId: string): Promise<Bundle> {
  const headAndChecks = readHeadAndChecks(db, siteId);
  const [deficiencies, details, locationTables, { cursor, head, bays, checkTables }] =
    await Promise.all([
      beside((other) => readDeficiencyColumns(other, siteId)),
      beside((other) => readDetailColumns(other, siteId)),
      beside((other) => readLocationTables(other, siteId)),
      headAndChecks,
      // If another read fails first, `db` must not return to the pool while it is in use.
    ]).finally(() => headAndChecks);
  const contents = new Map(withChanges(absentSite(siteId), asChanges({ bay: bays })).contents);
  for (const { idInRow, table } of locationTables) {
    contents.set(rowKeyOf(idInRow), { ...contentOf({ contents }, idInRow), locations: table });
  }
  for (const { idInRow, inspectionId, table } of checkTables) {
    const content = contentOf({ contents }, idInRow);
    const checks = new Map(content.checks).set(inspectionId, table);
    contents.set(rowKeyOf(idInRow), { ...content, checks });
  }
  const rowKeys = [...new Set([...contents.keys(), ...deficiencies.bayId.map(rowKeyOf)])].sort();
  const rows = rowKeys.map((rowKey): RowEntry => [rowKey, contentOf({ contents }, rowKey)]);
  const tables = toContentTables(rows, { deficiencies, ...details });
  return { cursor, ...head, contents: packDenseTables(tables) };
}

interface HeadAndChecks {
  cursor: string;
  head: PackedHead;
  bays: Bay[];
  checkTables: Awaited<ReturnType<typeof readCheckTables>>;
}

async function readHeadAndChecks(db: Queries, siteId: string): Promise<HeadAndChecks> {
  const latest = await findSiteHead(db, siteId);
  const head = await readHead(db, siteId);
  const inspectionIds = head.inspections.map(({ id }) => id);
  return {
    cursor: formatCursor(latest!),
    head,
    bays: await readAllOfSite(db, 'bay', siteId),
    checkTables: await readCheckTables(db, inspectionIds),
  };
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
