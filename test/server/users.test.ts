import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { latestSignInCode, startMailCatcher, type MailCatcher } from '../../dev/mailCatcher';
import { newSite } from '../support/intents';
import {
  startTestServer,
  uniqueEmail,
  type TestServer,
  type TestUser,
} from '../support/testServer';

let catcher: MailCatcher;
let server: TestServer;

beforeAll(async () => {
  catcher = await startMailCatcher();
  server = await startTestServer({ settings: { SMTP_URL: catcher.smtpUrl } });
});
afterAll(() => Promise.all([server.stop(), catcher.stop()]));

const invite = (by: TestUser, fields = {}) =>
  by.post('/users', { email: uniqueEmail('new'), name: 'Zoë', role: 'inspector', ...fields });
const edit = (by: TestUser, whom: TestUser, fields: object) =>
  by.patch(`/users/${whom.user.id}`, fields);

async function createSite(admin: TestUser) {
  const site = newSite();
  await admin.post('/sync/push', [site]);
  return site.entityId;
}

describe('an invitation', () => {
  it('arrives over SMTP, and lets the new user sign in', async () => {
    const { admin } = await server.createOrganization();
    const email = uniqueEmail('zoe');
    const siteId = await createSite(admin);

    const reply = await invite(admin, {
      email: ` ${email.toUpperCase()} `,
      siteIds: [siteId, siteId],
    });
    expect(reply.body.user).toMatchObject({ email, siteIds: [siteId], disabled: false });
    expect(catcher.mails.at(-1)).toMatchObject({
      to: email,
      text: expect.stringContaining(server.url),
    });

    await server.post('/auth/code/request', { email });
    const code = latestSignInCode(catcher.mails, email);
    const signedIn = await server.post('/auth/code/verify', { email, code });
    expect(signedIn.body.user).toEqual(reply.body.user);
  });

  it('keeps a name as text', async () => {
    const { admin } = await server.createOrganization();
    const before = catcher.mails.length;

    await invite(admin, { name: '<b>Zoë</b>\u0000\r\nBcc: other@example.com' });
    expect(catcher.mails).toHaveLength(before + 1);
    expect(catcher.mails[before].text).toContain('Hello <b>Zoë</b>\nBcc: other@example.com,');
  });

  it('is refused for an email that anyone has, in any case', async () => {
    const { admin } = await server.createOrganization();
    const { admin: other } = await server.createOrganization();

    const reply = await invite(admin, { email: other.user.email.toUpperCase() });
    expect([reply.status, reply.body.error.code]).toEqual([409, 'email_taken']);
    expect((await edit(admin, admin, { email: other.user.email })).status).toBe(409);
  });
});

describe('managing users', () => {
  it.each(['inspector', 'manager'] as const)('is closed to the role %s', async (role) => {
    const user = await (await server.createOrganization()).addUser(role);

    const replies = [user.get('/users'), invite(user), edit(user, user, { role: 'admin' })];
    for (const { body } of await Promise.all(replies)) expect(body.error.code).toBe('forbidden');
  });

  it('needs an active subscription', async () => {
    const { admin, setSubscription } = await server.createOrganization();
    await setSubscription('inactive');

    expect((await admin.get('/users')).body.error).toEqual({
      code: 'subscription_inactive',
      message: "Your organization's subscription is inactive",
    });
  });

  it("stays inside the admin's organization", async () => {
    const { admin } = await server.createOrganization();
    const other = await server.createOrganization();

    expect((await edit(admin, other.admin, { name: 'Renamed' })).status).toBe(404);
    await edit(admin, admin, { orgId: other.id, id: other.admin.user.id });
    expect((await admin.get('/users')).body.users).toEqual([admin.user]);
  });

  it("assigns only the organization's own sites", async () => {
    const { admin, addUser } = await server.createOrganization();
    const inspector = await addUser('inspector');
    const foreignSite = await createSite((await server.createOrganization()).admin);

    for (const siteId of [foreignSite, randomUUID()]) {
      const refusal = { status: 400, body: { error: { code: 'site_unknown' } } };
      expect(await invite(admin, { siteIds: [siteId] })).toMatchObject(refusal);
      expect(await edit(admin, inspector, { siteIds: [siteId] })).toMatchObject(refusal);
    }
  });

  it('changes only the given fields, with effect on the next request', async () => {
    const { admin, addUser } = await server.createOrganization();
    const promoted = await addUser('inspector', { siteIds: [await createSite(admin)] });

    await edit(admin, promoted, { role: 'admin' });
    expect((await promoted.get('/me')).body.user).toEqual({ ...promoted.user, role: 'admin' });
    expect((await promoted.get('/users')).status).toBe(200);
  });

  it('signs a disabled user out for good', async () => {
    const { admin, addUser } = await server.createOrganization();
    const leaver = await addUser('manager');

    await edit(admin, leaver, { disabled: true });
    expect((await leaver.get('/me')).status).toBe(401);
    await edit(admin, leaver, { disabled: false });
    const { refreshToken } = leaver;
    expect((await server.post('/auth/refresh', { refreshToken })).status).toBe(401);
  });
});

describe('the last admin', () => {
  it.each([{ role: 'manager' }, { disabled: true }])('cannot be given %o', async (fields) => {
    const { admin, addUser } = await server.createOrganization();
    await edit(admin, await addUser('admin'), { disabled: true });

    expect((await edit(admin, admin, fields)).body.error.code).toBe('last_admin');
    expect((await admin.get('/me')).body.user).toEqual(admin.user);
  });

  it('remains when two admins step down at once', async () => {
    for (let round = 0; round < 10; round++) {
      const { admin, addUser } = await server.createOrganization();
      const both = [admin, await addUser('admin')];

      const replies = await Promise.all(both.map((one) => edit(one, one, { role: 'manager' })));
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    }
  });
});
