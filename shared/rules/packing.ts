/** The compact form in which a site is downloaded and stored. */
import {
  deficiencySchema,
  historyEntrySchema,
  photoSchema,
  type HistoryEntry,
  type Photo,
} from '../schema/deficiency';
import { baySchema, type Bay } from '../schema/layout';
import type { CheckTable, PackedHead, PackedRow, PackedSite, PackedTable } from '../schema/packed';
import { packTable, unpackTable, type Table } from './columns';
import { rowKeyOf } from './ids';
import type { Finding, RowContent, SiteData } from './siteData';

function tableOf(schema: { shape: object }, records: readonly object[]): Table {
  const table: Table = {};
  if (records.length === 0) return table;
  for (const field of Object.keys(schema.shape)) {
    if (field !== 'siteId') table[field] = records.map((record) => Reflect.get(record, field));
  }
  return table;
}

function unpackRecords<Item>(packed: PackedTable, common: Partial<Item>): Item[] {
  const table = unpackTable(packed);
  // Copies of one blank share a shape, which keeps later reads of them fast.
  const blank = Object.assign({ ...packed.columns }, common);
  const records: Record<string, unknown>[] = [];
  while (records.length < packed.count) records.push({ ...blank });
  for (const field of Object.keys(table)) {
    const cells = table[field]!;
    for (let at = 0; at < cells.length; at += 1) records[at]![field] = cells[at];
  }
  return records as Item[];
}

export function packRow({ bays, locations, checks, findings: byId }: RowContent): PackedRow {
  const findings = [...byId.values()];
  const packDetails = (schema: { shape: object }, kind: 'photos' | 'history'): PackedTable => {
    const table = tableOf(
      schema,
      findings.flatMap((finding): readonly object[] => finding[kind]),
    );
    table.deficiencyId = findings.flatMap((finding, at) => finding[kind].map(() => at));
    return packTable(table);
  };
  const distances = locations.slots.map((slot, at, slots) => slot - (slots[at - 1] ?? 0));
  return {
    bays: packTable(tableOf(baySchema, [...bays.values()])),
    locations: packTable({ ...locations, slots: distances }),
    checks: Object.fromEntries([...checks].map(([id, table]) => [id, packTable(table)])),
    deficiencies: packTable(tableOf(deficiencySchema, findings)),
    photos: packDetails(photoSchema, 'photos'),
    history: packDetails(historyEntrySchema, 'history'),
  };
}

type GrowingFinding = Finding & { photos: Photo[]; history: HistoryEntry[] };

function unpackFindings(packed: PackedRow, siteId: string): RowContent['findings'] {
  const findings = unpackRecords<GrowingFinding>(packed.deficiencies, {
    siteId,
    photos: [],
    history: [],
  });
  const byId = new Map<string, Finding>();
  for (const finding of findings) {
    finding.photos = [];
    finding.history = [];
    byId.set(finding.id, finding);
  }
  function link(detail: Photo | HistoryEntry): GrowingFinding {
    const finding = findings[Number(detail.deficiencyId)]!;
    detail.deficiencyId = finding.id;
    return finding;
  }
  for (const photo of unpackRecords<Photo>(packed.photos, { siteId }))
    link(photo).photos.push(photo);
  for (const entry of unpackRecords<HistoryEntry>(packed.history, { siteId })) {
    link(entry).history.push(entry);
  }
  return byId;
}

export function unpackRow(packed: PackedRow, siteId: string): RowContent {
  const locations = unpackTable<RowContent['locations']>(packed.locations);
  let slot = 0;
  locations.slots = locations.slots.map((distance) => (slot += distance));
  const checks = Object.entries(packed.checks);
  return {
    bays: new Map(unpackRecords<Bay>(packed.bays, { siteId }).map((bay) => [bay.index, bay])),
    locations,
    checks: new Map(checks.map(([id, table]) => [id, unpackTable<CheckTable>(table)])),
    findings: unpackFindings(packed, siteId),
  };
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

export function packSite(data: SiteData): PackedSite {
  const contents = [...data.contents].map(([key, content]) => [key, packRow(content)] as const);
  return { ...packHead(data), contents: Object.fromEntries(contents) };
}

export function unpackSite(packed: PackedSite): SiteData {
  const contents = Object.entries(packed.contents).map(
    ([key, row]) => [key, unpackRow(row, packed.site.id)] as const,
  );
  return { ...unpackHead(packed), contents: new Map(contents) };
}
