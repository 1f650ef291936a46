import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { signInReplySchema } from '@shared/schema/accounts';

import { latestSignInCode } from '../../dev/mailCatcher';
import { signInCodes } from '../../server/db/schema/accounts';
import { startTestServer, uniqueEmail, type TestServer } from '../support/testServer';

const MINUTE = 60_000;
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const newAddress = async () => (await server.createOrganization()).admin.user.email;
const request = (email: string) => server.post('/auth/code/request', { email });
const verify = (email: string, code: string) => server.post('/auth/code/verify', { email, code });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const times = <T>(length: number, run: () => Promise<T>) =>
  Promise.all(Array.from({ length }, run));

async function mailedCode(email: string) {
  expect((await request(email)).status).toBe(202);
  return latestSignInCode(server.mails, email);
}

describe('signing in with a mailed code', () => {
  it('returns tokens that open the account', async () => {
    const { admin, id } = await server.createOrganization();
    const reply = await verify(admin.user.email, await mailedCode(admin.user.email));

    const { accessToken, user, subscriptionStatus } = signInReplySchema.parse(reply.body);
    expect([user, subscriptionStatus]).toEqual([admin.user, 'active']);
    const me = await server.get('/me', { Authorization: `Bearer ${accessToken}` });
    expect(me.body).toMatchObject({ user, organization: { id, name: 'Test Logistics' } });
  });

  it('takes the address and the code as people type them', async () => {
    const email = await newAddress();
    await request(`  ${email.toUpperCase()} `);
    const code = latestSignInCode(server.mails, email);

    const reply = await verify(`${email.toUpperCase()} `, ` ${code.slice(0, 3)} ${code.slice(3)}`);
    expect(reply.status).toBe(200);
  });

  it('accepts a code once, even from requests that arrive together', async () => {
    const email = await newAddress();
    const code = await mailedCode(email);

    const replies = await times(4, () => verify(email, code));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  it('accepts a code for 10 minutes', async () => {
    const [prompt, late] = await times(2, newAddress);
    const [promptCode, lateCode] = [await mailedCode(prompt), await mailedCode(late)];

    server.advanceClock(9 * MINUTE);
    expect((await verify(prompt, promptCode)).status).toBe(200);
    server.advanceClock(MINUTE);
    expect((await verify(late, lateCode)).body.error.code).toBe('code_expired');
  });

  it('allows 5 tries, however many arrive together', async () => {
    const email = await newAddress();
    const code = await mailedCode(email);

    const replies = await times(12, () => verify(email, otherThan(code)));
    expect(replies.filter(({ body }) => body.error.code === 'code_wrong')).toHaveLength(5);
    expect((await verify(email, code)).body.error.code).toBe('code_expired');
  });

  it('accepts the right code on the fifth try', async () => {
    const email = await newAddress();
    const code = await mailedCode(email);
    await times(4, () => verify(email, otherThan(code)));

    expect((await verify(email, code)).status).toBe(200);
  });

  it('accepts the first mail after a second was asked for, and then neither', async () => {
    const email = await newAddress();
    const [first, second] = [await mailedCode(email), await mailedCode(email)];

    expect((await verify(email, first)).status).toBe(200);
    expect((await verify(email, second)).body.error.code).toBe('code_expired');
  });

  it("refuses another address's code", async () => {
    const [mine, theirs] = await times(2, newAddress);

    expect((await verify(theirs, await mailedCode(mine))).status).toBe(400);
  });

  it('stores no code as it was mailed', async () => {
    const code = await mailedCode(await newAddress());

    const stored = await server.db.select({ hash: signInCodes.codeHash }).from(signInCodes);
    expect(stored).not.toHaveLength(0);
    expect(JSON.stringify(stored)).not.toContain(code);
  });

  it('gives known, unknown and disabled addresses the same replies', async () => {
    const organization = await server.createOrganization();
    const { user: disabled } = await organization.addUser('inspector');
    await organization.admin.patch(`/users/${disabled.id}`, { disabled: true });
    const known = organization.admin.user.email;
    server.mails.length = 0;

    async function repliesTo(email: string) {
      const replies = [await verify(email, '000000'), await request(email)];
      const wrong = otherThan(latestSignInCode(server.mails, known));
      for (let round = 0; round < 6; round++) replies.push(await verify(email, wrong));
      for (let round = 0; round < 5; round++) replies.push(await request(email));
      return replies.map(({ status, body }) => ({ status, body }));
    }
    const expected = await repliesTo(known);

    expect(await repliesTo(uniqueEmail('stranger'))).toEqual(expected);
    expect(await repliesTo(disabled.email)).toEqual(expected);
    expect(new Set(server.mails.map(({ to }) => to))).toEqual(new Set([known]));
  });

  it('still signs in with an inactive subscription, and says so', async () => {
    const organization = await server.createOrganization();
    await organization.setSubscription('inactive');
    const { email } = organization.admin.user;

    expect((await verify(email, await mailedCode(email))).body.subscriptionStatus).toBe('inactive');
  });
});

describe('the limit on codes', () => {
  it('mails an address 5 codes in 10 minutes, then says how long to wait', async () => {
    const email = await newAddress();

    const refused = (await times(8, () => request(email))).filter(({ status }) => status === 429);
    expect(refused).toHaveLength(3);
    server.advanceClock(Number(refused[0].headers.get('Retry-After')) * 1000);
    expect((await request(email)).status).toBe(202);
  });

  it('mails an address 20 unused codes in a day', async () => {
    const email = await newAddress();
    for (let round = 0; round < 20; round++) {
      await mailedCode(email);
      server.advanceClock(30 * MINUTE);
    }

    expect((await request(email)).status).toBe(429);
    server.advanceClock(14 * 60 * MINUTE);
    expect((await request(email)).status).toBe(202);
  });

  it('lets one person sign in on many tablets in a row', async () => {
    const email = await newAddress();
    for (let tablet = 0; tablet < 8; tablet++) {
      expect((await verify(email, await mailedCode(email))).status).toBe(200);
    }
  });

  it('lets a shift of 200 sign in from one IP address', async () => {
    const organization = await server.createOrganization();
    for (let group = 0; group < 10; group++) {
      await times(20, async () => {
        const { email } = (await organization.addUser('inspector')).user;
        expect((await verify(email, await mailedCode(email))).status).toBe(200);
      });
    }
  });
});
