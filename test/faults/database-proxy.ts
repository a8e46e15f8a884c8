import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import getPort from 'get-port';
import { onTestFinished } from 'vitest';
import type { TestDatabase } from '../server/test-database';

const LOOPBACK_ADDRESS = '127.0.0.1';
const DEFAULT_POSTGRES_PORT = 5432;

/** A test database behind a TCP proxy, so that an outage affects no other client of the cluster. */
export interface DatabaseProxy extends TestDatabase {
  /** Drops every connection and refuses new ones, as a PostgreSQL that has stopped does. */
  stop: () => void;
  start: () => Promise<void>;
}

/** The proxy runs until the current test finishes. */
export async function startDatabaseProxy(database: TestDatabase): Promise<DatabaseProxy> {
  const target = new URL(database.url);
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    const port = Number(target.port || DEFAULT_POSTGRES_PORT);
    const upstream = connect({ host: target.hostname, port, noDelay: true });
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const proxyPort = await getPort({ host: LOOPBACK_ADDRESS });
  const proxyUrl = new URL(database.url);
  proxyUrl.host = `${LOOPBACK_ADDRESS}:${proxyPort}`;

  async function startProxy(): Promise<void> {
    await once(server.listen(proxyPort, LOOPBACK_ADDRESS), 'listening');
  }

  function stopProxy(): void {
    server.close();
    for (const socket of sockets) socket.destroy();
  }

  await startProxy();
  onTestFinished(stopProxy);
  return { name: database.name, url: proxyUrl.href, start: startProxy, stop: stopProxy };
}
