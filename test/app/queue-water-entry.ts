import type { LocalDatabase } from '@pcos/mobile/src/storage/local-database';
import { enqueueWrites } from '@pcos/mobile/src/sync/outbox';
import { createSave } from '@pcos/mobile/src/sync/record-write';
import { buildWaterEntry } from '../factories';
import { createFakeServices } from './fake-services';

/** A `prepareDatabase` step that leaves one unsynced entry in the outbox. */
export async function queueWaterEntry(database: LocalDatabase): Promise<void> {
  const write = createSave('logEntry', buildWaterEntry());
  await database.write((transaction) => enqueueWrites(transaction, [write], createFakeServices()));
}
