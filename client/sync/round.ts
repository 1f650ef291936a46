import pLimit from 'p-limit';

import type { SubscriptionStatus } from '@/types/adapters';
import type { Subscription } from '@shared/schema/accounts';

import type { SyncContext } from './context';
import type { Copies } from './copies';
import { hasCode } from './problem';
import type { Pusher } from './push';
import type { Uploads } from './uploads';

const PULLS_AT_ONCE = 3;

/**
 * In rising order. `work` sends the queue and pulls the sites that it touched; `all` also checks
 * the account and every site; `fresh` also gives refused photo files another try.
 */
export const SCOPES = ['work', 'all', 'fresh'] as const;
export type Scope = (typeof SCOPES)[number];

export interface RoundParts {
  context: SyncContext;
  pusher: Pusher;
  uploads: Uploads;
  copies: Copies;
  subscription: SubscriptionStatus;
  onSubscription(status: Subscription): Promise<void>;
}

/** One sync: push, then pull. */
export async function runRound(parts: RoundParts, scope: Scope): Promise<void> {
  const { context, pusher, uploads, subscription, onSubscription } = parts;
  const isWide = scope !== 'work';
  if (isWide) pusher.offerRejectedAgain();
  uploads.startDue();
  await pusher.pushAll(() => {
    uploads.startDue();
    context.showProgress();
  });
  if (isWide) uploads.offerFailedAgain(scope === 'fresh');

  const isActive = !isWide || (await subscription.getStatus()) === 'active';
  if (isActive && isWide) await onSubscription('active');
  if (isActive && (await pull(parts, isWide))) return;
  // Pending photos go first; only then is the app blocked.
  await uploads.finished();
  await onSubscription('inactive');
}

/** Resolves with false when the subscription turns out to be inactive. */
async function pull({ context, pusher, copies }: RoundParts, isWide: boolean): Promise<boolean> {
  const { storage, stages } = context;
  const delivered = storage.queue.entries.filter((entry) => stages.get(entry) === 'delivered');
  const siteIds = new Set([
    ...delivered.map(({ siteId }) => siteId),
    ...(isWide ? storage.copies.facts.keys() : []),
  ]);

  const limit = pLimit(PULLS_AT_ONCE);
  const refresh = (siteId: string): Promise<void> =>
    limit(async () => {
      // A conflict can only be shown from a copy of its site.
      await copies.refresh(siteId, { download: pusher.conflictedSites.has(siteId) });
      pusher.conflictedSites.delete(siteId);
    });
  const pulls = [...siteIds].map(refresh);
  const pullListed = async (): Promise<void> => {
    const conflicted = await listSites(context, pusher.conflictedSites);
    await Promise.all(conflicted.filter((siteId) => !siteIds.has(siteId)).map(refresh));
  };
  const errors = (await Promise.allSettled([...pulls, isWide && pullListed()]))
    .flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason] : []))
    .filter((error) => !hasCode(error, 'site_forbidden'));
  if (errors.some((error) => hasCode(error, 'subscription_inactive'))) return false;
  if (errors.length > 0) throw errors[0];
  return true;
}

/** Notes the sites with a new conflict and no copy to show it from, and gives all that are noted. */
async function listSites(context: SyncContext, conflicted: Set<string>): Promise<string[]> {
  const { adapters, api, storage, showData } = context;
  const listing = { cards: await api.listSites(), listedAt: adapters.clock.now() };
  const counts = new Map(storage.cards.listing?.cards.map((card) => [card.id, card.conflictCount]));
  for (const { id, conflictCount = 0 } of listing.cards) {
    if (conflictCount > (counts.get(id) ?? 0) && !storage.copies.facts.has(id)) conflicted.add(id);
  }
  await storage.inTurn(() => storage.commit(storage.cards.set(listing)));
  showData();
  return listing.cards.map(({ id }) => id).filter((id) => conflicted.has(id));
}
