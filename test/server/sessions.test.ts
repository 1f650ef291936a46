import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { sessions, signInCodes } from '../../server/db/schema/accounts';
import { signToken } from '../../server/lib/tokens';
import { cleanUp } from '../../server/services/cleanUp';
import { apiClient, startTestServer, type TestServer } from '../support/testServer';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const signedIn = async () => (await server.createOrganization()).admin;
const refresh = (refreshToken: string) => server.post('/auth/refresh', { refreshToken });
const statusWith = async (token?: string) => (await apiClient(server.url, token).get('/me')).status;

describe('an access token', () => {
  it('lasts 15 minutes, and a refresh gives a new one', async () => {
    const { accessToken, refreshToken } = await signedIn();

    server.advanceClock(14 * MINUTE);
    expect(await statusWith(accessToken)).toBe(200);
    server.advanceClock(MINUTE);
    expect(await statusWith(accessToken)).toBe(401);
    expect(await statusWith((await refresh(refreshToken)).body.accessToken)).toBe(200);
  });

  it("must be there, whole, and signed with this server's secret", async () => {
    const { accessToken } = await signedIn();
    const [{ id: sid }] = await server.db.select().from(sessions);
    const settings = { ...server.context.settings, TOKEN_SECRET: 'x'.repeat(32) };
    const foreign = await signToken({ ...server.context, settings }, 'access', { sid, exp: 9e9 });

    for (const token of [undefined, 'nonsense', accessToken.slice(0, -5), foreign]) {
      expect(await statusWith(token)).toBe(401);
    }
  });

  it('cannot stand in for a refresh token, nor the other way round', async () => {
    const { accessToken, refreshToken } = await signedIn();

    expect((await refresh(accessToken)).status).toBe(401);
    expect(await statusWith(refreshToken)).toBe(401);
  });
});

describe('a refresh token', () => {
  it('works until its successor is used, so a lost reply signs nobody out', async () => {
    const { refreshToken: first } = await signedIn();
    await refresh(first);

    const second = (await refresh(first)).body.refreshToken;
    const third = (await refresh(second)).body.refreshToken;
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(200);
  });

  it('gives requests that arrive together successors that all work', async () => {
    const { refreshToken } = await signedIn();

    for (const { body } of await Promise.all([1, 2, 3].map(() => refresh(refreshToken)))) {
      expect((await refresh(body.refreshToken)).status).toBe(200);
    }
  });

  it('expires after 90 days without use', async () => {
    let { refreshToken } = await signedIn();
    for (let quarter = 0; quarter < 2; quarter++) {
      server.advanceClock(89 * DAY);
      const reply = await refresh(refreshToken);
      expect(reply.status).toBe(200);
      refreshToken = reply.body.refreshToken;
    }

    server.advanceClock(91 * DAY);
    expect((await refresh(refreshToken)).body.error.code).toBe('unauthorized');
  });

  it('works with an inactive subscription, and reports it', async () => {
    const { admin, setSubscription } = await server.createOrganization();
    await setSubscription('inactive');

    expect((await refresh(admin.refreshToken)).body.subscriptionStatus).toBe('inactive');
    expect((await admin.get('/me')).body.organization.subscriptionStatus).toBe('inactive');
  });
});

describe('signing out', () => {
  it("ends both of this device's tokens and no other device's", async () => {
    const tablet = await signedIn();
    const phone = await server.signIn(tablet.user);

    await server.post('/auth/logout', { refreshToken: tablet.refreshToken });
    expect(await statusWith(tablet.accessToken)).toBe(401);
    expect((await refresh(tablet.refreshToken)).status).toBe(401);
    expect(await statusWith(phone.accessToken)).toBe(200);
  });

  it('works with the access token alone, and can be repeated', async () => {
    const user = await signedIn();

    expect((await user.post('/auth/logout')).status).toBe(200);
    expect((await refresh(user.refreshToken)).status).toBe(401);
    expect((await user.post('/auth/logout')).status).toBe(200);
  });
});

it('cleans up expired sessions and codes, and keeps the live ones', async () => {
  const { user } = await signedIn();
  await server.post('/auth/code/request', { email: user.email });
  server.advanceClock(91 * DAY);
  const live = await server.signIn(user);
  await server.post('/auth/code/request', { email: user.email });

  await cleanUp(server.context);
  expect([await server.db.$count(sessions), await server.db.$count(signInCodes)]).toEqual([1, 1]);
  expect(await statusWith(live.accessToken)).toBe(200);
});
