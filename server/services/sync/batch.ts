import { randomUUID } from 'node:crypto';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import { applyOperation, type ApplyContext } from '@shared/rules/apply';
import { stampKey } from '@shared/rules/apply/stamps';
import { HeldBack } from '@shared/rules/dependencies';
import { canSeeSite } from '@shared/rules/permissions';
import { Refusal } from '@shared/rules/refusals';
import { absentSite, type SiteData } from '@shared/rules/siteData';
import { SiteDraft } from '@shared/rules/siteDraft';
import { summarizeSite } from '@shared/rules/summary';
import { PRIORITIES } from '@shared/schema/deficiency';
import type { Change } from '@shared/schema/records';
import type { PushResult, SiteSummary } from '@shared/schema/sync';

import { insertRows, uuids } from '../../db/bulk';
import type { Queries } from '../../db/connection';
import { organizations } from '../../db/schema/accounts';
import { operations } from '../../db/schema/sync';
import { Commit } from './commit';
import { loadSites } from './load';
import { locate } from './locate';
import { Needs } from './needs';
import type { Step } from './steps';

export type Sender = Omit<ApplyContext, 'server'>;
type Receipt = typeof operations.$inferSelect;

/** One push inside its transaction: open it, settle each step in order, then write. */
export class Batch {
  private readonly sites = new Map<string, { before: SiteData; draft: SiteDraft }>();
  private readonly context: ApplyContext;
  private readonly heldBack = new HeldBack();
  private readonly newReceipts: Receipt[] = [];
  /** A draft forgets these, and would let them be added again. */
  private readonly removedPhotos = new Set<string>();

  private constructor(
    sender: Sender,
    private readonly commit: Commit,
    private readonly receipts: Map<string, Receipt>,
  ) {
    this.context = { ...sender, server: { stamps: commit.stamps, newId: randomUUID } };
  }

  static async open(db: Queries, sender: Sender, steps: readonly Step[]): Promise<Batch> {
    const { orgId } = sender.actor;
    const stored = await locate(db, steps);
    const siteIds = new Set(steps.flatMap(({ siteId }) => siteId ?? []));
    const absent = [...siteIds].filter((id) => !stored.has(id));
    // A site that is still being created has no row to lock, so its organization stands in.
    if (absent.length > 0) {
      await db.select().from(organizations).where(eq(organizations.id, orgId)).for('no key update');
    }
    const commit = await Commit.lock(db, orgId, siteIds);
    const batch = new Batch(sender, commit, await readReceipts(db, steps));

    const open = commit.lockedSiteIds.filter((id) => canSeeSite(sender.actor, { id, orgId }));
    const needs = new Needs();
    for (const { siteId, valid } of steps) {
      if (valid && siteId && open.includes(siteId)) needs.add(siteId, valid);
    }
    const loaded = await loadSites(db, open, needs, (change, stamps) => {
      if (stamps) commit.stamps.set(stampKey(change.entity, change.record.id), stamps);
      batch.noteRemoval(change);
    });
    for (const before of [...absent.map(absentSite), ...loaded]) {
      batch.sites.set(before.site.id, { before, draft: new SiteDraft(before) });
    }
    return batch;
  }

  settle(step: Step): PushResult {
    const verdict = this.replayed(step) ?? this.apply(step);
    if (!(verdict instanceof Refusal)) return { id: step.sentId, result: verdict };
    this.holdBehind(step, verdict);
    return { id: step.sentId, result: 'rejected', code: verdict.code, reason: verdict.message };
  }

  /** Whether the sender may see a site that one of the steps is in. */
  isOpen(siteId: string): boolean {
    const site = this.sites.get(siteId)?.draft.data.site;
    return site !== undefined && canSeeSite(this.context.actor, site);
  }

  async write(): Promise<void> {
    if (this.newReceipts.length === 0) return;
    for (const [id, { before, draft }] of this.sites) {
      this.commit.summaryChanges.set(id, summaryChange(before, draft.data));
    }
    await this.commit.write(insertRows(operations, getTableColumns(operations), this.newReceipts));
  }

  private holdBehind({ valid, hasRecord }: Step, { code }: Refusal): void {
    // A malformed operation can never go through, so what follows has nothing to wait for.
    if (!valid || code === 'invalid') return;
    if (hasRecord && code !== 'id_taken') this.heldBack.addEdit(valid);
    else this.heldBack.add(valid);
  }

  private replayed({ operation }: Step): Receipt['result'] | Refusal | undefined {
    const receipt = operation && this.receipts.get(operation.id);
    if (!receipt) return undefined;
    return receipt.userId === this.context.actor.id ? receipt.result : new Refusal('id_taken');
  }

  private apply({ valid, siteId, refusal }: Step): Receipt['result'] | Refusal {
    const draft = siteId ? this.sites.get(siteId)?.draft : undefined;
    if (siteId && !draft) return new Refusal('site_forbidden');
    if (valid && this.heldBack.holds(valid)) return new Refusal('held_back');
    if (!valid || !draft) return refusal ?? new Refusal('not_found');

    const outcome =
      valid.entity === 'photo' && this.removedPhotos.has(valid.entityId)
        ? ({ result: 'applied', changes: [] } as const)
        : applyOperation(draft, valid, this.context);
    if (outcome.result === 'rejected') return outcome.refusal;
    for (const change of outcome.changes) {
      this.commit.add(change);
      this.noteRemoval(change);
    }
    const receipt = { id: valid.id, userId: this.context.actor.id, result: outcome.result };
    this.receipts.set(receipt.id, receipt);
    this.newReceipts.push(receipt);
    return outcome.result;
  }

  private noteRemoval({ entity, record }: Change): void {
    if (entity === 'photo' && record.deleted) this.removedPhotos.add(record.id);
  }
}

async function readReceipts(db: Queries, steps: readonly Step[]): Promise<Map<string, Receipt>> {
  const ids = uuids(steps.flatMap(({ operation }) => operation?.id ?? []));
  const receipts = await db
    .select()
    .from(operations)
    .where(sql`${operations.id} = any(${ids})`);
  return new Map(receipts.map((receipt) => [receipt.id, receipt]));
}

/** What was not loaded did not change, so the difference over the rest holds for the whole site. */
function summaryChange(before: SiteData, after: SiteData): SiteSummary {
  const { openCounts } = summarizeSite(before);
  const change = summarizeSite(after);
  for (const priority of PRIORITIES) change.openCounts[priority] -= openCounts[priority];
  return change;
}
