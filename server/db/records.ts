/** Moves the records that travel by sync between their wire form and their tables. */
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { FieldStamps } from '@shared/rules/apply/stamps';
import type { RecordColumns } from '@shared/rules/contentTables';
import { changeSchema, type Change, type Entity, type RecordOf } from '@shared/schema/records';

import { insertRows, replacingBy } from './bulk';
import type { Queries } from './connection';
import { deficiencies, historyEntries, photos } from './schema/deficiencies';
import { bayChecks, inspections } from './schema/inspections';
import { bays, palletLocations, rackRows, sites } from './schema/layout';
import { conflicts } from './schema/sync';

export const TABLES = {
  site: sites,
  rackRow: rackRows,
  bay: bays,
  palletLocation: palletLocations,
  inspection: inspections,
  bayCheck: bayChecks,
  deficiency: deficiencies,
  photo: photos,
  history: historyEntries,
  conflict: conflicts,
} satisfies Record<Entity, unknown>;

/** Parents first. */
export const ENTITIES = Object.keys(TABLES) as Entity[];

/** What the server keeps beside a record, where its table has the column. */
export interface Bookkeeping {
  changeNumber: number;
  stamps?: FieldStamps | null;
  rowKey?: string;
}

export type Records<Extra = unknown> = { [E in Entity]: (RecordOf<E> & Extra)[] };

/** For each entity to read, what follows `where`. */
export type Selection = Partial<Record<Entity, SQL>>;

const FIELDS = Object.fromEntries(
  changeSchema.options.map(({ shape }) => [shape.entity.value, Object.keys(shape.record.shape)]),
) as Record<Entity, string[]>;

export function siteColumn(entity: Entity): PgColumn {
  return entity === 'site' ? sites.id : TABLES[entity].siteId;
}

function columnsOf(entity: Entity, extras: readonly (keyof Bookkeeping)[]): [string, PgColumn][] {
  const wanted = [...FIELDS[entity], ...extras];
  const columns = Object.entries(getTableColumns(TABLES[entity]));
  return columns.filter(([field]) => wanted.includes(field));
}

function wireField([field, column]: [string, PgColumn]): string {
  const name = `"${toSnakeCase(field)}"`;
  return column.getSQLType().startsWith('timestamp')
    ? `to_char(${name} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`
    : `${name} as "${field}"`;
}

const selectListCache = new Map<string, SQL>();

function getSelectList(entity: Entity, extras: (keyof Bookkeeping)[]): SQL {
  const cacheKey = [entity, ...extras].join();
  let selectList = selectListCache.get(cacheKey);
  if (!selectList) {
    const fields = columnsOf(entity, extras).map(wireField);
    if (entity === 'site') fields.push('id as "siteId"');
    selectList = sql.raw(fields.join());
    selectListCache.set(cacheKey, selectList);
  }
  return selectList;
}

function selectRecords(entity: Entity, where: SQL, extras: (keyof Bookkeeping)[] = []): SQL {
  return sql`select ${getSelectList(entity, extras)} from ${TABLES[entity]} where ${where}`;
}

/** A subquery that returns the matching records as comma-separated `Change` JSON, or null. */
export function selectChangesJson(entity: Entity, where: SQL): SQL {
  const prefix = `{"entity":"${entity}","record":`;
  return sql`(
    select string_agg(${prefix}::text || to_json(found) || '}', ',')
    from (${selectRecords(entity, where)}) found)`;
}

/** Plain rows are parsed while the database is still sending, which pays for long lists. */
export async function readAllOfSite<E extends Entity>(
  db: Queries,
  entity: E,
  siteId: string,
): Promise<RecordOf<E>[]> {
  const { rows } = await db.execute(selectRecords(entity, eq(siteColumn(entity), siteId)));
  return rows as RecordOf<E>[];
}

/** Reads the records as one array per field. */
export async function readColumns<E extends Entity>(
  db: Queries,
  entity: E,
  where: SQL,
  orderBy: SQL,
): Promise<RecordColumns<RecordOf<E>>> {
  const columns = columnsOf(entity, []).filter(([field]) => field !== 'siteId');
  const arrays = columns.map(([field]) => `coalesce(json_agg("${field}"), '[]') as "${field}"`);
  const fields = sql.raw(columns.map(wireField).join());
  const { rows } = await db.execute(sql`
    select ${sql.raw(arrays.join())}
    from (select ${fields} from ${TABLES[entity]} where ${where} order by ${orderBy}) sorted`);
  return rows[0] as RecordColumns<RecordOf<E>>;
}

/** Select-list items that together give `Records`: a JSON array for each selected entity. */
export function recordLists(selection: Selection, extras: (keyof Bookkeeping)[] = []): SQL {
  const lists = ENTITIES.flatMap((entity) => {
    const where = selection[entity];
    if (!where) return [];
    const found = selectRecords(entity, where, extras);
    return sql`(select coalesce(json_agg(found), '[]') from (${found}) found) as ${sql.identifier(entity)}`;
  });
  return sql.join(lists, sql`, `);
}

/** Reads from any number of tables in one round trip. */
export async function readRecords<Extra extends keyof Bookkeeping = never>(
  db: Queries,
  selection: Selection,
  ...extras: Extra[]
): Promise<Partial<Records<Pick<Bookkeeping, Extra>>>> {
  if (!Object.values(selection).some(Boolean)) return {};
  const { rows } = await db.execute(sql`select ${recordLists(selection, extras)}`);
  return rows[0]!;
}

/** Parents first. */
export function asChanges<Extra>(records: Partial<Records<Extra>>): (Change & { record: Extra })[] {
  return ENTITIES.flatMap((entity) =>
    (records[entity] ?? []).map((record) => ({ entity, record }) as Change & { record: Extra }),
  );
}

export type StoredRecord = Change['record'] & Bookkeeping;

const BOOKKEEPING = ['changeNumber', 'stamps', 'rowKey'] as const;

/** Fails with a unique violation if someone else has created one of them meanwhile. */
export function insertRecords(entity: Entity, records: readonly StoredRecord[]): SQL {
  return insertRows(TABLES[entity], Object.fromEntries(columnsOf(entity, BOOKKEEPING)), records);
}

export function replaceRecords(entity: Entity, records: readonly StoredRecord[]): SQL {
  const key = entity === 'bayCheck' ? ['inspectionId', 'bayId'] : ['id'];
  const fields = columnsOf(entity, BOOKKEEPING).map(([field]) => field);
  const changing = fields.filter((field) => field !== 'id' && field !== 'siteId');
  return sql`${insertRecords(entity, records)} ${replacingBy(key, changing)}`;
}
