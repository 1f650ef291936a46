import { sql } from 'drizzle-orm';

import { inTransaction, type Database, type Queries } from './connection';

const ONE_SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

type Read<Result> = (snapshot: Queries) => Promise<Result>;

/** Runs a read of the same snapshot on a connection of its own. */
export type Beside = <Result>(read: Read<Result>) => Promise<Result>;

/** Shows `work` the database at one moment, however many connections it reads on. */
export function inSnapshot<Result>(
  db: Database,
  work: (snapshot: Queries, beside: Beside) => Promise<Result>,
): Promise<Result> {
  const begin: Beside = (read) => inTransaction(db, read, ONE_SNAPSHOT);
  return begin(async (first) => {
    const { rows } = await first.execute(sql`select pg_export_snapshot() as id`);
    const adopt = sql`set transaction snapshot ${rows[0]!.id}`.inlineParams();
    return work(first, (read) =>
      begin(async (other) => {
        await other.execute(adopt);
        return read(other);
      }),
    );
  });
}
