import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { errorText, SetupError } from '../lib/errors';
import type { Database } from './connection';

export async function migrateDatabase(db: Database): Promise<void> {
  const client = await db.$client.connect().catch((error: unknown) => {
    throw new SetupError(`The database in DATABASE_URL cannot be opened: ${errorText(error)}`);
  });
  try {
    // Drizzle's migrator takes no lock, and several servers may start together.
    await client.query("select pg_advisory_lock(hashtext('rackwalk migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: 'migrations' });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
