import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import getPort from 'get-port';

const DEFAULT_POSTGRES_PORT = 5432;

export interface DatabaseProxy {
  url: string;
  start(): Promise<void>;
  /** Drops every connection and refuses new ones, as a stopped server does. */
  stop(): Promise<void>;
}

/** Creates a loopback TCP proxy to `databaseUrl`, so that a test can simulate an outage. */
export async function createDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const targetUrl = new URL(databaseUrl);
  const proxyPort = await getPort({ host: '127.0.0.1' });
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyPort}`;

  const clientSockets = new Set<Socket>();
  const server = createServer((clientSocket) => {
    clientSockets.add(clientSocket);
    const targetSocket = connect(
      Number(targetUrl.port) || DEFAULT_POSTGRES_PORT,
      targetUrl.hostname,
    );
    pipeline(clientSocket, targetSocket, clientSocket, () => clientSockets.delete(clientSocket));
  });

  return {
    url: proxyUrl.toString(),
    start: async () => {
      await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    },
    stop: async () => {
      clientSockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
