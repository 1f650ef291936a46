import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';

import { createDatabase, databaseExists, databaseUrl, dropDatabase } from './postgres';

export interface SampleData {
  settings: Record<'DATABASE_URL' | 'PHOTO_DIR' | 'TOKEN_SECRET', string>;
  isSeeded: boolean;
  markSeeded(): Promise<void>;
}

/**
 * A folder and the database that goes with it. Unless both are there and the seed ran to its end,
 * both start afresh.
 */
export async function openSampleData(folder: string): Promise<SampleData> {
  // Named after the folder, so that two checkouts never share a database.
  const folderHash = createHash('sha256').update(resolve(folder)).digest('hex');
  const database = `rackwalk_dev_${folderHash.slice(0, 8)}`;
  const photoDir = join(folder, 'photos');
  const secretFile = join(folder, 'token-secret');
  const seededMark = join(folder, 'seeded');

  const isSeeded = (await databaseExists(database)) && existsSync(seededMark);
  if (!isSeeded) {
    for (const path of [seededMark, photoDir]) await rm(path, { recursive: true, force: true });
    await dropDatabase(database);
    await createDatabase(database);
    await mkdir(folder, { recursive: true });
    await writeFile(secretFile, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return {
    settings: {
      DATABASE_URL: databaseUrl(database),
      PHOTO_DIR: photoDir,
      TOKEN_SECRET: await readFile(secretFile, 'utf8'),
    },
    isSeeded,
    markSeeded: () => writeFile(seededMark, `${database}\n`),
  };
}
