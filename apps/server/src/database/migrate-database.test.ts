import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildSaveMutation, buildWeightEntry } from '../../../../test/factories';
import {
  createTemporaryDirectory,
  dropTestDatabase,
  reserveTestDatabase,
  runMaintenanceStatement,
  signInTestUser,
  startTestServer,
  type TestDatabase,
} from '../../../../test/server';
import releasedResponses from '../../../../test/server/released-data/responses.json';
import { createLogger } from '../logging/logger';
import { migrateDatabase, MIGRATION_DIRECTORY } from './migrate-database';
import journal from './migrations/meta/_journal.json';
import { storeRevocations } from './schema';

const RELEASED_ROWS_URL = new URL(
  '../../../../test/server/released-data/rows.sql',
  import.meta.url,
);

async function createEmptyDatabase(): Promise<TestDatabase> {
  const database = reserveTestDatabase();
  await runMaintenanceStatement(`create database ${database.name}`);
  onTestFinished(() => dropTestDatabase(database));
  return database;
}

/** Applies only the initial migration, and inserts the rows that the first release wrote. */
async function createReleasedDatabase(): Promise<TestDatabase> {
  const migrationsFolder = await createTemporaryDirectory();
  await cp(MIGRATION_DIRECTORY, migrationsFolder, { recursive: true });
  const releasedJournal = { ...journal, entries: journal.entries.slice(0, 1) };
  await writeFile(join(migrationsFolder, 'meta/_journal.json'), JSON.stringify(releasedJournal));

  const database = await createEmptyDatabase();
  const client = new Client(database.url);
  await client.connect();
  try {
    await migrate(drizzle({ client }), { migrationsFolder });
    await client.query(await readFile(RELEASED_ROWS_URL, 'utf8'));
  } finally {
    await client.end();
  }
  return database;
}

async function startUpgradedServer() {
  const database = await createReleasedDatabase();
  await migrateDatabase(database.url, createLogger('silent'));
  const server = await startTestServer(database);
  const headers = { authorization: `Bearer ${releasedResponses.token}` };
  const fetchJson = async (url: string, body?: object): Promise<unknown> =>
    (await server.app.inject({ method: body ? 'POST' : 'GET', url, headers, body })).json();
  return { server, fetchJson };
}

it('migrates an empty database from two processes at once', async () => {
  const database = await createEmptyDatabase();
  const runMigrations = () => migrateDatabase(database.url, createLogger('silent'));

  await Promise.all([runMigrations(), runMigrations()]);

  const user = await signInTestUser(await startTestServer(database));
  expect(await user.pullRecords()).toEqual([]);
});

describe('a database of the first release, after every migration', () => {
  it('returns the same records', async () => {
    const { fetchJson } = await startUpgradedServer();

    const response = await fetchJson('/v1/sync', { cursor: 0, mutations: [] });

    expect(response).toEqual(releasedResponses.sync);
  });

  it.each([
    ['/v1/entitlements', releasedResponses.entitlements],
    ['/v1/partner-links', releasedResponses.partnerLinks],
  ])('returns the same from %s', async (url, expected) => {
    const { fetchJson } = await startUpgradedServer();

    expect(await fetchJson(url)).toMatchObject(expected);
  });

  it('applies the next save of a phone without a resync', async () => {
    const { fetchJson } = await startUpgradedServer();
    const { cursor, checkpointId } = releasedResponses.sync;
    const mutations = [buildSaveMutation('logEntry', buildWeightEntry())];

    const response = await fetchJson('/v1/sync', { cursor, checkpointId, mutations });

    expect(response).toMatchObject({ outcomes: [{ status: 'applied' }], cursor: cursor + 1 });
  });

  it('signs its user in to the same account', async () => {
    const { server } = await startUpgradedServer();

    const user = await signInTestUser(server, 'owner');

    expect(await user.pullRecords()).toEqual(releasedResponses.sync.changes);
  });

  it('has a revocation for its refunded transaction', async () => {
    const { server } = await startUpgradedServer();

    const rows = await server.database.executor.select().from(storeRevocations);

    expect(rows).toMatchObject([{ transactionId: 'refunded' }]);
  });
});
