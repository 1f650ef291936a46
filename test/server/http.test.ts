import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { latestSignInCode } from '../../dev/mailCatcher';
import { apiClient, startTestServer, type TestServer, type TestUser } from '../support/testServer';

const HASH = '0123456789abcdef'.repeat(2);
const BUNDLE = `/_expo/static/js/web/index-${HASH}.js`;
const IMAGE = `/assets/back-icon.${HASH}@2x.png`;
const PAGE = '<!doctype html><title>Rackwalk</title>';
const WEB_FILES = { '/index.html': PAGE, '/sw.js': '', [BUNDLE]: 'x;'.repeat(5000), [IMAGE]: '' };
const OTHER_ORIGIN = 'http://localhost:8081';

const logLines: string[] = [];
let webDir: string;
let server: TestServer;
let admin: TestUser;

beforeAll(async () => {
  webDir = await mkdtemp(join(tmpdir(), '.rackwalk-web-'));
  for (const [path, content] of Object.entries(WEB_FILES)) {
    await mkdir(dirname(webDir + path), { recursive: true });
    await writeFile(webDir + path, content);
  }
  server = await startTestServer({
    settings: { WEB_DIR: webDir, EXTRA_WEB_ORIGINS: OTHER_ORIGIN },
    onLogLine: (line) => logLines.push(line),
  });
  ({ admin } = await server.createOrganization());
});
afterAll(() => Promise.all([server.stop(), rm(webDir, { recursive: true })]));

const headerOf = async (path: string, name: string, headers = {}) =>
  (await server.get(path, headers)).headers.get(name);

describe('the web app', () => {
  it.each(['/', '/app', '/app/', '/app/sites/1/layout'])('opens at %s', async (path) => {
    expect(String((await server.get(path)).body)).toBe(PAGE);
  });

  it('has only its hashed files cached for ever', async () => {
    for (const path of [BUNDLE, IMAGE]) {
      expect(await headerOf(path, 'Cache-Control')).toContain('immutable');
    }
    for (const path of ['/', '/index.html', '/app/sites', '/sw.js']) {
      expect(await headerOf(path, 'Cache-Control')).toBe('no-cache');
    }
    expect((await admin.get('/me')).headers.get('Cache-Control')).toBe('no-store');
  });

  it('is compressed', async () => {
    expect(await headerOf(BUNDLE, 'Content-Encoding', { 'Accept-Encoding': 'gzip' })).toBe('gzip');
  });

  it('may run only its own scripts and contact only its own server', async () => {
    const policy = (await headerOf('/', 'Content-Security-Policy'))!.split(';');

    expect(policy).toContain("default-src 'none'");
    expect(policy).toContain("script-src 'self'");
    expect(policy).toContain("connect-src 'self' blob: data:");
    expect(policy).toContain("frame-ancestors 'none'");
  });

  it('keeps its link to the SSO popup', async () => {
    expect(await headerOf('/app/sso', 'Cross-Origin-Opener-Policy')).toBeNull();
  });

  it('may call from a listed origin only', async () => {
    const allowed = (Origin: string) => headerOf('/me', 'Access-Control-Allow-Origin', { Origin });

    expect(await allowed(OTHER_ORIGIN)).toBe(OTHER_ORIGIN);
    expect(await allowed('https://elsewhere.invalid')).toBeNull();
  });
});

describe('a bad request', () => {
  it.each(['/nothing', '/auth/nothing', '/_expo/static/js/web/gone.js'])(
    'for %s gets a 404 in JSON',
    async (path) => {
      const { status, body } = await server.get(path);
      expect([status, body.error.code]).toEqual([404, 'not_found']);
    },
  );

  it.each([
    ['broken JSON', Buffer.from('{"email":'), {}],
    ['no body', undefined, {}],
    ['a form', Buffer.from('email=a@example.com'), { 'Content-Type': 'text/plain' }],
    ['an unknown charset', Buffer.from('{}'), { 'Content-Type': 'application/json; charset=x' }],
    ['broken gzip', Buffer.from('{}'), { 'Content-Encoding': 'gzip' }],
  ])('with %s gets a 400', async (_name, body, headers) => {
    const reply = await server.post('/auth/code/request', body, headers);
    expect([reply.status, reply.body.error.code]).toEqual([400, 'invalid_request']);
  });

  it('with a broken escape in its path gets a 400', async () => {
    expect((await admin.patch('/users/%E0%A4%A', {})).status).toBe(400);
  });

  it('is told which fields are wrong', async () => {
    const reply = await server.post('/auth/code/verify', { email: 'nobody', code: '12' });
    expect(reply.body.error.message).toBe(
      'email: Invalid email address; code: The code has 6 digits',
    );
  });

  it('is refused over 16 kB before sign-in, and over 10 MB after decompression', async () => {
    const anonymous = await server.post('/auth/code/request', { email: 'a'.repeat(17_000) });
    const packed = gzipSync(JSON.stringify({ name: 'a'.repeat(11_000_000) }));
    const signedIn = await admin.post('/users', packed, { 'Content-Encoding': 'gzip' });

    expect([anonymous.status, anonymous.body.error.code]).toEqual([413, 'too_large']);
    expect([signedIn.status, signedIn.body.error.code]).toEqual([413, 'too_large']);
  });
});

describe('the request rate', () => {
  async function serverWith(settings: Record<string, string>) {
    const limited = await startTestServer({ settings });
    onTestFinished(() => limited.stop());
    return limited;
  }

  it('is limited for each user alone, with the time to wait', async () => {
    const limited = await serverWith({ RATE_LIMIT_PER_USER: '3', RATE_LIMIT_PER_ADDRESS: '1' });
    const { admin: busy, addUser } = await limited.createOrganization();
    for (let request = 0; request < 3; request++) expect((await busy.get('/me')).status).toBe(200);

    const { status, body, headers } = await busy.get('/me');
    expect([status, body.error.code]).toEqual([429, 'rate_limited']);
    expect(Number(headers.get('Retry-After'))).toSatisfy((wait) => wait >= 1 && wait <= 60);
    expect((await (await addUser('inspector')).get('/me')).status).toBe(200);
  });

  it.each([
    ['ignores forwarded addresses by default', '0', [200, 429, 429]],
    ['tells callers apart behind a trusted proxy', '1', [200, 429, 200]],
  ])('before sign-in %s', async (_name, TRUST_PROXY, expected) => {
    const limited = await serverWith({ RATE_LIMIT_PER_ADDRESS: '1', TRUST_PROXY });

    const statuses = [];
    for (const address of ['192.0.2.1', '192.0.2.1', '192.0.2.2']) {
      statuses.push((await limited.get('/health', { 'X-Forwarded-For': address })).status);
    }
    expect(statuses).toEqual(expected);
  });
});

it('logs each request as JSON, without addresses, codes or tokens', async () => {
  const { email, id } = admin.user;
  logLines.length = 0;
  await server.post('/auth/code/request', { email });
  const code = latestSignInCode(server.mails, email);
  await server.post('/auth/code/verify', Buffer.from(`{"code":"${code}",}`));
  const { body: tokens } = await server.post('/auth/code/verify', { email, code });
  await apiClient(server.url, tokens.accessToken).get(`/me?code=${code}`);

  await expect.poll(() => logLines).toHaveLength(4);
  const entries = logLines.map((line) => ({ ...JSON.parse(line), pid: null, hostname: null }));
  expect(entries[3]).toMatchObject({
    req: { method: 'GET', path: '/me' },
    res: { statusCode: 200, userId: id },
  });
  for (const secret of [email, code, tokens.accessToken, tokens.refreshToken]) {
    expect(JSON.stringify(entries)).not.toContain(secret);
  }
});
