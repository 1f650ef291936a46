import { sql, type SQL } from 'drizzle-orm';

import { isPartyTo } from '@shared/rules/conflicts';
import type { Actor } from '@shared/rules/permissions';
import type { Entity } from '@shared/schema/records';
import type { PullReply } from '@shared/schema/sync';

import type { Queries } from '../../db/connection';
import {
  asChanges,
  ENTITIES,
  recordLists,
  selectChangesJson,
  siteColumn,
  TABLES,
  type Records,
} from '../../db/records';
import { siteCommits, sites } from '../../db/schema/layout';
import { findSiteHead, requireReadable } from '../sites';
import { cursorUnknown, formatCursor, parseCursor, type Cursor, type LatestCommit } from './cursor';

export const CHANGES_PER_PAGE = 2000;

// Conflicts are parsed and filtered by user. All else is forwarded as PostgreSQL serialized it.
const FORWARDED_ENTITIES = ENTITIES.filter((entity) => entity !== 'conflict');

type Page = Pick<Records, 'conflict'> & LatestCommit & { changesJson: string };

/**
 * Returns a `PullReply` as JSON.
 *
 * A record that changes between two pages comes again on a later one, so all pages together,
 * later over earlier, are the site as it was at the last page.
 */
export async function readPullJson(db: Queries, actor: Actor, cursorText: string): Promise<string> {
  const cursor = parseCursor(cursorText);
  const head = await findSiteHead(db, cursor.siteId);
  if (!head) throw cursorUnknown();
  requireReadable(actor, head);
  if (formatCursor(head) === cursorText)
    return formatReply([], { cursor: cursorText, hasMore: false });

  const end = await endOfPage(db, cursor, head.changeCount);
  const page = await readPage(db, cursor, end);
  if (!page) throw cursorUnknown();
  const conflicts = page.conflict.filter((conflict) => isPartyTo(conflict, actor.id));
  const conflictsJson = asChanges({ conflict: conflicts }).map((change) => JSON.stringify(change));
  return formatReply([page.changesJson, ...conflictsJson], {
    cursor: formatCursor(page, Math.min(end, page.changeCount)),
    hasMore: end < page.changeCount,
  });
}

function formatReply(
  changesJson: string[],
  { cursor, hasMore }: Omit<PullReply, 'changes'>,
): string {
  const changes = changesJson.filter((json) => json !== '').join();
  return `{"changes":[${changes}],"cursor":${JSON.stringify(cursor)},"hasMore":${hasMore}}`;
}

/** One statement, so that the records and the site's latest commit come from one snapshot. */
async function readPage(db: Queries, cursor: Cursor, end: number): Promise<Page | undefined> {
  const changeLists = FORWARDED_ENTITIES.map((entity) =>
    selectChangesJson(entity, changedUpTo(entity, cursor, end)),
  );
  const { rows } = await db.execute<Page>(sql`
    select latest.id, latest.commit_id as "commitId", latest.change_count::float8 as "changeCount",
      concat_ws(',', ${sql.join(changeLists, sql`, `)}) as "changesJson",
      ${recordLists({ conflict: changedUpTo('conflict', cursor, end) })}
    from ${sites} latest join ${siteCommits} known on known.site_id = latest.id
    where latest.id = ${cursor.siteId}
      and known.id = ${cursor.commitId} and known.change_count >= ${cursor.seen}`);
  return rows[0];
}

/** Numbers have gaps where a record changed again, so a full page has to be counted out. */
async function endOfPage(db: Queries, cursor: Cursor, latest: number): Promise<number> {
  if (latest - cursor.seen <= CHANGES_PER_PAGE) return cursor.seen + CHANGES_PER_PAGE;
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
