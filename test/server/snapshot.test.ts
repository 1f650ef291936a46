import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';

import { openDatabase } from '../../server/db/connection';
import { inSnapshot } from '../../server/db/snapshot';
import { createTestDatabase } from '../support/database';

it('hides a later commit from every connection that reads a snapshot', async () => {
  const database = await createTestDatabase();
  const db = openDatabase(database.url);
  onTestFinished(() => db.$client.end().then(database.drop));
  await db.execute(sql`create table numbers as select 1 as number`);
  const count = async (reader) => (await reader.execute(sql`select from numbers`)).rowCount;

  const counts = await inSnapshot(db, async (snapshot, beside) => {
    await db.execute(sql`insert into numbers values (2)`);
    return Promise.all([count(snapshot), beside(count), beside(count), count(db)]);
  });
  expect(counts).toEqual([1, 1, 1, 2]);
});
