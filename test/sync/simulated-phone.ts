import type { Clock, Mutation, SyncRequest, SyncResponse } from '@pcos/core';
import { openLocalDatabase } from '@pcos/mobile/src/storage/local-database';
import { records } from '@pcos/mobile/src/storage/schema';
import { exchangeChanges, type ExchangeResult } from '@pcos/mobile/src/sync/exchange-changes';
import { enqueueWrites, listNextMutations } from '@pcos/mobile/src/sync/outbox';
import type { RecordWrite } from '@pcos/mobile/src/sync/record-write';
import { listRejections, type Rejection } from '@pcos/mobile/src/sync/rejections';
import { createMemoryDatabaseFiles } from '../storage/memory-database-files';

const USER_ID = 'simulated-user';

export type PostSync = (request: SyncRequest) => Promise<SyncResponse>;

export interface PhoneState {
  records: (typeof records.$inferSelect)[];
  pendingMutations: Mutation[];
  rejections: Rejection[];
}

/** The app's real storage and sync client, without its timers. */
export interface SimulatedPhone {
  /** Resolves with the ID of the mutation. */
  saveWrite: (write: RecordWrite) => Promise<string>;
  syncOnce: (postSync: PostSync) => Promise<ExchangeResult>;
  restart: () => Promise<void>;
  readState: () => Promise<PhoneState>;
  erase: () => Promise<void>;
}

export async function createSimulatedPhone(clock: Clock): Promise<SimulatedPhone> {
  const files = createMemoryDatabaseFiles();
  let database = await openLocalDatabase(await files.open(USER_ID));
  return {
    async saveWrite(write) {
      const mutationId = crypto.randomUUID();
      const source = { clock, createId: () => mutationId };
      await database.write((transaction) => enqueueWrites(transaction, [write], source));
      return mutationId;
    },
    syncOnce: (postSync) => exchangeChanges(database, postSync),
    async restart() {
      await database.close();
      database = await openLocalDatabase(await files.open(USER_ID));
    },
    readState: () =>
      database.read(async (queryable) => ({
        records: await queryable.select().from(records),
        pendingMutations: await listNextMutations(queryable),
        rejections: await listRejections(queryable),
      })),
    erase: () => files.delete(USER_ID),
  };
}
