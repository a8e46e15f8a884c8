import {
  createEntryTime,
  recordTypeSchema,
  writeArchive,
  type ArchiveData,
  type ArchiveSummary,
} from '@pcos/core';
import { delay, omit } from 'es-toolkit';
import type { Account } from '../../../account/open-account';
import { fetchAccountDetails } from '../../../api/account-api';
import { hasErrorCode, NetworkError } from '../../../api/api-error';
import { fetchEntitlements } from '../../../api/entitlement-api';
import { downloadPhoto } from '../../../api/meal-api';
import { fetchFollows, fetchLinks } from '../../../api/partner-api';
import type { PhotoBytes } from '../../../services/photo-files';
import type { Services } from '../../../services/services';
import type { Queryable } from '../../../storage/local-database';
import { readLocalValue } from '../../../storage/local-values';
import { listRecords } from '../../../storage/record-queries';
import { SYNC_CURSOR } from '../../../sync/exchange-changes';
import { listRejections } from '../../../sync/rejections';
import { isDisconnected } from '../../../sync/sync-status';
import type { ProgressReporter } from '../task-progress';

const CURSOR_POLL_INTERVAL_MS = 500;

/** `phone` needs no connection, and leaves out whatever only the server holds. */
export type ExportScope = 'account' | 'phone';

async function waitForVersion(
  { database, requestSync, syncStatus }: Account,
  version: number,
  reportProgress: ProgressReporter,
): Promise<void> {
  const readCursor = (): Promise<number> =>
    database.read((queryable) => readLocalValue(queryable, SYNC_CURSOR));
  while ((await readCursor()) < version) {
    requestSync();
    await delay(CURSOR_POLL_INTERVAL_MS);
    await reportProgress(0);
    if (isDisconnected(syncStatus.getState())) {
      throw new NetworkError(`Sync stopped before version ${version}`);
    }
  }
}

/** Also waits until this phone holds every record that the server does. */
async function downloadServerData(
  account: Account,
  reportProgress: ProgressReporter,
): Promise<ArchiveData['serverData']> {
  const { httpClient, session } = account;
  const [{ purchases, lastVersion, ...identity }, { entitlements }, links, follows] =
    await Promise.all([
      fetchAccountDetails(httpClient),
      fetchEntitlements(httpClient),
      fetchLinks(httpClient),
      fetchFollows(httpClient),
    ]);
  await waitForVersion(account, lastVersion, reportProgress);
  return {
    account: [{ id: session.userId, ...identity }],
    purchase: purchases,
    entitlement: entitlements,
    // An unused code would give the reader of the file access to the shared data.
    partnerLink: links.map((link) => omit(link, ['code'])),
    follow: follows,
  };
}

async function listAllRecords(queryable: Queryable): Promise<ArchiveData['records']> {
  const records: ArchiveData['records'] = {};
  for (const recordType of recordTypeSchema.options) {
    records[recordType] = await listRecords(queryable, recordType);
  }
  return records;
}

async function readPhoto(
  { photoFiles, httpClient }: Account,
  mealId: string,
  scope: ExportScope,
): Promise<PhotoBytes | null> {
  const photo = await photoFiles.read(mealId);
  if (photo !== null || scope === 'phone') return photo;
  try {
    return await downloadPhoto(httpClient, mealId);
  } catch (error) {
    // Another phone has not uploaded it yet.
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** Writes the export and opens the share sheet for it. */
export async function exportAccount(
  account: Account,
  { clock, dataFiles }: Pick<Services, 'clock' | 'dataFiles'>,
  scope: ExportScope,
  reportProgress: ProgressReporter,
): Promise<ArchiveSummary> {
  const serverData = scope === 'phone' ? null : await downloadServerData(account, reportProgress);
  const data = await account.database.read(async (queryable) => ({
    exportedAt: clock.getTime(),
    records: await listAllRecords(queryable),
    rejectedEdits: await listRejections(queryable),
    serverData,
  }));
  const fileName = `health-tracker-${createEntryTime(data.exportedAt).localDate}.zip`;
  return dataFiles.shareZip(fileName, (writeChunk) =>
    writeArchive(data, {
      readPhoto: (mealId) => readPhoto(account, mealId, scope),
      writeChunk,
      reportProgress,
    }),
  );
}
