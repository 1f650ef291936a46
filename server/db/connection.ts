import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';

/** The pool or a transaction. Transactions begin with `inTransaction`. */
export type Queries = Omit<NodePgDatabase, 'transaction'>;
export type Database = Queries & { $client: Pool };

function queriesOver<Client extends Pool | PoolClient>(client: Client) {
  return drizzle({ client, casing: 'snake_case' });
}

export function openDatabase(url: string): Database {
  const pool = new Pool({
    connectionString: url,
    fallback_application_name: 'rackwalk',
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // Frees the locks of a server that was cut off in the middle of a transaction.
    idle_in_transaction_session_timeout: 120_000,
  });
  // A lost connection emits an error, which ends the process unless it is heard. Nothing more is
  // needed: a query in flight fails with the same error, and the pool opens a new connection.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return queriesOver(pool);
}

/** Given a pool, Drizzle never returns a connection whose BEGIN fails, so it is lent one here. */
export async function inTransaction<Result>(
  db: Database,
  work: (transaction: Queries) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    return await queriesOver(client).transaction(work, config);
  } finally {
    client.release();
  }
}
