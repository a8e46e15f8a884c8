import { expect, it } from 'vitest';
import { buildMeal } from '../../../../test/factories';
import { createMemoryDatabaseFiles } from '../../../../test/storage/memory-database-files';
import { createMemoryPhotoFiles } from '../../../../test/storage/memory-photo-files';
import { openLocalDatabase } from '../storage/local-database';
import { photoUploads, rejections } from '../storage/schema';
import { enqueueWrites } from './outbox';
import { enqueuePhotoUpload, removeOrphanedPhotos } from './photo-queue';
import { createSave } from './record-write';

const SOURCE = { clock: { getTime: () => 0 }, createId: () => crypto.randomUUID() };

it('keeps the queued photos of live and rejected meals, and drops the others', async () => {
  const database = await openLocalDatabase(await createMemoryDatabaseFiles().open('user'));
  const liveMeal = buildMeal();
  const rejectedMealId = crypto.randomUUID();
  await database.write(async (transaction) => {
    await enqueueWrites(transaction, [createSave('meal', liveMeal)], SOURCE);
    await transaction
      .insert(rejections)
      .values({ recordType: 'meal', recordId: rejectedMealId, reason: 'future_date' });
    for (const mealId of [liveMeal.id, rejectedMealId, crypto.randomUUID()]) {
      await enqueuePhotoUpload(transaction, mealId);
    }
  });

  await removeOrphanedPhotos(database, createMemoryPhotoFiles());

  const rows = await database.read(async (queryable) => queryable.select().from(photoUploads));
  expect(new Set(rows.map((row) => row.mealId))).toEqual(new Set([liveMeal.id, rejectedMealId]));
});
