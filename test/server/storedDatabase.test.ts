import { readFile } from 'node:fs/promises';
import { afterAll, describe, expect, it } from 'vitest';

import { absentSite } from '@shared/rules/siteData';
import { withChanges } from '@shared/rules/siteDraft';

import { latestSignInCode } from '../../dev/mailCatcher';
import { openDatabase } from '../../server/db/connection';
import { ENTITIES } from '../../server/db/records';
import expected from '../fixtures/server-1.0/expected.json';
import { createTestDatabase } from '../support/database';
import { change } from '../support/intents';
import { download, pullPage, verdicts } from '../support/syncApi';
import { apiClient, startTestServer } from '../support/testServer';

const FIXTURE = 'test/fixtures/server-1.0';

const database = await createTestDatabase();
const loader = openDatabase(database.url).$client;
await loader.query(await readFile(`${FIXTURE}/database.sql`, 'utf8'));
await loader.end();
const server = await startTestServer({
  settings: { DATABASE_URL: database.url, PHOTO_DIR: `${FIXTURE}/photos` },
});
afterAll(() => server.stop().then(database.drop));

describe('what version 1.0 stored, once migrated,', async () => {
  const { email } = expected.user;
  await server.post('/auth/code/request', { email });
  const code = latestSignInCode(server.mails, email);
  const { user, accessToken } = (await server.post('/auth/code/verify', { email, code })).body;
  const device = apiClient(server.url, accessToken);
  const siteId = expected.sites[0].id;

  it('still has its users, sites and photos', async () => {
    expect(user).toMatchObject(expected.user);
    expect((await device.get('/sites')).body.sites).toMatchObject(expected.sites);
    for (const size of ['full', 'thumb']) {
      expect((await device.get(`/photos/${expected.photoKey}?size=${size}`)).status).toBe(200);
    }
  });

  it('gives every kind of record whole, to an old cursor and to a download', async () => {
    const { changes } = await pullPage(device, expected.firstCursor);
    expect(new Set(changes.map(({ entity }) => entity))).toEqual(new Set(ENTITIES));
    expect(new Set(changes)).toEqual(new Set(expected.changes));
    expect((await download(device, siteId)).data).toEqual(withChanges(absentSite(siteId), changes));
  });

  it('remembers which operations it applied, and who last set each field', async () => {
    const { appliedOperation } = expected;
    const unaware = change('deficiency', appliedOperation.entityId, { recommendedAction: 'Watch' });
    expect(await verdicts(device, [unaware])).toEqual(['conflict']);
    const before = await download(device, siteId);
    expect(await verdicts(device, [appliedOperation])).toEqual(['applied']);
    expect(await download(device, siteId)).toEqual(before);
  });
});
