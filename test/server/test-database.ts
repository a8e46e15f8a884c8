import { hash, randomUUID } from 'node:crypto';
import { createLogger, MIGRATION_DIRECTORY, migrateDatabase } from '@pcos/server';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { afterAll, beforeAll } from 'vitest';
import {
  DEFAULT_DATABASE_URL,
  replaceDatabaseName,
  withMaintenanceClient,
} from '../../dev/server/postgres';

const SERVER_URL = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
const TEMPLATE_DIGEST_LENGTH = 16;

export interface TestDatabase {
  name: string;
  url: string;
}

/** Returns the name and URL of a database that does not exist yet. */
export function reserveTestDatabase(): TestDatabase {
  const name = `pcos_test_${randomUUID().replaceAll('-', '')}`;
  return { name, url: replaceDatabaseName(SERVER_URL, name) };
}

export async function runMaintenanceStatement(statement: string): Promise<void> {
  await withMaintenanceClient(SERVER_URL, (client) => client.query(statement));
}

export function dropTestDatabase({ name }: TestDatabase): Promise<void> {
  return runMaintenanceStatement(`drop database if exists ${name}`);
}

/** Returns the name of a migrated database, which all test runs with these migrations share. */
function ensureTemplate(): Promise<string> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATION_DIRECTORY });
  const digest = hash('sha256', migrations.map((migration) => migration.hash).join());
  const templateName = `pcos_template_${digest.slice(0, TEMPLATE_DIGEST_LENGTH)}`;

  return withMaintenanceClient(SERVER_URL, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    const existing = await client.query('select from pg_database where datname = $1', [
      templateName,
    ]);
    if (existing.rowCount === 0) {
      // Renamed last, so that an interrupted run leaves no incomplete template.
      const draft = reserveTestDatabase();
      await client.query(`create database ${draft.name}`);
      await migrateDatabase(draft.url, createLogger('silent'));
      await client.query(`alter database ${draft.name} rename to ${templateName}`);
    }
    return templateName;
  });
}

/** Gives the calling test file its own migrated database, which is dropped after its tests. */
export function setUpTestDatabase(): TestDatabase {
  const database = reserveTestDatabase();
  beforeAll(async () => {
    const templateName = await ensureTemplate();
    await runMaintenanceStatement(`create database ${database.name} template ${templateName}`);
  });
  afterAll(() => dropTestDatabase(database));
  return database;
}
