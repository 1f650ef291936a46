import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { Client } from 'pg';

import { listen } from '../../server/lib/listen';

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** Stands between the server and a service, so that a test can take that service away. */
export async function startTcpProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let isUp = true;
  let cutOn: string | null = null;

  function goDown() {
    isUp = false;
    for (const socket of sockets) socket.destroy();
  }

  const proxy = createServer((client) => {
    if (!isUp) return client.destroy();
    const service = connect(target);
    for (const [socket, peer] of [
      [client, service],
      [service, client],
    ]) {
      sockets.add(socket);
      socket.on('error', () => peer.destroy());
      socket.on('close', () => {
        sockets.delete(socket);
        peer.end();
      });
    }
    service.pipe(client);
    client.on('data', (bytes) => {
      if (cutOn && bytes.includes(cutOn)) client.destroy();
      else service.write(bytes);
    });
  });

  return {
    port: await listen(proxy),
    goDown,
    /** Drops each connection at the moment that it sends this text. */
    cutOn(text: string) {
      cutOn = text;
    },
    recover() {
      isUp = true;
      cutOn = null;
    },
    async stop() {
      goDown();
      await once(proxy.close(), 'close');
    },
  };
}

export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const isSocketFolder = host.startsWith('/');
  const proxy = await startTcpProxy(
    isSocketFolder ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String(proxy.port));
  return { ...proxy, url: url.href };
}
