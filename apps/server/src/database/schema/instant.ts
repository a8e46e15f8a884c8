import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that is read and written as milliseconds since the Unix epoch. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (milliseconds) => new Date(milliseconds).toISOString(),
  fromDriver: (timestamp) => Date.parse(timestamp),
});
