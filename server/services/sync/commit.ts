import { randomUUID } from 'node:crypto';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { stampKey, type FieldStamps } from '@shared/rules/apply/stamps';
import { rowKeyOf } from '@shared/rules/ids';
import type { Change } from '@shared/schema/records';
import type { SiteSummary } from '@shared/schema/sync';

import { asOneStatement, insertRows, uuids } from '../../db/bulk';
import type { Queries } from '../../db/connection';
import { ENTITIES, insertRecords, replaceRecords, type StoredRecord } from '../../db/records';
import { siteCommits, sites } from '../../db/schema/layout';

/** A check is the same record as another of its inspection and bay, whatever their ids. */
export function identityOf({ entity, record }: Change): string {
  return entity === 'bayCheck' ? record.inspectionId + record.bayId : stampKey(entity, record.id);
}

/**
 * What one transaction changes in some sites. They stay locked until it ends, so a change never
 * becomes visible after one with a higher number, which a device may already have pulled.
 */
export class Commit {
  /** By `stampKey`. Each is stored with its record. */
  readonly stamps = new Map<string, FieldStamps>();
  /** By site id: what to add to its open counts, and the latest completion among the changes. */
  readonly summaryChanges = new Map<string, SiteSummary>();
  private readonly pending = new Map<string, Change & { isNew: boolean }>();

  private constructor(
    private readonly transaction: Queries,
    private readonly changeCounts: ReadonlyMap<string, number>,
  ) {}

  /** Locks in id order, so that two transactions never wait for each other. */
  static async lock(
    transaction: Queries,
    orgId: string,
    siteIds: Iterable<string>,
  ): Promise<Commit> {
    const locked = await transaction
      .select({ id: sites.id, changeCount: sites.changeCount })
      .from(sites)
      .where(and(eq(sites.orgId, orgId), sql`${sites.id} = any(${uuids(siteIds)})`))
      .orderBy(sites.id)
      .for('no key update');
    return new Commit(transaction, new Map(locked.map((site) => [site.id, site.changeCount])));
  }

  get lockedSiteIds(): string[] {
    return [...this.changeCounts.keys()];
  }

  add(change: Change): void {
    const identity = identityOf(change);
    const earlier = this.pending.get(identity);
    if (earlier) {
      earlier.record = { ...change.record, id: earlier.record.id };
    } else {
      const isNew = change.entity === 'history' || change.record.version === 1;
      this.pending.set(identity, { isNew, ...change });
    }
  }

  async write(...otherWrites: SQL[]): Promise<void> {
    const counts = new Map<string, number>();
    const stored = ({ entity, record }: Change): StoredRecord => {
      const { id, siteId } = record;
      const changeNumber = (counts.get(siteId) ?? this.changeCounts.get(siteId) ?? 0) + 1;
      counts.set(siteId, changeNumber);
      const rowKey = entity === 'rackRow' ? rowKeyOf(id) : undefined;
      return { changeNumber, rowKey, stamps: this.stamps.get(stampKey(entity, id)), ...record };
    };

    const writes = [...otherWrites];
    const pending = [...this.pending.values()];
    for (const entity of ENTITIES) {
      const changes = pending.filter((change) => change.entity === entity);
      const created = changes.filter(({ isNew }) => isNew).map(stored);
      const edited = changes.filter(({ isNew }) => !isNew).map(stored);
      if (created.length > 0) writes.push(insertRecords(entity, created));
      if (edited.length > 0) writes.push(replaceRecords(entity, edited));
    }
    // One statement cannot write a site's row twice.
    if (pending.some(({ entity }) => entity === 'site')) {
      await this.transaction.execute(asOneStatement(writes.splice(0)));
    }
    await this.transaction.execute(asOneStatement([...writes, ...this.advanceSites(counts)]));
  }

  private advanceSites(counts: ReadonlyMap<string, number>): SQL[] {
    const commits = [...counts].map(([siteId, changeCount]) => {
      const { openCounts, lastInspectionAt } = this.summaryChanges.get(siteId) ?? {};
      return { id: randomUUID(), siteId, changeCount, ...openCounts, lastInspectionAt };
    });
    const advance = sql`
      update ${sites} set
        commit_id = given.id,
        change_count = "changeCount",
        open_high = open_high + coalesce(high, 0),
        open_medium = open_medium + coalesce(medium, 0),
        open_low = open_low + coalesce(low, 0),
        last_inspection_at = greatest(last_inspection_at, "lastInspectionAt")
      from json_to_recordset(${JSON.stringify(commits)}) as given(
        id uuid, "siteId" uuid, "changeCount" bigint,
        high integer, medium integer, low integer, "lastInspectionAt" timestamptz)
      where ${sites.id} = "siteId" and ${sites.id} = any(${uuids(counts.keys())})`;
    return [advance, insertRows(siteCommits, getTableColumns(siteCommits), commits)];
  }
}
