import { readImportFile, systemClock, type PlannedRecord } from '@pcos/core';
import { openAccount, type Account } from '@pcos/mobile/src/account/open-account';
import { exportAccount } from '@pcos/mobile/src/features/data-transfer/export/export-account';
import {
  importContent,
  previewImport,
} from '@pcos/mobile/src/features/data-transfer/import/import-content';
import type { ProgressReporter } from '@pcos/mobile/src/features/data-transfer/task-progress';
import { countUnsyncedRecords } from '@pcos/mobile/src/sync/outbox';
import { memoize } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { waitUntil, type TestServer, type TestUser } from '../server';
import { createMemoryDataFiles, createMemoryFile } from '../storage/memory-data-files';
import { createMemoryDatabaseFiles } from '../storage/memory-database-files';
import { createMemoryPhotoFiles } from '../storage/memory-photo-files';

const createId = (): string => crypto.randomUUID();
const ignoreProgress: ProgressReporter = () => Promise.resolve();

/** Opens the app's real account on a phone that has not synced yet. */
export async function openPhone(server: TestServer, { userId, token }: TestUser): Promise<Account> {
  const services = {
    apiUrl: server.url,
    fetch,
    clock: server.clock,
    createId,
    databaseFiles: createMemoryDatabaseFiles(),
    openPhotoFiles: memoize(createMemoryPhotoFiles),
  };
  const account = await openAccount(services, { userId, token, authProvider: 'google' });
  onTestFinished(account.close);
  return account;
}

export async function exportZip(account: Account): Promise<Buffer> {
  const dataFiles = createMemoryDataFiles();
  await exportAccount(account, { clock: systemClock, dataFiles }, 'account', ignoreProgress);
  return Buffer.concat(dataFiles.sharedZips);
}

export async function importZip(
  account: Account,
  zip: Buffer,
  reportProgress = ignoreProgress,
): Promise<PlannedRecord[]> {
  const content = await readImportFile(createMemoryFile(zip), { today: '2026-06-15' });
  if (content.kind !== 'archive') throw new Error(`Expected an archive, received ${content.kind}`);
  const request = { content, createId, shouldReplaceProfile: false };
  const preview = await previewImport(account, request);
  return importContent(account, { ...request, preview }, reportProgress);
}

export async function waitForSync({ database }: Account): Promise<void> {
  await waitUntil(async () => (await database.read(countUnsyncedRecords)) === 0);
}
