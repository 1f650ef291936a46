import { and, eq, gte, sql, type SQL } from 'drizzle-orm';

import { isPartyTo } from '@shared/rules/conflicts';
import type { Actor } from '@shared/rules/permissions';
import type { Entity } from '@shared/schema/records';
import type { PullReply } from '@shared/schema/sync';

import { inTransaction, type Database, type Queries } from '../../db/connection';
import { asChanges, ENTITIES, readRecords, siteColumn, TABLES } from '../../db/records';
import { siteCommits } from '../../db/schema/layout';
import { findSiteHead, requireReadable, type SiteHead } from '../sites';
import { cursorUnknown, formatCursor, parseCursor, type Cursor } from './cursor';

export const CHANGES_PER_PAGE = 2000;
export const ONE_SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

/**
 * A record that changes between two pages comes again on a later one, so all pages together,
 * later over earlier, are the site as it was at the last page.
 */
export async function pull(db: Database, actor: Actor, given: string): Promise<PullReply> {
  const cursor = parseCursor(given);
  if (formatCursor(await readableHead(db, actor, cursor)) === given) {
    return { changes: [], cursor: given, hasMore: false };
  }
  return inTransaction(db, (snapshot) => readPage(snapshot, actor, cursor), ONE_SNAPSHOT);
}

async function readableHead(db: Queries, actor: Actor, { siteId }: Cursor): Promise<SiteHead> {
  const head = await findSiteHead(db, siteId);
  if (!head) throw cursorUnknown();
  requireReadable(actor, head);
  return head;
}

async function readPage(db: Queries, actor: Actor, cursor: Cursor): Promise<PullReply> {
  const head = await readableHead(db, actor, cursor);
  await requireKnown(db, cursor);
  const end = await endOfPage(db, cursor, head.changeCount);
  const page = ENTITIES.map((entity) => [entity, changedUpTo(entity, cursor, end)]);
  const records = await readRecords(db, Object.fromEntries(page));
  records.conflict = records.conflict.filter((conflict) => isPartyTo(conflict, actor.id));
  return {
    changes: asChanges(records),
    cursor: formatCursor(head, end),
    hasMore: end < head.changeCount,
  };
}

async function requireKnown(db: Queries, { siteId, seen, commitId }: Cursor): Promise<void> {
  const isItsCommit = and(
    eq(siteCommits.id, commitId),
    eq(siteCommits.siteId, siteId),
    gte(siteCommits.changeCount, seen),
  );
  if ((await db.$count(siteCommits, isItsCommit)) === 0) throw cursorUnknown();
}

/** Numbers have gaps where a record changed again, so a full page has to be counted out. */
async function endOfPage(db: Queries, cursor: Cursor, latest: number): Promise<number> {
  if (latest - cursor.seen <= CHANGES_PER_PAGE) return latest;
  const numbers = ENTITIES.map(
    (entity) => sql`(
      select change_number from ${TABLES[entity]} where ${changedUpTo(entity, cursor, latest)}
      order by 1 limit ${CHANGES_PER_PAGE})`,
  );
  const { rows } = await db.execute(
    sql`${sql.join(numbers, sql` union all `)} order by 1 offset ${CHANGES_PER_PAGE - 1} limit 1`,
  );
  return Number(rows[0]?.change_number ?? latest);
}

function changedUpTo(entity: Entity, { siteId, seen }: Cursor, end: number): SQL {
  return sql`${siteColumn(entity)} = ${siteId} and change_number between ${seen + 1} and ${end}`;
}
