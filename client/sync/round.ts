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
  const pulls = [...siteIds].map((siteId) =>
    limit(async () => {
      // A conflict can only be shown from a copy of its site.
      await copies.refresh(siteId, { download: pusher.conflictedSites.has(siteId) });
      pusher.conflictedSites.delete(siteId);
    }),
  );
  const errors = (await Promise.allSettled([...pulls, isWide && listSites(context)]))
    .flatMap((outcome) => (outcome.status === 'rejected' ? [outcome.reason] : []))
    .filter((error) => !hasCode(error, 'site_forbidden'));
  if (errors.some((error) => hasCode(error, 'subscription_inactive'))) return false;
  if (errors.length > 0) throw errors[0];
  return true;
}

async function listSites({ adapters, api, storage, showData }: SyncContext): Promise<void> {
  const listing = { cards: await api.listSites(), listedAt: adapters.clock.now() };
  await storage.inTurn(() => storage.commit(storage.cards.set(listing)));
  showData();
}
