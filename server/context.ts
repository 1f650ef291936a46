import type { Logger } from 'pino';

import type { Database } from './db/connection';
import type { Mailer } from './lib/mailer';
import type { Settings } from './settings';

/** All that routes and services are handed. */
export interface ServerContext {
  settings: Settings;
  db: Database;
  mailer: Mailer;
  log: Logger;
  now(): Date;
}
