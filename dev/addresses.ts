import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { SetupError } from '../server/lib/errors';
import { listen } from '../server/lib/listen';

export interface Addresses {
  isOnNetwork: boolean;
  host: string;
  serverPort: number;
  serverUrl: string;
  appPort: number;
  appUrl: string;
}

/** Fails at once if a port is taken, before any database work. */
export async function chooseAddresses(args: string[]): Promise<Addresses> {
  const unknown = args.find((arg) => arg !== '--lan');
  if (unknown) throw new SetupError(`Unknown option ${unknown}. Usage: npm run dev [-- --lan]`);

  const isOnNetwork = args.length > 0;
  const host = isOnNetwork ? '0.0.0.0' : '127.0.0.1';
  const serverPort = await freePort('PORT', 3000, host);
  const appPort = await freePort('APP_PORT', 8081, 'localhost');
  const serverUrl = `http://${isOnNetwork ? networkAddress() : host}:${serverPort}`;
  return {
    isOnNetwork,
    host,
    serverPort,
    serverUrl,
    appPort,
    appUrl: `http://localhost:${appPort}`,
  };
}

async function freePort(setting: string, usual: number, host: string): Promise<number> {
  const wanted = Number(process.env[setting] || usual);
  if (!Number.isInteger(wanted) || wanted < 0 || wanted > 65_535) {
    throw new SetupError(`${setting} must be a port number, such as ${usual}.`);
  }
  const probe = createServer();
  const port = await listen(probe, wanted, host, setting);
  await once(probe.close(), 'close');
  return port;
}

function networkAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  // Expo's own setting, for a computer that is on several networks.
  const address = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? found?.address;
  if (!address) throw new SetupError("This computer is on no network. Join the tablet's Wi-Fi.");
  return address;
}
