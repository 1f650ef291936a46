import { randomUUID } from 'node:crypto';
import { eq, getTableColumns } from 'drizzle-orm';

import { applyOperation, type ApplyContext } from '@shared/rules/apply';
import { stampKey } from '@shared/rules/apply/stamps';
import { HeldBack } from '@shared/rules/dependencies';
import { canSeeSite } from '@shared/rules/permissions';
import { Refusal } from '@shared/rules/refusals';
import { absentSite } from '@shared/rules/siteData';
import { SiteDraft } from '@shared/rules/siteDraft';
import { summarizeDraft } from '@shared/rules/summary';
import type { Change } from '@shared/schema/records';
import type { PushResult } from '@shared/schema/sync';

import { insertRows, isAnyOf } from '../../db/bulk';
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
  private readonly drafts = new Map<string, SiteDraft>();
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
    for (const data of [...absent.map(absentSite), ...loaded]) {
      batch.drafts.set(data.site.id, new SiteDraft(data));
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
    const site = this.drafts.get(siteId)?.data.site;
    return site !== undefined && canSeeSite(this.context.actor, site);
  }

  async write(): Promise<void> {
    if (this.newReceipts.length === 0) return;
    // What was not loaded did not change, so a draft's difference holds for its whole site.
    for (const [id, draft] of this.drafts) {
      this.commit.summaryChanges.set(id, summarizeDraft(draft));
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
    const draft = siteId ? this.drafts.get(siteId) : undefined;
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
  const ids = steps.flatMap(({ operation }) => operation?.id ?? []);
  const isInBatch = isAnyOf(operations.id, ids);
  const receipts = isInBatch ? await db.select().from(operations).where(isInBatch) : [];
  return new Map(receipts.map((receipt) => [receipt.id, receipt]));
}
