import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { buildSaveMutation, buildWeightEntry } from '../../../../test/factories';
import {
  createBarrier,
  getErrorCode,
  runMaintenanceStatement,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
  type TestUser,
} from '../../../../test/server';
import { runUserTransaction } from '../features/records';
import { isDatabaseUnavailable } from './database-errors';

const testDatabase = setUpTestDatabase();

function allowConnections(isAllowed: boolean): Promise<void> {
  return runMaintenanceStatement(
    `alter database ${testDatabase.name} allow_connections ${String(isAllowed)}`,
  );
}

function terminateConnections(): Promise<void> {
  return runMaintenanceStatement(`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = '${testDatabase.name}' and usename = current_user
  `);
}

async function makeDatabaseUnreachable(): Promise<void> {
  await allowConnections(false);
  onTestFinished(() => allowConnections(true));
  await terminateConnections();
}

function sendWeight(user: TestUser) {
  const body = { cursor: 0, mutations: [buildSaveMutation('logEntry', buildWeightEntry())] };
  return user.sendRequest({ method: 'POST', url: '/v1/sync', body });
}

it('answers 503 while the database is unreachable', async () => {
  const server = await startTestServer(testDatabase);
  const user = await signInTestUser(server);

  await makeDatabaseUnreachable();

  expect((await server.app.inject('/health')).statusCode).toBe(503);
  expect(getErrorCode(await sendWeight(user))).toBe('service_unavailable');
});

it('serves requests again when the database is back', async () => {
  const user = await signInTestUser(await startTestServer(testDatabase));
  await makeDatabaseUnreachable();
  await sendWeight(user);

  await allowConnections(true);

  expect((await sendWeight(user)).json()).toMatchObject({ changes: [{ version: 1 }] });
});

it('answers 503 when a statement exceeds its timeout', async () => {
  const server = await startTestServer(testDatabase);
  const user = await signInTestUser(server);
  const lock = createBarrier();
  const blockingTransaction = runUserTransaction(server.database, user.userId, lock.waitForRelease);
  await lock.waitForArrival();

  const response = await sendWeight(user);
  lock.release();
  await blockingTransaction;

  expect(getErrorCode(response)).toBe('service_unavailable');
});

it('reports a connection that is lost inside a transaction as unavailable', async () => {
  const { database } = await startTestServer(testDatabase);

  const transaction = database.runTransaction(async (executor) => {
    await terminateConnections();
    await executor.execute(sql`select 1`);
  });

  await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
});
