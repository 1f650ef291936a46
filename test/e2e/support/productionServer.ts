import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { startMailCatcher } from '../../../dev/mailCatcher';
import { startSsoProvider, type SsoAccount } from '../../../dev/ssoProvider';
import { listen } from '../../../server/lib/listen';
import { createTestDatabase } from '../../support/database';
import { launchServer } from '../../support/serverProcess';

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

async function freePort() {
  const probe = createServer();
  const port = await listen(probe);
  await once(probe.close(), 'close');
  return port;
}

/** The built server as a child process, with its own database, photo folder and mail server. */
export async function startProductionServer({ sso = false, webDir = 'dist/web' }) {
  const database = await createTestDatabase();
  const photoDir = await mkdtemp(join(tmpdir(), 'rackwalk-photos-'));
  const mailCatcher = await startMailCatcher();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const ssoAccounts: SsoAccount[] = [];
  const provider = sso ? await startSsoProvider(url, ssoAccounts) : undefined;
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailCatcher.smtpUrl,
    MAIL_FROM: 'Rackwalk <racks@example.com>',
    PHOTO_DIR: photoDir,
    WEB_DIR: webDir,
    ...provider?.settings,
  };
  const launch = () => launchServer(['dist/server/index.mjs'], env);
  let running = await launch();

  return {
    url,
    databaseUrl: database.url,
    mails: mailCatcher.mails,
    /** Add to it to list an account on the provider's page. */
    ssoAccounts,
    /** Runs the operator command and resolves with what it prints. */
    async operator(...args: string[]) {
      const command = ['--import', 'tsx', 'server/admin.ts', ...args];
      const { stdout } = await promisify(execFile)(process.execPath, command, { env });
      return stdout.trim();
    },
    /** Devices keep their network meanwhile, and get no answer. */
    async whileDown(steps: () => Promise<void>) {
      await running.kill();
      try {
        await steps();
      } finally {
        running = await launch();
      }
    },
    async stop() {
      await running.kill();
      await provider?.stop();
      await Promise.all([mailCatcher.stop(), database.drop(), rm(photoDir, { recursive: true })]);
    },
  };
}
