import { can, type Ability } from '@shared/rules/permissions';
import type { SiteData } from '@shared/rules/siteData';
import type { User } from '@shared/schema/accounts';

import type { RootState } from './rootReducer';

export function selectUser({ engine }: RootState): User | undefined {
  return engine.account?.user;
}

export function selectCan({ engine }: RootState, ability: Ability): boolean {
  return engine.account !== null && can(engine.account.user.role, ability);
}

/** Undefined until the site is opened, and once it has left the device. */
export function selectSiteData({ engine }: RootState, siteId: string): SiteData | undefined {
  return engine.siteData[siteId];
}

export function selectIsOffline({ engine }: RootState): boolean {
  return !engine.sync.hasNetwork || !engine.sync.isReachable;
}

export function selectPendingCount({ engine }: RootState): number {
  return engine.queue.length;
}
