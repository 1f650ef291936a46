import { and, eq, inArray, not } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import type { Invitation, User, UserEdit } from '@shared/schema/accounts';

import { inTransaction, type Database, type Queries } from '../db/connection';
import { isUniqueViolation } from '../db/errors';
import { organizations, sessions, users } from '../db/schema/accounts';
import { sites } from '../db/schema/layout';
import { ApiError } from '../lib/errors';

/** What the API shows of a user. */
export const userColumns = {
  id: users.id,
  orgId: users.orgId,
  email: users.email,
  name: users.name,
  role: users.role,
  siteIds: users.siteIds,
  disabled: users.disabled,
};

export function listUsers(db: Queries, orgId: string): Promise<User[]> {
  return db
    .select(userColumns)
    .from(users)
    .where(eq(users.orgId, orgId))
    .orderBy(users.name, users.email);
}

export async function findEnabledUser(
  db: Queries,
  email: string,
): Promise<typeof users.$inferSelect | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.email, email), not(users.disabled)));
  return user;
}

export async function createUser(db: Queries, orgId: string, fields: Invitation): Promise<User> {
  const user = { siteIds: [], disabled: false, ...fields, id: randomUUID(), orgId };
  await db.insert(users).values(user).catch(refuseTakenEmail);
  return user;
}

export function editUser(db: Database, orgId: string, id: string, edit: UserEdit): Promise<User> {
  return inTransaction(db, async (transaction) => {
    // One edit at a time per organization, or two admins could demote each other.
    await transaction
      .select()
      .from(organizations)
      .where(eq(organizations.id, orgId))
      .for('no key update');

    const thisUser = and(eq(users.orgId, orgId), eq(users.id, id));
    const [before] = await transaction.select(userColumns).from(users).where(thisUser);
    if (!before) throw new ApiError('not_found', 'There is no such user');
    await requireOwnSites(transaction, orgId, edit.siteIds);

    const after = { ...before, ...edit };
    const unlinksSso = after.disabled || after.email !== before.email;
    await transaction
      .update(users)
      .set(unlinksSso ? { ...after, authIssuer: null, authSubject: null } : after)
      .where(thisUser)
      .catch(refuseTakenEmail);
    await requireAnAdmin(transaction, orgId);

    // So that enabling the user again does not revive a lost tablet.
    if (after.disabled) await transaction.delete(sessions).where(eq(sessions.userId, id));
    return after;
  });
}

export async function requireOwnSites(
  db: Queries,
  orgId: string,
  siteIds: string[] = [],
): Promise<void> {
  const found = await db.$count(sites, and(eq(sites.orgId, orgId), inArray(sites.id, siteIds)));
  if (found < siteIds.length) {
    throw new ApiError(
      'site_unknown',
      'The server does not know one of these sites. If it is new, sync first.',
    );
  }
}

async function requireAnAdmin(db: Queries, orgId: string): Promise<void> {
  const enabledAdmins = and(eq(users.orgId, orgId), eq(users.role, 'admin'), not(users.disabled));
  if ((await db.$count(users, enabledAdmins)) === 0) {
    throw new ApiError('last_admin', 'This is the last admin. Make someone else an admin first.');
  }
}

function refuseTakenEmail(error: Error): never {
  throw isUniqueViolation(error)
    ? new ApiError('email_taken', 'Someone already has an account with this email')
    : error;
}
