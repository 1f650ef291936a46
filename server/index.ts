// Compiles each schema to a function at its first use. It must precede every schema's creation.
import 'zod/compile';

import { createLog } from './lib/log';
import { runCommand, stopSignal } from './lib/runCommand';
import { readSettings } from './settings';
import { openContext, startServer } from './start';

runCommand(async () => {
  const settings = readSettings(process.env);
  const log = createLog();
  const server = await startServer(await openContext(settings, log));
  const stopRequested = stopSignal();
  log.info({ host: settings.HOST, port: server.port, url: settings.PUBLIC_URL }, 'listening');

  log.info({ signal: await stopRequested }, 'stopping');
  await server.stop();
  log.info('stopped');
});
