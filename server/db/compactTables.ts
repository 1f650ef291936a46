/**
 * Reads a site's locations and checks straight into the tables that a row holds them in. There
 * can be a hundred thousand, and as records they would take most of a download's time.
 */
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { CHECK_RESULTS } from '@shared/schema/inspection';
import type { CheckTable, LocationTable } from '@shared/schema/packed';

import { uuids } from './bulk';
import type { Queries } from './connection';
import { bayChecks } from './schema/inspections';
import { palletLocations } from './schema/layout';

type InRow = { idInRow: string };

// Of the 16 bytes of a derived id, 14 name the row, one the bay, and one the level and position.
const rowBytes = (id: PgColumn): SQL => sql`substr(uuid_send(${id}), 1, 14)`;
const idInRow = (id: PgColumn): SQL => sql`(encode(${rowBytes(id)}, 'hex') || '0000')::uuid`;
const bayIndex = (id: PgColumn): SQL => sql`get_byte(uuid_send(${id}), 14)`;
const slot = (id: PgColumn): SQL => sql`${bayIndex(id)} * 256 + get_byte(uuid_send(${id}), 15)`;

export async function readLocationTables(
  db: Queries,
  siteId: string,
): Promise<(InRow & { table: LocationTable })[]> {
  const { id } = palletLocations;
  const { rows } = await db.execute<InRow & LocationTable>(sql`
    select ${idInRow(id)} as "idInRow", json_agg(${slot(id)}) as slots,
      json_agg(rated_capacity_kg) as ratings, json_agg(declared_load_kg) as loads,
      json_agg(version) as versions
    from ${palletLocations} where site_id = ${siteId}
    group by ${rowBytes(id)}`);
  return rows.map(({ idInRow, slots, ratings, loads, versions }) => {
    const order = [...slots.keys()].sort((a, b) => slots[a]! - slots[b]!);
    const sorted = <Cell>(cells: Cell[]): Cell[] => order.map((at) => cells[at] as Cell);
    return {
      idInRow,
      table: {
        slots: sorted(slots),
        ratings: sorted(ratings),
        loads: sorted(loads),
        versions: sorted(versions),
      },
    };
  });
}

type OfInspection = InRow & { inspectionId: string };

export async function readCheckTables(
  db: Queries,
  inspectionIds: readonly string[],
): Promise<(OfInspection & { table: CheckTable })[]> {
  const { bayId } = bayChecks;
  const rank = sql`array_position(${sql.param(CHECK_RESULTS)}::check_result[], result)`;
  const { rows } = await db.execute<OfInspection & CheckTable & { bays: number[] }>(sql`
    select ${idInRow(bayId)} as "idInRow", inspection_id as "inspectionId",
      json_agg(${bayIndex(bayId)}) as bays, json_agg(version) as versions,
      json_agg(case when deleted then 0 else ${rank} end) as ranks
    from ${bayChecks} where inspection_id = any(${uuids(inspectionIds)})
    group by inspection_id, ${rowBytes(bayId)}`);
  return rows.map(({ bays, ranks, versions, ...owner }) => {
    function byBay(cells: number[]): number[] {
      const column = Array<number>(Math.max(...bays)).fill(0);
      bays.forEach((bay, at) => (column[bay - 1] = cells[at]!));
      return column;
    }
    return { ...owner, table: { ranks: byBay(ranks), versions: byBay(versions) } };
  });
}
