import { expect, it, vi } from 'vitest';
import { buildWaterEntry } from '../../../../test/factories';
import { createMemoryDatabaseFiles } from '../../../../test/storage/memory-database-files';
import { countUnsyncedRecords, enqueueWrites } from '../sync/outbox';
import { enqueuePhotoUpload } from '../sync/photo-queue';
import { createSave } from '../sync/record-write';
import { openLocalDatabase, type Queryable } from './local-database';
import { MIGRATIONS } from './migrations';
import { listRecords } from './record-queries';

const SOURCE = { clock: { getTime: () => 0 }, createId: () => crypto.randomUUID() };

function saveWaterEntry(
  transaction: Queryable,
  overrides: Parameters<typeof buildWaterEntry>[0] = {},
) {
  return enqueueWrites(transaction, [createSave('logEntry', buildWaterEntry(overrides))], SOURCE);
}

it('keeps queued entries and photos through the migration of an update', async () => {
  const connection = await createMemoryDatabaseFiles().open('user');
  const database = await openLocalDatabase(connection);
  await database.write(saveWaterEntry);
  await database.write((transaction) => enqueuePhotoUpload(transaction, crypto.randomUUID()));

  const updatedDatabase = await openLocalDatabase(connection, [
    ...MIGRATIONS,
    ['ALTER TABLE outbox ADD COLUMN added TEXT'],
  ]);

  expect(await updatedDatabase.read(countUnsyncedRecords)).toBe(2);
});

it('refuses a file from a later version of the app', async () => {
  const connection = await createMemoryDatabaseFiles().open('user');
  await connection.query('PRAGMA user_version = 1000', []);

  await expect(openLocalDatabase(connection)).rejects.toThrow('Unsupported database version 1000');
});

it('closes the connection to a file that fails to open', async () => {
  const connection = await createMemoryDatabaseFiles().open('user');
  const close = vi.fn(connection.close);

  await expect(openLocalDatabase({ ...connection, close }, [['INVALID SQL']])).rejects.toThrow();

  expect(close).toHaveBeenCalledOnce();
});

it('stores neither the record nor its mutation when the transaction fails', async () => {
  const database = await openLocalDatabase(await createMemoryDatabaseFiles().open('user'));

  const write = database.write(async (transaction) => {
    await saveWaterEntry(transaction);
    throw new Error('Simulated failure');
  });

  await expect(write).rejects.toThrow();
  expect(await database.read((queryable) => listRecords(queryable, 'logEntry'))).toEqual([]);
  expect(await database.read(countUnsyncedRecords)).toBe(0);
});

it('stores a note with quotes, backslashes and emoji unchanged', async () => {
  const database = await openLocalDatabase(await createMemoryDatabaseFiles().open('user'));
  const note = `'); DROP TABLE records; -- "\\n" 🌙\nsecond line`;

  await database.write((transaction) => saveWaterEntry(transaction, { note }));

  expect(await database.read((queryable) => listRecords(queryable, 'logEntry'))).toMatchObject([
    { note },
  ]);
});

it('lists only the records inside a date range, latest first', async () => {
  const database = await openLocalDatabase(await createMemoryDatabaseFiles().open('user'));
  for (const localDate of ['2026-04-30', '2026-05-01', '2026-05-31', '2026-06-01']) {
    await database.write((transaction) => saveWaterEntry(transaction, { localDate }));
  }

  const dateRange = { startDate: '2026-05-01', endDate: '2026-05-31' };
  const entries = await database.read((queryable) =>
    listRecords(queryable, 'logEntry', { dateRange }),
  );

  expect(entries.map((entry) => entry.localDate)).toEqual(['2026-05-31', '2026-05-01']);
});
