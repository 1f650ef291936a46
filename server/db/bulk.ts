/** SQL for thousands of rows. Each list travels as one parameter, not as a parameter per cell. */
import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

export function uuids(ids: Iterable<string>): SQL {
  return sql`${sql.param([...ids])}::uuid[]`;
}

/**
 * Undefined for no values, so that `or` and `readRecords` leave it out. The subquery hides the
 * list from the planner, which would estimate each value and then scan the whole table.
 */
export function isAnyOf(column: PgColumn, values: Iterable<string>): SQL | undefined {
  const list = [...values];
  if (list.length === 0) return undefined;
  const listType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${sql.param(list)}::${listType})::${listType})`;
}

export function insertRows(
  table: PgTable,
  columns: Record<string, PgColumn>,
  rows: readonly object[],
): SQL {
  const names = Object.keys(columns).map(columnName);
  const types = Object.entries(columns).map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return sql`
    insert into ${table} (${sql.raw(names.join())})
    select * from json_to_recordset(${JSON.stringify(rows)}) as given(${sql.raw(types.join())})`;
}

/** Follows `insertRows`, for rows that exist already. */
export function replacingBy(key: readonly string[], fields: readonly string[]): SQL {
  const updates = fields.map(columnName).map((name) => `${name} = excluded.${name}`);
  return sql.raw(`on conflict (${key.map(columnName).join()}) do update set ${updates.join()}`);
}

/** Several writes in one round trip. Foreign keys are checked once all of them are done. */
export function asOneStatement(writes: readonly SQL[]): SQL {
  const steps = writes.map((write, at) => sql`${sql.identifier(`step${at}`)} as (${write})`);
  return sql`with ${sql.join(steps, sql`, `)} select`;
}

function columnName(field: string): string {
  return `"${toSnakeCase(field)}"`;
}
