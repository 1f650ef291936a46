import { and, eq, getTableColumns, not, sql } from 'drizzle-orm';

import { canSeeSite, type Actor } from '@shared/rules/permissions';
import { REFUSALS } from '@shared/rules/refusals';
import { siteCardSchema, type SiteCard } from '@shared/schema/sync';

import type { Queries } from '../db/connection';
import { sites } from '../db/schema/layout';
import { conflicts } from '../db/schema/sync';
import { ApiError } from '../lib/errors';

/** Whose a site is, and its latest commit. */
export type SiteHead = Pick<
  typeof sites.$inferSelect,
  'id' | 'orgId' | 'deleted' | 'changeCount' | 'commitId'
>;

export async function findSiteHead(db: Queries, siteId: string): Promise<SiteHead | undefined> {
  const { id, orgId, deleted, changeCount, commitId } = sites;
  const [head] = await db
    .select({ id, orgId, deleted, changeCount, commitId })
    .from(sites)
    .where(eq(id, siteId));
  return head;
}

export function siteForbidden(): ApiError {
  return new ApiError('site_forbidden', REFUSALS.site_forbidden);
}

export function requireReadable(
  actor: Actor,
  site: Pick<SiteHead, 'id' | 'orgId' | 'deleted'>,
): void {
  if (site.deleted || !canSeeSite(actor, site)) throw siteForbidden();
}

export async function requireSiteAccess(db: Queries, actor: Actor, siteId: string): Promise<void> {
  const site = await findSiteHead(db, siteId);
  if (!site) throw new ApiError('not_found', `There is no site with id ${siteId}`);
  requireReadable(actor, site);
}

export async function listSites(db: Queries, actor: Actor): Promise<SiteCard[]> {
  const awaitsActor = sql`${actor.id} in (kept->>'userId', lost->>'userId')
    and ${actor.id} <> all(cleared_by)`;
  const conflictCount = db.$count(conflicts, and(eq(conflicts.siteId, sites.id), awaitsActor));
  const standing = await db
    .select({ ...getTableColumns(sites), conflictCount })
    .from(sites)
    .where(and(eq(sites.orgId, actor.orgId), not(sites.deleted)))
    .orderBy(sites.name, sites.id);
  return standing
    .filter((site) => canSeeSite(actor, site))
    .map((site) =>
      siteCardSchema.parse({
        ...site,
        siteId: site.id,
        updatedAt: site.updatedAt.toISOString(),
        openCounts: { high: site.openHigh, medium: site.openMedium, low: site.openLow },
        lastInspectionAt: site.lastInspectionAt?.toISOString() ?? null,
      }),
    );
}
