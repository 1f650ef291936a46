/**
 * The encoding of a download, in which ids and times take the fewest bytes once gzipped. A device
 * stores them as plain strings instead, so that opening a site need not decode them.
 */
import type { DenseTable, PackedSite } from '../schema/packed';
import { packTable, repeatCells, unpackTable, type Table } from './columns';
import type { ContentTables } from './contentTables';
import { ROW_KEY_LENGTH } from './ids';

const UUID_DIGIT_COUNT = 32;

/** Given in milliseconds after the finding's `createdAt`, which is in milliseconds since the epoch. */
const RELATIVE_TIME_FIELDS = ['updatedAt', 'prioritySince', 'takenAt'];

function formatTime(ms: number): string {
  return new Date(ms).toISOString();
}

function splitIds(digits: string): string[] {
  const ids: string[] = [];
  for (let start = 0; start < digits.length; start += UUID_DIGIT_COUNT) {
    const groups = [
      digits.slice(start, start + 8),
      digits.slice(start + 8, start + 12),
      digits.slice(start + 12, start + 16),
      digits.slice(start + 16, start + 20),
      digits.slice(start + 20, start + UUID_DIGIT_COUNT),
    ];
    ids.push(groups.join('-'));
  }
  return ids;
}

function packDenseTable(table: Table & { id: string[] }, baseTimes: string[]): DenseTable {
  const { id, ...columns }: Table = table;
  for (const field of RELATIVE_TIME_FIELDS.filter((name) => name in table)) {
    columns[field] = (table[field] as string[]).map((time, index) => {
      const baseTime = baseTimes[index]!;
      return time === baseTime ? 0 : Date.parse(time) - Date.parse(baseTime);
    });
  }
  return { ...packTable(columns), ids: table.id.join('').replaceAll('-', '') };
}

function unpackDenseTable<Unpacked extends Table>(
  dense: DenseTable,
  baseTimes: string[],
): Unpacked {
  const table: Table = { ...unpackTable(dense), id: splitIds(dense.ids) };
  for (const field of RELATIVE_TIME_FIELDS.filter((name) => name in table)) {
    table[field] = (table[field] as number[]).map((offsetMs, index) => {
      const baseTime = baseTimes[index]!;
      return offsetMs === 0 ? baseTime : formatTime(Date.parse(baseTime) + offsetMs);
    });
  }
  return table as Unpacked;
}

export function packDenseTables(tables: ContentTables): PackedSite['contents'] {
  const { bayId, locationId, createdAt, photoCount, historyCount } = tables.deficiencies;
  const deficiencies = {
    ...tables.deficiencies,
    bayId: bayId.map((id) => id.slice(ROW_KEY_LENGTH)),
    locationId: locationId.map((id) => id && id.slice(ROW_KEY_LENGTH)),
    createdAt: createdAt.map(Date.parse),
  };
  return {
    rows: packTable(tables.rows),
    bays: packTable(tables.bays),
    checks: packTable(tables.checks),
    deficiencies: packDenseTable(deficiencies, createdAt),
    photos: packDenseTable(tables.photos, repeatCells(createdAt, photoCount)),
    history: packDenseTable(tables.history, repeatCells(createdAt, historyCount)),
  };
}

export function unpackDenseTables(packed: PackedSite['contents']): ContentTables {
  const { createdAt: createdAtMs } = unpackTable<{ createdAt: number[] }>(packed.deficiencies);
  const createdAt = createdAtMs.map(formatTime);
  const deficiencies: ContentTables['deficiencies'] = unpackDenseTable(
    packed.deficiencies,
    createdAt,
  );
  const rows: ContentTables['rows'] = unpackTable(packed.rows);
  const rowKeys = repeatCells(rows.rowKey, rows.findingCount);
  return {
    rows,
    bays: unpackTable(packed.bays),
    checks: unpackTable(packed.checks),
    deficiencies: {
      ...deficiencies,
      bayId: deficiencies.bayId.map((suffix, index) => rowKeys[index] + suffix),
      locationId: deficiencies.locationId.map((suffix, index) => suffix && rowKeys[index] + suffix),
      createdAt,
    },
    photos: unpackDenseTable(packed.photos, repeatCells(createdAt, deficiencies.photoCount)),
    history: unpackDenseTable(packed.history, repeatCells(createdAt, deficiencies.historyCount)),
  };
}
