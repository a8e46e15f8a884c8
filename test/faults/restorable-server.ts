import { onTestFinished } from 'vitest';
import {
  dropTestDatabase,
  reserveTestDatabase,
  runMaintenanceStatement,
  startTestServer,
  type TestServer,
} from '../server';
import type { TestDatabase } from '../server/test-database';
import { startDatabaseProxy } from './database-proxy';

interface RestorableServer {
  server: TestServer;
  takeBackup: () => Promise<void>;
  restoreBackup: () => Promise<void>;
}

/** The server keeps running throughout, so nothing but the data can reveal the restore. */
export async function startRestorableServer(database: TestDatabase): Promise<RestorableServer> {
  const backup = reserveTestDatabase();
  onTestFinished(() => dropTestDatabase(backup));
  const proxy = await startDatabaseProxy(database);
  const server = await startTestServer(proxy);

  async function runWithoutConnections(statements: string[]): Promise<void> {
    proxy.stop();
    for (const statement of statements) await runMaintenanceStatement(statement);
    await proxy.start();
    server.clock.advanceTime(1000);
  }

  return {
    server,
    takeBackup: () =>
      runWithoutConnections([`create database ${backup.name} template ${database.name}`]),
    restoreBackup: () =>
      runWithoutConnections([
        `drop database ${database.name}`,
        `alter database ${backup.name} rename to ${database.name}`,
      ]),
  };
}
