import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo, Server as TcpServer } from 'node:net';

import { errorCode, errorText, SetupError } from './errors';

const GRACE_MS = 8000;
const IDLE_CHECK_MS = 50;

/** Resolves with the port, which the system chooses when given 0. */
export async function listen(
  server: TcpServer,
  port = 0,
  host = '127.0.0.1',
  portSetting = 'PORT',
): Promise<number> {
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new SetupError(
      errorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, or choose another with ${portSetting}.`
        : `Cannot listen on ${host}:${port}. Check HOST and ${portSetting}. (${errorText(error)})`,
    );
  });
  return (server.address() as AddressInfo).port;
}

/** Takes no new connection, and gives the requests in flight time to finish. */
export async function stopListening(server: Server, graceMs = GRACE_MS): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
