import type { Clock, RecordPayloads, RecordType } from '@pcos/core';
import { createHttpClient, type HttpClientOptions } from '@pcos/mobile/src/api/http-client';
import { uploadPhoto } from '@pcos/mobile/src/api/meal-api';
import { postSync } from '@pcos/mobile/src/api/sync-api';
import type { PhotoBytes, PhotoFiles } from '@pcos/mobile/src/services/photo-files';
import { openLocalDatabase, type LocalDatabase } from '@pcos/mobile/src/storage/local-database';
import { getRecord } from '@pcos/mobile/src/storage/record-queries';
import { countUnsyncedRecords, enqueueWrites } from '@pcos/mobile/src/sync/outbox';
import { enqueuePhotoUpload } from '@pcos/mobile/src/sync/photo-queue';
import { createSave, type RecordWrite } from '@pcos/mobile/src/sync/record-write';
import { createSyncEngine } from '@pcos/mobile/src/sync/sync-engine';
import type { SyncStatus } from '@pcos/mobile/src/sync/sync-status';
import { noop } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { buildPendingMeal } from '../factories';
import { createImage } from '../server/photos';
import { waitUntil } from '../server/wait-until';
import { createMemoryDatabaseFiles } from '../storage/memory-database-files';
import { createMemoryPhotoFiles } from '../storage/memory-photo-files';

type Analysis = RecordPayloads['mealAnalysis'];

/** The app's real storage, HTTP client and sync engine. It first syncs on `requestSync`. */
export interface RunningPhone {
  database: LocalDatabase;
  photoFiles: PhotoFiles;
  /** Every status that the engine has reported. */
  statuses: SyncStatus[];
  requestSync: () => void;
  /** Requests a sync, and resolves when nothing is left to push, upload or pull. */
  syncFully: () => Promise<void>;
  saveWrite: (write: RecordWrite) => Promise<void>;
  /** Resolves with the ID of a new pending meal. */
  savePhotoMeal: (photo?: PhotoBytes) => Promise<string>;
  countUnsynced: () => Promise<number>;
  readRecord: <Type extends RecordType>(
    recordType: Type,
    recordId: string,
  ) => Promise<RecordPayloads[Type] | null>;
  /** Resolves when the phone holds a ready or failed analysis. */
  waitForAnalysis: (mealId: string) => Promise<Analysis>;
}

/** The engine runs until the current test finishes. */
export async function startRunningPhone(
  clock: Clock,
  clientOptions: HttpClientOptions,
): Promise<RunningPhone> {
  const database = await openLocalDatabase(await createMemoryDatabaseFiles().open('user'));
  const photoFiles = createMemoryPhotoFiles();
  const client = createHttpClient(clientOptions);
  const statuses: SyncStatus[] = [];
  const { requestSync, stop } = createSyncEngine({
    database,
    photoFiles,
    postSync: (request) => postSync(client, request),
    uploadPhoto: (mealId, bytes) => uploadPhoto(client, mealId, bytes),
    onRecordsChanged: noop,
    onStatusChanged: (status) => statuses.push(status),
  });
  onTestFinished(stop);

  const source = { clock, createId: () => crypto.randomUUID() };
  const phone: RunningPhone = {
    database,
    photoFiles,
    statuses,
    requestSync,
    async syncFully() {
      const statusCount = statuses.length;
      requestSync();
      await waitUntil(
        async () =>
          statuses.slice(statusCount).at(-1) === 'synced' && (await phone.countUnsynced()) === 0,
      );
    },
    saveWrite: (write) =>
      database.write((transaction) => enqueueWrites(transaction, [write], source)),
    async savePhotoMeal(photo) {
      const meal = buildPendingMeal();
      const bytes = photo ?? new Uint8Array(await createImage().jpeg().toBuffer());
      await photoFiles.save(meal.id, bytes);
      await phone.saveWrite(createSave('meal', meal));
      await database.write((transaction) => enqueuePhotoUpload(transaction, meal.id));
      return meal.id;
    },
    countUnsynced: () => database.read(countUnsyncedRecords),
    readRecord: (recordType, recordId) =>
      database.read((queryable) => getRecord(queryable, recordType, recordId)),
    waitForAnalysis: (mealId) =>
      waitUntil(async () => {
        const analysis = await phone.readRecord('mealAnalysis', mealId);
        return analysis?.status !== 'analysing' && analysis;
      }),
  };
  return phone;
}
