import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Invitation, Role, Subscription, User } from '@shared/schema/accounts';

import { createApp } from '../../server/app';
import type { ServerContext } from '../../server/context';
import { listen, stopListening } from '../../server/lib/listen';
import { createLog } from '../../server/lib/log';
import type { Mail } from '../../server/lib/mailer';
import { createOrganization, setSubscription } from '../../server/services/organizations';
import { startSession } from '../../server/services/sessions';
import { createUser } from '../../server/services/users';
import { readSettings } from '../../server/settings';
import { openContext } from '../../server/start';
import { createTestDatabase } from './database';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestOrganization = Awaited<ReturnType<TestServer['createOrganization']>>;
export type TestUser = TestOrganization['admin'];

interface Options {
  /** Settings by their variable names. With `SMTP_URL`, mail really goes there. */
  settings?: Record<string, string> | ((serverUrl: string) => Promise<Record<string, string>>);
  /** The server's clock, in milliseconds. */
  now?: () => number;
  onLogLine?: (line: string) => void;
}

export const uniqueEmail = (name: string) =>
  `${name}-${randomBytes(4).toString('hex')}@example.com`;

/** Calls the API. `body` is the parsed JSON, or a Buffer when the reply is something else. */
export function apiClient(serverUrl: string, accessToken?: string) {
  async function send(method: string, path: string, body?: unknown, headers = {}) {
    const isForm = body instanceof FormData;
    const isRaw = isForm || body instanceof Uint8Array;
    const response = await fetch(serverUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && !isForm && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isRaw ? (body as BodyInit) : JSON.stringify(body),
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  return {
    send,
    get: (path: string, headers = {}) => send('GET', path, undefined, headers),
    post: (path: string, body?: unknown, headers = {}) => send('POST', path, body, headers),
    patch: (path: string, body?: unknown, headers = {}) => send('PATCH', path, body, headers),
  };
}

/** The real server in this process, on a free port, with its own database and photo folder. */
export async function startTestServer({ settings, now = Date.now, onLogLine }: Options = {}) {
  const database = await createTestDatabase();
  const photoDir = await mkdtemp(join(tmpdir(), 'rackwalk-photos-'));
  const http = createServer({ keepAliveTimeout: 600_000 });
  const url = `http://127.0.0.1:${await listen(http)}`;
  const given = typeof settings === 'function' ? await settings(url) : settings;

  const real = await openContext(
    readSettings({
      DATABASE_URL: database.url,
      PUBLIC_URL: url,
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'Rackwalk <racks@example.com>',
      PHOTO_DIR: photoDir,
      ...given,
    }),
    createLog({ write: onLogLine ?? printInternalErrors }),
  );
  const mails: Mail[] = [];
  const keepMail = { send: async (mail: Mail) => void mails.push(mail), check: async () => {} };
  let skippedMs = 0;
  const context: ServerContext = {
    ...real,
    mailer: given?.SMTP_URL ? real.mailer : keepMail,
    now: () => new Date(now() + skippedMs),
  };
  http.on('request', createApp(context));

  async function signIn(user: User) {
    const session = await startSession(context, user.id);
    return { ...session, ...apiClient(url, session.accessToken) };
  }

  return {
    ...apiClient(url),
    url,
    context,
    db: context.db,
    database,
    mails,
    signIn,
    advanceClock(ms: number) {
      skippedMs += ms;
    },
    async createOrganization(name = 'Test Logistics') {
      const firstAdmin = { email: uniqueEmail('admin'), name: 'First admin' };
      const admin = await createOrganization(context.db, name, firstAdmin);
      return {
        id: admin.orgId,
        admin: await signIn(admin),
        async addUser(role: Role, fields: Partial<Invitation> = {}) {
          const invitation = { email: uniqueEmail(role), name: `Test ${role}`, role, ...fields };
          return signIn(await createUser(context.db, admin.orgId, invitation));
        },
        setSubscription: (status: Subscription) => setSubscription(context.db, admin.orgId, status),
      };
    },
    async stop() {
      await stopListening(http, 0);
      await context.db.$client.end();
      await Promise.all([database.drop(), rm(photoDir, { recursive: true, force: true })]);
    },
  };
}

function printInternalErrors(line: string) {
  if (line.includes('"statusCode":500')) console.error(JSON.parse(line).err.stack);
}
