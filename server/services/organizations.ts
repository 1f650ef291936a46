import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';

import type { Subscription, User } from '@shared/schema/accounts';

import { inTransaction, type Database, type Queries } from '../db/connection';
import { organizations } from '../db/schema/accounts';
import { ApiError } from '../lib/errors';
import { createUser } from './users';

/** Creates an active organization, and returns its first admin. */
export function createOrganization(
  db: Database,
  name: string,
  admin: Pick<User, 'email' | 'name'>,
): Promise<User> {
  return inTransaction(db, async (transaction) => {
    const id = randomUUID();
    await transaction.insert(organizations).values({ id, name, subscriptionStatus: 'active' });
    return createUser(transaction, id, { email: admin.email, name: admin.name, role: 'admin' });
  });
}

export function listOrganizations(db: Queries): Promise<(typeof organizations.$inferSelect)[]> {
  return db.select().from(organizations).orderBy(organizations.name);
}

export async function setSubscription(
  db: Queries,
  orgId: string,
  subscriptionStatus: Subscription,
): Promise<void> {
  const { rowCount } = await db
    .update(organizations)
    .set({ subscriptionStatus, updatedAt: sql`now()` })
    .where(eq(organizations.id, orgId));
  if (!rowCount) throw new ApiError('not_found', `No organization has the id ${orgId}`);
}
