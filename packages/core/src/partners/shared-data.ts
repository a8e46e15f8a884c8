import { orderBy, pick, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { cyclePhaseSchema, getCycleStatus, type CycleRecords } from '../cycle';
import { getSymptomName, type LogEntryOf } from '../logs';
import {
  addDays,
  calendarDateSchema,
  isDateInRange,
  type CalendarDate,
  type DateRange,
} from '../time/calendar-date';

export const SHARED_PERIOD_COUNT = 4;
export const SHARED_SYMPTOM_DAY_COUNT = 7;

const completeDataSchema = z.object({
  /** Newest first. `endDate` is `null` when none was logged. */
  periodDates: z.array(
    z.object({ startDate: calendarDateSchema, endDate: calendarDateSchema.nullable() }),
  ),
  /** `null` whenever the owner sees no date. The reason, such as a pause, is never shared. */
  nextPeriod: z
    .object({
      startDate: calendarDateSchema,
      windowStartDate: calendarDateSchema,
      windowEndDate: calendarDateSchema,
    })
    .nullable(),
  /** Without the cycle day, which would reveal the last period's date. */
  phase: cyclePhaseSchema,
  /** Each symptom once, at its highest severity, the most severe first. */
  symptoms: z.array(z.object({ name: z.string(), severity: z.int() })),
});
export type CompleteSharedData = z.infer<typeof completeDataSchema>;

export const shareFieldSchema = completeDataSchema.keyof();
export type ShareField = z.infer<typeof shareFieldSchema>;

/** Has a key for each shared field and no other. */
export const sharedDataSchema = completeDataSchema.partial();
export type SharedData = z.infer<typeof sharedDataSchema>;

export interface OwnerRecords extends CycleRecords {
  symptomEntries: readonly LogEntryOf<'symptom'>[];
}

export function getSharedSymptomRange(today: CalendarDate): DateRange {
  return { startDate: addDays(today, 1 - SHARED_SYMPTOM_DAY_COUNT), endDate: today };
}

function listPeriodDates({ periods }: OwnerRecords): CompleteSharedData['periodDates'] {
  return orderBy(periods, ['startDate'], ['desc'])
    .slice(0, SHARED_PERIOD_COUNT)
    .map(({ startDate, endDate }) => ({ startDate, endDate }));
}

function listSymptoms({ symptomEntries, today }: OwnerRecords): CompleteSharedData['symptoms'] {
  const range = getSharedSymptomRange(today);
  const symptoms = symptomEntries
    .filter((entry) => isDateInRange(entry.localDate, range))
    .map(({ symptomKey, severity }) => ({ name: getSymptomName(symptomKey), severity }));
  return uniqBy(orderBy(symptoms, ['severity', 'name'], ['desc', 'asc']), ({ name }) => name);
}

/** The server builds a partner's view with this, and the owner's phone builds its preview. */
export function buildSharedData(
  records: OwnerRecords,
  shareFields: readonly ShareField[],
): SharedData {
  const status = getCycleStatus(records);
  const completeData: CompleteSharedData = {
    periodDates: listPeriodDates(records),
    nextPeriod: 'prediction' in status ? status.prediction : null,
    phase: 'phase' in status ? status.phase : 'unknown',
    symptoms: listSymptoms(records),
  };
  return pick(completeData, shareFields);
}
