import type { Session } from '@pcos/core';
import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createHttpClient, type HttpClient } from '../api/http-client';
import { uploadPhoto } from '../api/meal-api';
import { postSync } from '../api/sync-api';
import type { PhotoFiles } from '../services/photo-files';
import type { Services } from '../services/services';
import { openLocalDatabase, type LocalDatabase } from '../storage/local-database';
import { enqueueWrites } from '../sync/outbox';
import { enqueuePhotoUpload, removeOrphanedPhotos } from '../sync/photo-queue';
import type { RecordWrite } from '../sync/record-write';
import { createSyncEngine } from '../sync/sync-engine';
import type { SyncStatus } from '../sync/sync-status';
import { invalidateRecordQueries } from './query-keys';

export interface WriteOptions {
  /** Queues the upload of this meal's photo, which must already be in `photoFiles`. */
  photoMealId?: string;
}

/** Everything that belongs to one signed-in user. Nothing in it outlives `close`. */
export interface Account {
  session: Session;
  database: LocalDatabase;
  photoFiles: PhotoFiles;
  httpClient: HttpClient;
  queryClient: QueryClient;
  syncStatus: StoreApi<SyncStatus>;
  requestSync: () => void;
  /** Stores `writes` in one transaction. Resolves when the mounted queries show them. */
  writeRecords: (writes: RecordWrite[], options?: WriteOptions) => Promise<void>;
  close: () => Promise<void>;
}

/** Queries read SQLite unless they say otherwise, so they go stale only when a write says so. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export type AccountServices = Pick<
  Services,
  'apiUrl' | 'fetch' | 'clock' | 'createId' | 'databaseFiles' | 'openPhotoFiles'
>;

export async function openAccount(services: AccountServices, session: Session): Promise<Account> {
  const database = await openLocalDatabase(await services.databaseFiles.open(session.userId));
  const photoFiles = services.openPhotoFiles(session.userId);
  await removeOrphanedPhotos(database, photoFiles);

  const abortController = new AbortController();
  const { apiUrl, fetch } = services;
  const { signal } = abortController;
  const httpClient = createHttpClient({ apiUrl, fetch, signal, token: session.token });
  const queryClient = createQueryClient();
  const syncStatus = createStore<SyncStatus>(() => 'connecting');
  const { requestSync, stop: stopSync } = createSyncEngine({
    database,
    photoFiles,
    postSync: (request) => postSync(httpClient, request),
    uploadPhoto: (mealId, bytes) => uploadPhoto(httpClient, mealId, bytes),
    onRecordsChanged: (recordTypes) => void invalidateRecordQueries(queryClient, recordTypes),
    onStatusChanged: (status) => syncStatus.setState(status, true),
  });

  async function writeRecords(writes: RecordWrite[], options: WriteOptions = {}): Promise<void> {
    await database.write(async (transaction) => {
      await enqueueWrites(transaction, writes, services);
      if (options.photoMealId) await enqueuePhotoUpload(transaction, options.photoMealId);
    });
    await invalidateRecordQueries(queryClient, new Set(writes.map((write) => write.recordType)));
    requestSync();
  }

  async function closeAccount(): Promise<void> {
    const syncStopped = stopSync();
    abortController.abort();
    await syncStopped;
    queryClient.clear();
    await database.close();
  }

  const resources = { session, database, photoFiles, httpClient, queryClient, syncStatus };
  return { ...resources, requestSync, writeRecords, close: closeAccount };
}

/** Erases this phone's copy of a closed account. */
export async function eraseAccountFiles(services: AccountServices, userId: string): Promise<void> {
  const photoFiles = services.openPhotoFiles(userId);
  await Promise.all((await photoFiles.listMealIds()).map(photoFiles.delete));
  await services.databaseFiles.delete(userId);
}
