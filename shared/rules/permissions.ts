import { ROLES, type Role, type User } from '../schema/accounts';
import type { Photo } from '../schema/deficiency';
import type { Site } from '../schema/layout';

const LEAST_ROLE = {
  editLayout: 'admin',
  manageUsers: 'admin',
  editCapacity: 'manager',
  /** Dismiss, reopen and review. */
  judgeDeficiencies: 'manager',
  seeAllSites: 'manager',
} as const satisfies Record<string, Role>;

export type Ability = keyof typeof LEAST_ROLE;
export type Actor = Pick<User, 'id' | 'orgId' | 'name' | 'role' | 'siteIds'>;

export function can(role: Role, ability: Ability): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(LEAST_ROLE[ability]);
}

export function canSeeSite(actor: Actor, site: Pick<Site, 'id' | 'orgId'>): boolean {
  if (site.orgId !== actor.orgId) return false;
  return can(actor.role, 'seeAllSites') || actor.siteIds.includes(site.id);
}

export function canRemovePhoto(actor: Actor, photo: Pick<Photo, 'createdBy'>): boolean {
  return photo.createdBy === actor.id || can(actor.role, 'judgeDeficiencies');
}
