/**
 * Reads a site's findings as columns, in the order that a download lists them. Building a record
 * for each, only to split it into columns again, would take most of the download's time.
 */
import { sql } from 'drizzle-orm';

import type { FindingColumns } from '@shared/rules/contentTables';

import type { Queries } from './connection';
import { readColumns } from './records';
import { deficiencies } from './schema/deficiencies';

// A bay's id starts with its row key, so this also sorts by row.
const FINDING_SORT_KEY = sql`bay_id, created_at, id`;

// Not a join, which the planner can make quadratic for a site that has no statistics yet.
const PARENT_SORT_KEY = sql`(select row(${FINDING_SORT_KEY}) from ${deficiencies} where id = deficiency_id)`;

export function readDeficiencyColumns(
  db: Queries,
  siteId: string,
): Promise<FindingColumns['deficiencies']> {
  return readColumns(db, 'deficiency', sql`site_id = ${siteId}`, FINDING_SORT_KEY);
}

/** Each finding's photos and history entries are oldest first, as in `Finding`. */
export async function readDetailColumns(
  db: Queries,
  siteId: string,
): Promise<Omit<FindingColumns, 'deficiencies'>> {
  const isInSite = sql`site_id = ${siteId}`;
  const photoOrder = sql`${PARENT_SORT_KEY}, taken_at, id`;
  return {
    photos: await readColumns(db, 'photo', sql`${isInSite} and not deleted`, photoOrder),
    history: await readColumns(db, 'history', isInSite, sql`${PARENT_SORT_KEY}, version`),
  };
}
