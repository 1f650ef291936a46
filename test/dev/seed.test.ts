import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { STATUSES } from '@shared/schema/deficiency';

import { dropDatabase } from '../../dev/postgres';
import { openSampleData, type SampleData } from '../../dev/sampleData';
import { seed } from '../../dev/seed';
import { TEST_LOGINS } from '../../dev/seed/logins';
import { openDatabase } from '../../server/db/connection';
import { deficiencies, photos } from '../../server/db/schema/deficiencies';
import { findEnabledUser } from '../../server/services/users';
import { startTestServer, type TestServer } from '../support/testServer';

describe('the sample warehouses', () => {
  let server: TestServer;
  const signIn = async ({ email }) => server.signIn((await findEnabledUser(server.db, email))!);
  const sitesReplyTo = async (login) => (await (await signIn(login)).get('/sites')).body;

  beforeAll(async () => {
    server = await startTestServer();
    await seed(server.context);
  }, 300_000);
  afterAll(() => server.stop());

  it('give each test login what its description promises', async () => {
    expect((await sitesReplyTo(TEST_LOGINS.inspector)).sites).toHaveLength(2);
    expect((await sitesReplyTo(TEST_LOGINS.manager)).sites).toHaveLength(3);
    expect((await sitesReplyTo(TEST_LOGINS.admin)).sites).toHaveLength(3);
    expect((await sitesReplyTo(TEST_LOGINS.newAdmin)).sites).toEqual([]);
    expect((await sitesReplyTo(TEST_LOGINS.inactive)).error.code).toBe('subscription_inactive');
  });

  it('have findings of every status, and unresolved ones of every priority', async () => {
    const found = await server.db
      .selectDistinct({ status: deficiencies.status })
      .from(deficiencies);
    expect(new Set(found.map(({ status }) => status))).toEqual(new Set(STATUSES));

    const { sites } = await sitesReplyTo(TEST_LOGINS.manager);
    const { high, medium, low } = sites.find(({ city }) => city === 'Columbus').openCounts;
    expect(high).toBeGreaterThan(0);
    expect(medium).toBeGreaterThan(high);
    expect(low).toBeGreaterThan(medium);
  });

  it('have a picture for every photo', async () => {
    const keys = (await server.db.select().from(photos)).map(({ remoteKey }) => remoteKey);
    expect(keys).not.toContain(null);

    const { body } = await (await signIn(TEST_LOGINS.manager)).get(`/photos/${keys[0]}`);
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 800 });
  });
});

describe('the dev database', () => {
  const dropDatabaseOf = ({ settings }: SampleData) =>
    dropDatabase(new URL(settings.DATABASE_URL).pathname.slice(1));

  async function query({ settings }: SampleData, statement: string) {
    const db = openDatabase(settings.DATABASE_URL);
    return (await db.execute(statement).finally(() => db.$client.end())).rows;
  }
  const holdsWork = async (data: SampleData) =>
    (await query(data, "select from pg_tables where tablename = 'work'")).length > 0;

  async function firstRun() {
    const folder = await mkdtemp(join(tmpdir(), 'rackwalk-data-'));
    const data = await openSampleData(folder);
    onTestFinished(async () => {
      await Promise.all([dropDatabaseOf(data), rm(folder, { recursive: true })]);
    });
    await query(data, 'create table work ()');
    return { data, restart: () => openSampleData(folder) };
  }

  it('survives a restart, with its sign-ins', async () => {
    const { data, restart } = await firstRun();
    await data.markSeeded();

    expect(await restart()).toMatchObject({ isSeeded: true, settings: data.settings });
    expect(await holdsWork(data)).toBe(true);
  });

  it('starts afresh after an interrupted seed', async () => {
    const { data, restart } = await firstRun();

    expect((await restart()).isSeeded).toBe(false);
    expect(await holdsWork(data)).toBe(false);
  });

  it('no longer counts as seeded once it was dropped', async () => {
    const { data, restart } = await firstRun();
    await data.markSeeded();
    await dropDatabaseOf(data);

    await restart();
    expect((await restart()).isSeeded).toBe(false);
  });
});
