/** The compact form in which a site is downloaded and stored. */
import {
  deficiencySchema,
  historyEntrySchema,
  photoSchema,
  type HistoryEntry,
  type Photo,
} from '../schema/deficiency';
import { baySchema, type Bay } from '../schema/layout';
import type { Columns, PackedHead, PackedRow, PackedSite } from '../schema/packed';
import { rowKeyOf } from './ids';
import type { Finding, RowContent, SiteData } from './siteData';

function toColumns(schema: { shape: object }, records: readonly object[]): Columns {
  const columns: Columns = {};
  if (records.length === 0) return columns;
  for (const field of Object.keys(schema.shape)) {
    if (field !== 'siteId') columns[field] = records.map((record) => Reflect.get(record, field));
  }
  return columns;
}

function fromColumns<Item>(columns: Columns, siteId: string): Item[] {
  const fields = Object.entries(columns);
  // Copies of one blank share a shape, which keeps later reads of them fast.
  const blank = { ...columns, siteId };
  return (columns.id ?? []).map((_, at) => {
    const record: Record<string, unknown> = { ...blank };
    for (const [field, cells] of fields) record[field] = cells[at];
    return record as Item;
  });
}

export function packRow(content: RowContent): PackedRow {
  const findings = [...content.findings.values()];
  const photos = findings.flatMap((finding) => finding.photos);
  const history = findings.flatMap((finding) => finding.history);
  return {
    bays: toColumns(baySchema, [...content.bays.values()]),
    locations: content.locations,
    checks: Object.fromEntries(content.checks),
    deficiencies: toColumns(deficiencySchema, findings),
    photos: toColumns(photoSchema, photos),
    history: toColumns(historyEntrySchema, history),
  };
}

type GrowingFinding = Finding & { photos: Photo[]; history: HistoryEntry[] };

export function unpackRow(packed: PackedRow, siteId: string): RowContent {
  const findings = new Map<string, GrowingFinding>();
  for (const finding of fromColumns<GrowingFinding>(packed.deficiencies, siteId)) {
    finding.photos = [];
    finding.history = [];
    findings.set(finding.id, finding);
  }
  for (const photo of fromColumns<Photo>(packed.photos, siteId)) {
    findings.get(photo.deficiencyId)?.photos.push(photo);
  }
  for (const entry of fromColumns<HistoryEntry>(packed.history, siteId)) {
    findings.get(entry.deficiencyId)?.history.push(entry);
  }
  return {
    bays: new Map(fromColumns<Bay>(packed.bays, siteId).map((bay) => [bay.index, bay])),
    locations: packed.locations,
    checks: new Map(Object.entries(packed.checks)),
    findings,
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
