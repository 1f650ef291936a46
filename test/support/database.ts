import { randomBytes } from 'node:crypto';

import { createDatabase, databaseUrl, dropDatabase } from '../../dev/postgres';

/** An empty database. The server and the operator command migrate it as they start. */
export async function createTestDatabase() {
  const name = `rackwalk_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { name, url: databaseUrl(name), drop: () => dropDatabase(name) };
}
