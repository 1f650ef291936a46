import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { latestSignInCode } from '../../dev/mailCatcher';
import { databaseUrl } from '../../dev/postgres';
import { openDatabase } from '../../server/db/connection';
import { migrateDatabase } from '../../server/db/migrate';
import { startCommand } from '../support/command';
import { createTestDatabase } from '../support/database';
import { siblingSettings } from '../support/serverProcess';
import { apiClient, startTestServer, type TestServer } from '../support/testServer';

let first: TestServer;

beforeAll(async () => {
  first = await startTestServer();
});
afterAll(() => first.stop());

describe('the server process', () => {
  function startSecond(changes = {}) {
    return startCommand(['server/index.ts'], {
      ...siblingSettings(first.context.settings),
      ...changes,
    });
  }
  const urlOf = async (server: ReturnType<typeof startSecond>) =>
    `http://127.0.0.1:${(await server.printed(/"port":(\d+).*"listening"/))[1]}`;

  it('accepts a sign-in made on another server', async () => {
    const { admin } = await first.createOrganization();

    const me = await apiClient(await urlOf(startSecond()), admin.accessToken).get('/me');
    expect(me.body.user).toEqual(admin.user);
  });

  it('finishes a request in flight when told to stop, and takes no new one', async () => {
    const { refreshToken } = (await first.createOrganization()).admin;
    const server = startSecond();
    const url = await urlOf(server);
    const inFlight = request(`${url}/auth/refresh`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(inFlight, 'continue');

    server.signal('SIGTERM');
    await server.printed(/"stopping"/);
    await expect(fetch(`${url}/health`)).rejects.toThrow();
    const [response] = await once(inFlight.end(JSON.stringify({ refreshToken })), 'response');
    expect(response.resume().statusCode).toBe(200);
    expect(await server.finished).toMatchObject({ status: 0 });
  });

  it.each([
    ['a missing setting', () => ({ TOKEN_SECRET: '' }), 'TOKEN_SECRET is not set'],
    ['a taken port', () => ({ PORT: new URL(first.url).port }), 'is taken'],
    ['an unusable photo folder', () => ({ PHOTO_DIR: 'package.json/photos' }), 'PHOTO_DIR'],
    [
      'no database',
      () => ({ DATABASE_URL: databaseUrl(`${first.database.name}_absent`) }),
      'DATABASE_URL',
    ],
  ])('names %s and exits, without a stack trace', async (_name, changes, message) => {
    const { status, stderr } = await startSecond(changes()).finished;

    expect([status, stderr]).toEqual([1, expect.stringContaining(message)]);
    expect(stderr).not.toContain('    at ');
  });
});

it('migrates once when several servers start together', async () => {
  const database = await createTestDatabase();
  const servers = [1, 2, 3, 4].map(() => openDatabase(database.url));
  onTestFinished(async () => {
    await Promise.all(servers.map((db) => db.$client.end()));
    await database.drop();
  });

  await Promise.all(servers.map(migrateDatabase));
  const { entries } = JSON.parse(await readFile('migrations/meta/_journal.json', 'utf8'));
  const { rows } = await servers[0].execute('select from drizzle.__drizzle_migrations');
  expect(rows).toHaveLength(entries.length);
});

describe('the operator command', () => {
  const operator = (line: string, DATABASE_URL = first.database.url) =>
    startCommand(['server/admin.ts', ...line.split(' ')], { DATABASE_URL }).finished;
  const createOrg = (name: string, email: string, url?: string) =>
    operator(`create-org --name ${name} --admin-email ${email} --admin-name Ada`, url);

  it('creates an organization whose admin can sign in, and sets its subscription', async () => {
    const orgId = (await createOrg('Acme', 'Ada@Example.com')).stdout.trim();
    await operator(`set-subscription --org ${orgId} --status Inactive`);

    const email = 'ada@example.com';
    await first.post('/auth/code/request', { email });
    const code = latestSignInCode(first.mails, email);
    expect((await first.post('/auth/code/verify', { email, code })).body).toMatchObject({
      user: { orgId, role: 'admin', name: 'Ada' },
      subscriptionStatus: 'inactive',
    });
  });

  it('works before the first server start, and leaves nothing when the email is taken', async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);

    const orgId = (await createOrg('First', 'ada@example.com', url)).stdout.trim();
    expect((await createOrg('Second', 'ada@example.com', url)).stderr).toContain('already has');
    expect((await operator('list-orgs', url)).stdout).toBe(`${orgId}\tactive\tFirst\n`);
  });

  it.each([
    ['make-org', 'Usage'],
    [
      'create-org --name Acme --admin-email nobody',
      '--admin-email: Invalid email address\n--admin-name: Required',
    ],
    ['list-orgs --all', "Unknown option '--all'"],
    [
      'set-subscription --org 00000000-0000-4000-8000-000000000000 --status active',
      'No organization',
    ],
  ])('explains what is wrong with "%s"', async (line, message) => {
    expect(await operator(line)).toEqual({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });
});
