/** Converts the contents of any number of rack rows to one table per kind of record, and back. */
import {
  deficiencySchema,
  historyEntrySchema,
  photoSchema,
  type Deficiency,
  type HistoryEntry,
  type Photo,
} from '../schema/deficiency';
import { baySchema, type Bay } from '../schema/layout';
import type { CheckTable, LocationTable } from '../schema/packed';
import { collapseCells, expandCells, repeatCells, type Columns, type Table } from './columns';
import { rowKeyOf } from './ids';
import { attachDetails, type Finding, type RowContent } from './siteData';

export type RowEntry = [rowKey: string, content: RowContent];

export type RecordColumns<Item> = Columns<Omit<Item, 'siteId'>>;

/** Deficiencies are in the order of their rows, and the others in the order of their deficiencies. */
export interface FindingColumns {
  deficiencies: RecordColumns<Deficiency>;
  photos: RecordColumns<Photo>;
  history: RecordColumns<HistoryEntry>;
}

/** Each table lists children in the order of their parents, and each parent has their count. */
export type ContentTables = {
  /** Each slot is given as its distance from the one before. The other arrays are collapsed. */
  rows: Columns<
    LocationTable & { rowKey: string; bayCount: number; checkCount: number; findingCount: number }
  >;
  bays: RecordColumns<Bay>;
  /** A record per row and inspection, with collapsed arrays of `bayCount` cells. */
  checks: Columns<CheckTable & { inspectionId: string; bayCount: number }>;
  deficiencies: RecordColumns<Deficiency & { photoCount: number; historyCount: number }>;
  photos: Omit<RecordColumns<Photo>, 'deficiencyId'>;
  history: Omit<RecordColumns<HistoryEntry>, 'deficiencyId'>;
};

function toColumns<Item>(schema: { shape: object }, records: readonly Item[]): RecordColumns<Item> {
  const table: Table = {};
  for (const field of Object.keys(schema.shape)) {
    if (field !== 'siteId') table[field] = records.map((record) => record[field as keyof Item]);
  }
  return table as RecordColumns<Item>;
}

function toFindingColumns(rows: readonly RowEntry[]): FindingColumns {
  const findings: Finding[] = [];
  const photos: Photo[] = [];
  const history: HistoryEntry[] = [];
  for (const [, content] of rows) {
    content.findings.forEach((finding) => {
      findings.push(finding);
      photos.push(...finding.photos);
      history.push(...finding.history);
    });
  }
  return {
    deficiencies: toColumns<Deficiency>(deficiencySchema, findings),
    photos: toColumns(photoSchema, photos),
    history: toColumns(historyEntrySchema, history),
  };
}

/** `foreignKeys` holds each child's parent key. Throws rather than give a child to another parent. */
function countChildren(parentKeys: string[], foreignKeys: string[]): number[] {
  let end = 0;
  const counts = parentKeys.map((parentKey) => {
    const start = end;
    while (foreignKeys[end] === parentKey) end += 1;
    return end - start;
  });
  if (end < foreignKeys.length) {
    throw new Error(`Foreign key ${foreignKeys[end]} is out of order or not in parentKeys`);
  }
  return counts;
}

/** `findingColumns` replaces the findings of `rows`, for a caller that has them as columns. */
export function toContentTables(
  rows: readonly RowEntry[],
  findingColumns: FindingColumns = toFindingColumns(rows),
): ContentTables {
  const rowKeys = rows.map(([rowKey]) => rowKey);
  const contents = rows.map(([, content]) => content);
  const locations = contents.map((content) => content.locations);
  const bays = contents.flatMap((content) => [...content.bays.values()]);
  const checks = contents.flatMap((content) => [...content.checks]);
  const { deficiencies } = findingColumns;
  const { deficiencyId: photoParentIds, ...photos } = findingColumns.photos;
  const { deficiencyId: historyParentIds, ...history } = findingColumns.history;
  return {
    rows: {
      rowKey: rowKeys,
      bayCount: contents.map((content) => content.bays.size),
      checkCount: contents.map((content) => content.checks.size),
      findingCount: countChildren(rowKeys, deficiencies.bayId.map(rowKeyOf)),
      slots: locations.map(({ slots }) => toDistances(slots)),
      ratings: locations.map(({ ratings }) => collapseCells(ratings)),
      loads: locations.map(({ loads }) => collapseCells(loads)),
      versions: locations.map(({ versions }) => collapseCells(versions)),
    },
    bays: toColumns(baySchema, bays),
    checks: {
      inspectionId: checks.map(([inspectionId]) => inspectionId),
      bayCount: checks.map(([, { ranks }]) => ranks.length),
      ranks: checks.map(([, { ranks }]) => collapseCells(ranks)),
      versions: checks.map(([, { versions }]) => collapseCells(versions)),
    },
    deficiencies: {
      ...deficiencies,
      photoCount: countChildren(deficiencies.id, photoParentIds),
      historyCount: countChildren(deficiencies.id, historyParentIds),
    },
    photos,
    history,
  };
}

function toDistances(slots: number[]): number[] {
  return slots.map((slot, index) => (index === 0 ? slot : slot - slots[index - 1]!));
}

function fromDistances(distances: number[]): number[] {
  const slots = distances.slice();
  for (let index = 1; index < slots.length; index += 1) slots[index]! += slots[index - 1]!;
  return slots;
}

/** Findings and photos, which are far more numerous, are built faster as object literals. */
function readRecords<Item>(table: Table & { id: string[] }, siteId: string): Item[] {
  // Copies of one template share a shape, which keeps later reads of them fast.
  const template: Record<string, unknown> = { siteId, ...table };
  const records = table.id.map(() => ({ ...template }));
  for (const [field, cells] of Object.entries(table)) {
    for (let index = 0; index < cells.length; index += 1) records[index]![field] = cells[index];
  }
  return records as Item[];
}

function readPhotos({ photos: table, deficiencies }: ContentTables, siteId: string): Photo[] {
  const deficiencyIds = repeatCells(deficiencies.id, deficiencies.photoCount);
  return table.id.map((id, index) => ({
    id,
    siteId,
    version: table.version[index]!,
    updatedAt: table.updatedAt[index]!,
    deficiencyId: deficiencyIds[index]!,
    kind: table.kind[index]!,
    width: table.width[index]!,
    height: table.height[index]!,
    takenAt: table.takenAt[index]!,
    remoteKey: table.remoteKey[index] ?? null,
    createdBy: table.createdBy[index]!,
    deleted: table.deleted[index]!,
  }));
}

function readHistory({ history, deficiencies }: ContentTables, siteId: string): HistoryEntry[] {
  const deficiencyId = repeatCells(deficiencies.id, deficiencies.historyCount);
  return readRecords({ ...history, deficiencyId }, siteId);
}

/** Returns a function that takes the next `count` of `items`. */
function createReader<Item>(items: Item[]): (count: number) => readonly Item[] {
  const empty: readonly Item[] = [];
  let end = 0;
  return (count) => {
    end += count;
    return count === 0 ? empty : items.slice(end - count, end);
  };
}

function readFindings(tables: ContentTables, siteId: string): Finding[] {
  const table = tables.deficiencies;
  const takePhotos = createReader(readPhotos(tables, siteId));
  const takeHistory = createReader(readHistory(tables, siteId));
  return table.id.map((id, index) => {
    // In the field order of `copyDeficiency`, so that all findings share a shape.
    const deficiency: Deficiency = {
      id,
      siteId,
      version: table.version[index]!,
      updatedAt: table.updatedAt[index]!,
      bayId: table.bayId[index]!,
      locationId: table.locationId[index] ?? null,
      componentType: table.componentType[index]!,
      componentPosition: table.componentPosition[index]!,
      priority: table.priority[index]!,
      description: table.description[index]!,
      recommendedAction: table.recommendedAction[index]!,
      inspectionId: table.inspectionId[index] ?? null,
      status: table.status[index]!,
      dismissReason: table.dismissReason[index] ?? null,
      needsReview: table.needsReview[index]!,
      prioritySince: table.prioritySince[index]!,
      createdBy: table.createdBy[index]!,
      createdByName: table.createdByName[index]!,
      createdAt: table.createdAt[index]!,
    };
    const photos = takePhotos(table.photoCount[index]!);
    return attachDetails(deficiency, photos, takeHistory(table.historyCount[index]!));
  });
}

function readChecks({ checks }: ContentTables): [inspectionId: string, CheckTable][] {
  return checks.inspectionId.map((inspectionId, index) => {
    const bayCount = checks.bayCount[index]!;
    const ranks = expandCells(checks.ranks[index]!, bayCount);
    return [inspectionId, { ranks, versions: expandCells(checks.versions[index]!, bayCount) }];
  });
}

function readLocations({ rows }: ContentTables, rowIndex: number): LocationTable {
  const slots = fromDistances(rows.slots[rowIndex]!);
  return {
    slots,
    ratings: expandCells(rows.ratings[rowIndex]!, slots.length),
    loads: expandCells(rows.loads[rowIndex]!, slots.length),
    versions: expandCells(rows.versions[rowIndex]!, slots.length),
  };
}

export function fromContentTables(tables: ContentTables, siteId: string): RowEntry[] {
  const { rows } = tables;
  const takeBays = createReader(readRecords<Bay>(tables.bays, siteId));
  const takeChecks = createReader(readChecks(tables));
  const takeFindings = createReader(readFindings(tables, siteId));
  return rows.rowKey.map((rowKey, index) => {
    const bays = new Map(takeBays(rows.bayCount[index]!).map((bay) => [bay.index, bay]));
    const checks = new Map(takeChecks(rows.checkCount[index]!));
    const findings = new Map<string, Finding>();
    for (const finding of takeFindings(rows.findingCount[index]!)) {
      findings.set(finding.id, finding);
    }
    return [rowKey, { bays, locations: readLocations(tables, index), checks, findings }];
  });
}
