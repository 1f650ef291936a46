import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { latestSignInCode, startMailCatcher, type MailCatcher } from '../../dev/mailCatcher';
import { cleanUp } from '../../server/services/cleanUp';
import { createTestDatabase } from '../support/database';
import { startDatabaseProxy, startTcpProxy, type TcpProxy } from '../support/tcpProxy';
import { startTestServer, uniqueEmail, type TestServer } from '../support/testServer';

const MORE_THAN_THE_POOL = 15;
const logLines: string[] = [];
let database: Awaited<ReturnType<typeof createTestDatabase>>;
let catcher: MailCatcher;
let postgres: TcpProxy & { url: string };
let smtp: TcpProxy;
let server: TestServer;

beforeAll(async () => {
  database = await createTestDatabase();
  catcher = await startMailCatcher();
  postgres = await startDatabaseProxy(database.url);
  smtp = await startTcpProxy({ host: '127.0.0.1', port: Number(new URL(catcher.smtpUrl).port) });
  server = await startTestServer({
    settings: { DATABASE_URL: postgres.url, SMTP_URL: `smtp://127.0.0.1:${smtp.port}` },
    onLogLine: (line) => logLines.push(line),
  });
});
afterEach(() => {
  postgres.recover();
  smtp.recover();
});
afterAll(async () => {
  for (const part of [server, postgres, smtp, catcher]) await part.stop();
  await database.drop();
});

describe('when the database goes away', () => {
  it('answers 503, signs nobody out, and carries on when it is back', async () => {
    const { admin } = await server.createOrganization();
    const ask = () =>
      Promise.all([
        server.get('/health'),
        admin.get('/me'),
        server.post('/auth/refresh', { refreshToken: admin.refreshToken }),
      ]);

    postgres.goDown();
    for (const { status, body } of [...(await ask()), ...(await ask())]) {
      expect([status, body.error.code]).toEqual([503, 'unavailable']);
    }
    postgres.recover();
    expect((await ask()).map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  it.each(['begin', 'update "users"', 'commit'])(
    'keeps neither the edit nor the connection of a transaction cut at %s',
    async (statement) => {
      const { admin } = await server.createOrganization();

      postgres.cutOn(statement);
      for (let attempt = 0; attempt < MORE_THAN_THE_POOL; attempt++) {
        const reply = await admin.patch(`/users/${admin.user.id}`, { name: 'Private name' });
        expect(reply.status).toBe(503);
      }
      postgres.recover();
      expect((await admin.get('/me')).body.user.name).toBe(admin.user.name);
      expect(server.db.$client.idleCount).toBe(server.db.$client.totalCount);
      expect(logLines.join()).not.toContain('Private name');
    },
  );

  it('logs a failed clean-up and keeps running', async () => {
    postgres.goDown();
    await cleanUp(server.context);

    expect(JSON.parse(logLines.at(-1)!).msg).toBe('clean-up failed');
  });
});

describe('when the mail server goes away', () => {
  it('says so for any address, and does not count the requests', async () => {
    const { email } = (await server.createOrganization()).admin.user;

    smtp.goDown();
    for (const address of [uniqueEmail('stranger'), ...Array(6).fill(email)]) {
      const { status, body } = await server.post('/auth/code/request', { email: address });
      expect([status, body.error.code]).toEqual([503, 'mail_unavailable']);
    }
    smtp.recover();
    expect((await server.post('/auth/code/request', { email })).status).toBe(202);
  });

  it('still takes a code that was mailed before', async () => {
    const { email } = (await server.createOrganization()).admin.user;
    await server.post('/auth/code/request', { email });

    smtp.goDown();
    await server.post('/auth/code/request', { email });
    const code = latestSignInCode(catcher.mails, email);
    expect((await server.post('/auth/code/verify', { email, code })).status).toBe(200);
  });

  it('lets the same invitation be sent again', async () => {
    const { admin } = await server.createOrganization();
    const invitation = { email: uniqueEmail('new'), name: 'Zoë', role: 'inspector' };

    smtp.goDown();
    expect((await admin.post('/users', invitation)).body.error.code).toBe('mail_unavailable');
    smtp.recover();
    expect((await admin.post('/users', invitation)).status).toBe(201);
    expect(catcher.mails.filter(({ to }) => to === invitation.email)).toHaveLength(1);
  });
});
