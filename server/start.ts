import { access, constants, mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { Logger } from 'pino';

import { createApp } from './app';
import type { ServerContext } from './context';
import { openDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { errorText, SetupError } from './lib/errors';
import { listen, stopListening } from './lib/listen';
import { createSmtpMailer } from './lib/mailer';
import { cleanUp } from './services/cleanUp';
import type { Settings } from './settings';

const CLEAN_UP_EVERY_MS = 60 * 60_000;
// Longer than the 60 s for which proxies commonly reuse a connection.
const KEEP_ALIVE_MS = 65_000;

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

/** Builds the real adapters, with the database migrated and the photo folder in place. */
export async function openContext(settings: Settings, log: Logger): Promise<ServerContext> {
  try {
    await mkdir(settings.PHOTO_DIR, { recursive: true });
    await access(settings.PHOTO_DIR, constants.W_OK);
  } catch (error) {
    throw new SetupError(`The folder in PHOTO_DIR cannot be written: ${errorText(error)}`);
  }
  const db = openDatabase(settings.DATABASE_URL);
  await migrateDatabase(db);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  return { settings, db, mailer, log, now: () => new Date() };
}

export async function startServer(context: ServerContext): Promise<RunningServer> {
  const { settings, db } = context;
  await cleanUp(context);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(context));
  const port = await listen(server, settings.PORT, settings.HOST);
  const cleaning = setInterval(() => cleanUp(context), CLEAN_UP_EVERY_MS);
  return {
    port,
    async stop() {
      clearInterval(cleaning);
      await stopListening(server);
      await db.$client.end();
    },
  };
}
