import { exceedsDailyWaterLimit, type LogEntry } from '@pcos/core';
import { and, eq, ne, sql } from 'drizzle-orm';
import { defineStatement } from '../../database/database';
import { logEntries } from '../../database/schema';
import type { RecordCheck } from './record-check';

const prepareListOtherWater = defineStatement((executor) =>
  executor
    .select({ volumeMl: sql<number>`${logEntries.volumeMl}` })
    .from(logEntries)
    .where(
      and(
        eq(logEntries.userId, sql.placeholder('userId')),
        eq(logEntries.localDate, sql.placeholder('localDate')),
        eq(logEntries.type, 'water'),
        ne(logEntries.id, sql.placeholder('id')),
      ),
    )
    .prepare('list_other_water'),
);

export const checkWaterLimit: RecordCheck<LogEntry> = async ({ executor, userId }, entry) => {
  if (entry.type !== 'water') return null;
  const { id, localDate, volumeMl } = entry;
  const otherEntries = await prepareListOtherWater(executor).execute({ userId, localDate, id });
  return exceedsDailyWaterLimit(otherEntries, volumeMl) ? 'water_limit' : null;
};
