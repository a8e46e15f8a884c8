import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Queryable } from './local-database';
import { localValues } from './schema';

/** Describes one JSON value that stays on this phone, in the account's encrypted database. */
export interface LocalValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Used when nothing is stored, or when the stored value no longer matches `schema`. */
  defaultValue: Value;
}

export async function readLocalValue<Value>(
  queryable: Queryable,
  { key, schema, defaultValue }: LocalValue<Value>,
): Promise<Value> {
  const [row] = await queryable.select().from(localValues).where(eq(localValues.key, key));
  const result = schema.safeParse(row?.value);
  return result.success ? result.data : defaultValue;
}

/** A `value` of `null` removes the stored one. */
export async function writeLocalValue<Value>(
  queryable: Queryable,
  { key }: LocalValue<Value>,
  value: Value | null,
): Promise<void> {
  if (value === null) {
    await queryable.delete(localValues).where(eq(localValues.key, key));
    return;
  }
  await queryable
    .insert(localValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: localValues.key, set: { value } });
}
