/** The compact forms in which a site is downloaded and stored. */
import type { PackedHead, PackedSite, PackedTable } from '../schema/packed';
import { packTable, unpackTable } from './columns';
import {
  fromContentTables,
  toContentTables,
  type ContentTables,
  type RowEntry,
} from './contentTables';
import { packDenseTables, unpackDenseTables } from './denseTables';
import { rowKeyOf } from './ids';
import type { SiteData } from './siteData';

/** The stored form of the contents of some rows. */
export type PackedRows = Record<keyof ContentTables, PackedTable>;

export function packRows(rows: readonly RowEntry[]): PackedRows {
  const tables = Object.entries(toContentTables(rows));
  return Object.fromEntries(tables.map(([name, table]) => [name, packTable(table)])) as PackedRows;
}

export function unpackRows(packed: PackedRows, siteId: string): RowEntry[] {
  const tables = Object.entries(packed).map(([name, table]) => [name, unpackTable(table)]);
  return fromContentTables(Object.fromEntries(tables), siteId);
}

export function packHead(data: SiteData): PackedHead {
  return {
    site: data.site,
    rows: [...data.rows.values()],
    inspections: [...data.inspections.values()],
    conflicts: [...data.conflicts.values()],
  };
}

export function unpackHead(head: PackedHead): Omit<SiteData, 'contents'> {
  return {
    site: head.site,
    rows: new Map(head.rows.map((row) => [rowKeyOf(row.id), row])),
    inspections: new Map(head.inspections.map((inspection) => [inspection.id, inspection])),
    conflicts: new Map(head.conflicts.map((conflict) => [conflict.id, conflict])),
  };
}

/** The downloaded form of a whole site. */
export function packSite(data: SiteData): PackedSite {
  return { ...packHead(data), contents: packDenseTables(toContentTables([...data.contents])) };
}

export function unpackSite(packed: PackedSite): SiteData {
  const rows = fromContentTables(unpackDenseTables(packed.contents), packed.site.id);
  return { ...unpackHead(packed), contents: new Map(rows) };
}
