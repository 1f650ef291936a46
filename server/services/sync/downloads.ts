import pLimit from 'p-limit';

import { isPartyTo } from '@shared/rules/conflicts';
import type { Actor } from '@shared/rules/permissions';
import type { Bundle } from '@shared/schema/sync';

import type { Database } from '../../db/connection';
import { requireSiteAccess } from '../sites';
import { readBundle } from './bundle';

interface SharedBundle {
  head: Omit<Bundle, 'contents'>;
  /** Nearly all of the bundle, and the same for every user. */
  contentsJson: Buffer;
}

/**
 * Builds one bundle at a time, which leaves memory and connections for those who sync. All who
 * wait for a site share its next build, whose snapshot is later than each of their requests.
 */
export class Downloads {
  private readonly inTurn = pLimit(1);
  private readonly waiting = new Map<string, Promise<SharedBundle>>();

  constructor(private readonly db: Database) {}

  /** The bundle as JSON, in parts to be sent one after another. */
  async jsonFor(actor: Actor, siteId: string): Promise<(string | Buffer)[]> {
    await requireSiteAccess(this.db, actor, siteId);

    const build = this.waiting.get(siteId) ?? this.inTurn(() => this.build(siteId));
    this.waiting.set(siteId, build);
    const { head, contentsJson } = await build;
    const conflicts = head.conflicts.filter((conflict) => isPartyTo(conflict, actor.id));
    return ['{"contents":', contentsJson, `,${JSON.stringify({ ...head, conflicts }).slice(1)}`];
  }

  private async build(siteId: string): Promise<SharedBundle> {
    this.waiting.delete(siteId);
    const { contents, ...head } = await readBundle(this.db, siteId);
    return { head, contentsJson: Buffer.from(JSON.stringify(contents)) };
  }
}
