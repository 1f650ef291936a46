import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from '../support/database';
import { newDeficiency, newPhoto } from '../support/intents';
import {
  bodyOf,
  createWarehouse,
  download,
  photoForm,
  plainImage,
  pullPage,
  pullPath,
  pushAll,
} from '../support/syncApi';
import { apiClient, startTestServer } from '../support/testServer';

async function followManual(heading, settings) {
  const manual = await readFile('docs/backup.md', 'utf8');
  const [, commands] = /```sh\n(.*?)```/s.exec(manual.split(`## ${heading}\n`)[1]);
  await promisify(execFile)('sh', ['-ec', commands], { env: { ...process.env, ...settings } });
}

it('restores what was backed up as the manual says, and devices that are ahead notice', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'rackwalk backup '));
  const [original, empty] = [await startTestServer(), await createTestDatabase()];
  onTestFinished(() =>
    Promise.all([original.stop(), empty.drop(), rm(folder, { recursive: true })]),
  );
  const { DATABASE_URL, PHOTO_DIR, TOKEN_SECRET, PUBLIC_URL } = original.context.settings;
  const BACKUP_DIR = join(folder, 'backup');

  const { inspector, siteId, bay } = await createWarehouse(original);
  const [early, late, later] = [1, 2, 3].map((index) => newDeficiency(siteId, bay(index)));
  const photo = newPhoto(early.entityId);
  await pushAll(inspector, [early, photo]);
  await inspector.post('/photos', photoForm(photo, await plainImage().toBuffer()));
  const atBackup = await download(inspector, siteId);
  await followManual('Back up', { DATABASE_URL, PHOTO_DIR, BACKUP_DIR });
  await pushAll(inspector, [late]);
  const ahead = await download(inspector, siteId);

  const newHome = { DATABASE_URL: empty.url, PHOTO_DIR: join(folder, 'photos') };
  await followManual('Restore', { ...newHome, BACKUP_DIR });
  const restored = await startTestServer({ settings: { ...newHome, TOKEN_SECRET, PUBLIC_URL } });
  onTestFinished(() => restored.stop());
  const device = apiClient(restored.url, inspector.accessToken);

  expect(await download(device, siteId)).toEqual(atBackup);
  for (const path of [`/photos/${photo.entityId}`, `/photos/${photo.entityId}?size=thumb`]) {
    expect(bodyOf(await device.get(path))).toEqual(bodyOf(await inspector.get(path)));
  }

  // This brings the count of changes back to where the device that is ahead has it.
  await pushAll(device, [later]);
  expect((await device.get(pullPath(ahead.cursor))).body.error.code).toBe('cursor_unknown');
  await pushAll(device, [early, late]);
  const { changes } = await pullPage(device, atBackup.cursor);
  expect(new Set(changes.map(({ record }) => record.id))).toEqual(
    new Set([later.entityId, late.entityId]),
  );
});
