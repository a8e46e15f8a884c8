import { v5 as deriveUuid } from 'uuid';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../logs/log-entry';
import { MAX_NAME_LENGTH } from '../text-schema';
import type { CalendarDate } from '../time/calendar-date';
import { createEntryTime } from '../time/entry-time';
import { healthSampleSchema, type HealthSample } from './health-sample';

const SAMPLE_ID_NAMESPACE = '5d0c7a0e-3f6b-4c58-9a41-7e2b8c1d6f93';

/** Instants in milliseconds. */
export interface TimeRange {
  startTime: number;
  endTime: number;
}

export interface DailyTotal {
  date: CalendarDate;
  value: number;
}

/** One weight in kg, or one workout in minutes. */
export interface HealthReading {
  externalId: string;
  time: number;
  value: number;
  name: string;
}

type SampleOrigin = Pick<HealthSample, 'kind' | 'source'>;

export function getHealthSampleId(externalId: string): string {
  return deriveUuid(externalId, SAMPLE_ID_NAMESPACE);
}

/** Returns the start of `date` in this device's time zone. */
export function getLocalMidnight(date: CalendarDate): number {
  return Date.parse(`${date}T00:00:00`);
}

/** Returns `null` for a value that the app cannot hold, which another app may have written. */
export function createHealthSample(
  origin: SampleOrigin,
  reading: HealthReading,
): HealthSample | null {
  const { externalId, time, name } = reading;
  const isWeight = origin.kind === 'weight';
  const value = isWeight ? reading.value : Math.round(reading.value);
  const isInRange = isWeight ? value >= MIN_WEIGHT_KG && value <= MAX_WEIGHT_KG : value > 0;
  const fields = {
    id: getHealthSampleId(externalId),
    externalId,
    value,
    name: name.slice(0, MAX_NAME_LENGTH),
  };
  const sample = healthSampleSchema.safeParse({ ...origin, ...createEntryTime(time), ...fields });
  return isInRange && sample.success ? sample.data : null;
}

export function createDailyReading(
  kind: HealthSample['kind'],
  { date, value }: DailyTotal,
): HealthReading {
  return { externalId: `${kind}:${date}`, time: getLocalMidnight(date), value, name: '' };
}
