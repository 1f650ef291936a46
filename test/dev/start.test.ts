import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startInbox } from '../../dev/inbox';
import { databaseUrl } from '../../dev/postgres';
import { listen } from '../../server/lib/listen';
import { signInCodeMail } from '../../server/services/mails';
import { startCommand } from '../support/command';

async function takePort(host: string) {
  const hangsUp = createServer((socket) => socket.destroy());
  onTestFinished(() => void hangsUp.close());
  return String(await listen(hangsUp, 0, host));
}

async function complaintWith(settings: Record<string, string>) {
  const command = startCommand(['dev/index.ts'], { PORT: '0', APP_PORT: '0', ...settings });
  const { status, stderr } = await command.finished;
  expect(status).toBe(1);
  expect(stderr).not.toContain('    at ');
  return stderr;
}

describe('the dev entry point says what to do when', () => {
  it.each([
    ['PORT', '127.0.0.1'],
    ['APP_PORT', 'localhost'],
  ])('%s is taken', async (setting, host) => {
    const port = await takePort(host);

    expect(await complaintWith({ [setting]: port })).toContain(
      `Port ${port} is taken. Stop what is using it, or choose another with ${setting}.`,
    );
  });

  it('PostgreSQL does not answer', async () => {
    const DATABASE_URL = `postgres://127.0.0.1:${await takePort('127.0.0.1')}/postgres`;

    expect(await complaintWith({ DATABASE_URL })).toMatch(/is not available.*\nStart it/);
  });

  it('PostgreSQL refuses the user', async () => {
    const url = new URL(databaseUrl('postgres'));
    url.searchParams.set('user', 'rackwalk_nobody');
    url.searchParams.set('password', 'mistyped');

    const complaint = await complaintWith({ DATABASE_URL: url.href });
    expect(complaint).toContain('refused the user "rackwalk_nobody" or its password');
    expect(complaint).not.toContain('mistyped');
  });
});

it('shows mail in the inbox as text, newest first', async () => {
  const inbox = await startInbox([
    { to: 'a@example.com', subject: '<b>Subject</b>', text: '<b>Text</b>' },
    signInCodeMail('b@example.com', '012345', 10),
  ]);
  onTestFinished(inbox.stop);

  const html = await (await fetch(inbox.url)).text();
  expect(html).toMatch(/>012345<.*&lt;b&gt;Subject.*&lt;b&gt;Text/s);
  expect(html).not.toContain('<b>');
});
