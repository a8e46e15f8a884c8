import { createHash } from 'node:crypto';
import { catalogueSchema, type Catalogue } from '@pcos/core';
import { sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import type { Database, Executor } from '../../database/database';
import { contentItems, contentVersions } from '../../database/schema';

/** Returns an empty string before the first seeding. */
export async function readCatalogueHash(executor: Executor): Promise<string> {
  const [row] = await executor.select().from(contentVersions);
  return row?.hash ?? '';
}

export async function readCatalogue(executor: Executor): Promise<Catalogue> {
  const rows = await executor.select().from(contentItems).orderBy(contentItems.position);
  return catalogueSchema.parse(
    mapValues(catalogueSchema.shape, (_schema, collection) =>
      rows.filter((row) => row.collection === collection).map(({ payload }) => payload),
    ),
  );
}

/**
 * Replaces the stored content unless it already equals `catalogue`. Processes that start together
 * are serialised by an advisory lock, and a reader sees either the old or the new content.
 */
export async function seedCatalogue(database: Database, catalogue: Catalogue): Promise<void> {
  const hash = createHash('sha256').update(JSON.stringify(catalogue)).digest('hex');
  const rows = catalogueSchema.keyof().options.flatMap((collection) =>
    catalogue[collection].map((payload, position) => ({
      collection,
      id: payload.id,
      position,
      payload,
    })),
  );
  await database.runTransaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('content'))`);
    if ((await readCatalogueHash(transaction)) === hash) return;
    await transaction.delete(contentItems);
    await transaction.delete(contentVersions);
    await transaction.insert(contentItems).values(rows);
    await transaction.insert(contentVersions).values({ hash });
  });
}
