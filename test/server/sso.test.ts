import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { startSsoProvider, type SsoAccount, type SsoProvider } from '../../dev/ssoProvider';
import { ssoCodes } from '../../server/db/schema/accounts';
import { cleanUp } from '../../server/services/cleanUp';
import {
  startTestServer,
  uniqueEmail,
  type TestOrganization,
  type TestServer,
} from '../support/testServer';

const STATE = 'a&b=c #1';
const accounts: SsoAccount[] = [];
const logLines: string[] = [];
let provider: SsoProvider;
let server: TestServer;
let organization: TestOrganization;

beforeAll(async () => {
  server = await startTestServer({
    onLogLine: (line) => logLines.push(line),
    async settings(url) {
      provider = await startSsoProvider(url, accounts);
      return provider.settings;
    },
  });
  organization = await server.createOrganization();
});
afterAll(() => Promise.all([server.stop(), provider.stop()]));

function addAccount(email: string, fields: Partial<SsoAccount> = {}) {
  const name = `Account ${accounts.length}`;
  accounts.push({ name, email, about: '', ...fields });
  return name;
}

async function invitedAccount() {
  const { user } = await organization.addUser('inspector');
  return { user, account: addAccount(user.email.toUpperCase()) };
}

async function appRequest(changes = {}) {
  const codeVerifier = randomPKCECodeVerifier();
  const query = new URLSearchParams({
    redirect_uri: 'rackwalk://sso',
    state: STATE,
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    ...changes,
  });
  return { path: `/auth/sso/start?${query}`, codeVerifier };
}

/** Does what the app and its browser do, up to the return address. */
async function roundTrip(account: string, returnAddress = 'rackwalk://sso') {
  const { path, codeVerifier } = await appRequest({ redirect_uri: returnAddress });
  const cookies: string[] = [];
  const visited: URL[] = [];
  let url = new URL(path, server.url);
  while (!url.href.startsWith(returnAddress)) {
    visited.push(url);
    const isLoginPage = url.pathname.startsWith('/interaction/');
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { Cookie: cookies.join('; ') },
      ...(isLoginPage && { method: 'POST', body: new URLSearchParams({ account }) }),
    });
    expect(response.headers.has('Location'), await response.text()).toBe(true);
    cookies.unshift(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    url = new URL(response.headers.get('Location')!, url);
  }
  const returned = Object.fromEntries(url.searchParams);
  const finish = (changes = {}) =>
    server.post('/auth/sso/finish', { code: returned.code, codeVerifier, ...changes });
  return { returned, visited, finish };
}

const returnedBy = ({ headers }: { headers: Headers }) =>
  Object.fromEntries(new URL(headers.get('Location')!).searchParams);

describe('single sign-on', () => {
  it('is offered when an issuer is set', async () => {
    expect((await server.get('/auth/methods')).body).toEqual({ sso: true });
  });

  it('signs an invited user in, on a device and in a browser', async () => {
    const { user, account } = await invitedAccount();

    for (const returnAddress of ['rackwalk://sso', `${server.url}/app/sso`]) {
      const { returned, finish } = await roundTrip(account, returnAddress);
      expect(returned).toEqual({ state: STATE, code: expect.any(String) });
      const { accessToken } = (await finish()).body;
      const me = await server.get('/me', { Authorization: `Bearer ${accessToken}` });
      expect(me.body.user).toEqual(user);
    }
  });

  it("keeps its own and the provider's codes out of the log", async () => {
    const { returned, visited } = await roundTrip((await invitedAccount()).account);

    expect(logLines.join()).toContain('/auth/sso/callback');
    expect(logLines.join()).not.toContain(returned.code);
    expect(logLines.join()).not.toContain(visited.at(-1)!.searchParams.get('code'));
  });

  it('takes a code once, from the app that started, within two minutes', async () => {
    const { account } = await invitedAccount();
    const [used, intercepted, late] = await Promise.all([1, 2, 3].map(() => roundTrip(account)));

    expect((await used.finish()).status).toBe(200);
    expect((await used.finish()).body.error.code).toBe('sso_failed');
    const byAnotherApp = await intercepted.finish({ codeVerifier: randomPKCECodeVerifier() });
    expect(byAnotherApp.body.error.code).toBe('sso_failed');
    server.advanceClock(2 * 60_000);
    expect((await late.finish()).body.error.code).toBe('sso_failed');
  });

  it('cleans up a code that the app never used', async () => {
    await roundTrip((await invitedAccount()).account);
    await cleanUp(server.context);
    expect(await server.db.$count(ssoCodes)).toBeGreaterThan(0);

    server.advanceClock(2 * 60_000);
    await cleanUp(server.context);
    expect(await server.db.$count(ssoCodes)).toBe(0);
  });

  it("refuses the provider's answer a second time", async () => {
    const { visited } = await roundTrip((await invitedAccount()).account);
    const { pathname, search } = visited.at(-1)!;

    const again = await server.get(pathname + search);
    expect(returnedBy(again)).toEqual({ state: STATE, error: 'sso_failed' });
  });

  it('turns away strangers, disabled users and unverified emails', async () => {
    const disabled = await invitedAccount();
    await organization.admin.patch(`/users/${disabled.user.id}`, { disabled: true });
    const unverified = addAccount(organization.admin.user.email, { isEmailVerified: false });

    for (const account of [addAccount(uniqueEmail('stranger')), disabled.account, unverified]) {
      const { returned } = await roundTrip(account);
      expect(returned).toEqual({ state: STATE, error: 'sso_not_invited' });
    }
  });

  it('turns away a second account with the same email, until an admin resets the user', async () => {
    const { user, account } = await invitedAccount();
    await roundTrip(account);
    const namesake = addAccount(user.email);
    expect((await roundTrip(namesake)).returned.error).toBe('sso_not_invited');

    await organization.admin.patch(`/users/${user.id}`, { disabled: true });
    await organization.admin.patch(`/users/${user.id}`, { disabled: false });
    expect((await (await roundTrip(namesake)).finish()).body.user.id).toBe(user.id);
  });

  it('tells the app when the user declines at the provider', async () => {
    const { state } = returnedBy(await server.get((await appRequest()).path));
    const iss = provider.settings.OIDC_ISSUER;
    const answer = new URLSearchParams({ state, iss, error: 'access_denied' });

    const reply = await server.get(`/auth/sso/callback?${answer}`);
    expect(returnedBy(reply)).toEqual({ state: STATE, error: 'sso_failed' });
  });

  it('sends the browser to no address that is not on its list', async () => {
    const addresses = [
      'https://elsewhere.invalid/app/sso',
      `${server.url}/app/sso/x`,
      'other://sso',
    ];
    for (const redirect_uri of addresses) {
      const reply = await server.get((await appRequest({ redirect_uri })).path);
      expect([reply.status, reply.headers.get('Location')]).toEqual([400, null]);
    }
    const unasked = await server.get('/auth/sso/callback?code=x&state=y');
    expect([unasked.status, unasked.headers.get('Location')]).toEqual([400, null]);
  });

  it('requires a hashed challenge', async () => {
    const { path } = await appRequest({ code_challenge_method: 'plain' });

    expect((await server.get(path)).status).toBe(400);
  });

  it('starts with the provider down, and tells the app', async () => {
    const stopped = await startSsoProvider(server.url, []);
    const other = await startTestServer({ settings: stopped.settings });
    onTestFinished(() => other.stop());
    await stopped.stop();

    const reply = await other.get((await appRequest()).path);
    expect(returnedBy(reply)).toEqual({ state: STATE, error: 'sso_failed' });
  });

  it('is not offered without an issuer', async () => {
    const plain = await startTestServer();
    onTestFinished(() => plain.stop());

    expect((await plain.get('/auth/methods')).body).toEqual({ sso: false });
    expect((await plain.get((await appRequest()).path)).status).toBe(404);
  });
});
