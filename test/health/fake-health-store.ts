import { createEntryTime, type HealthReading, type TimeRange } from '@pcos/core';
import type {
  BleedingDay,
  HealthStore,
  ReadingKind,
  TotalKind,
} from '@pcos/mobile/src/services/health-store';
import { groupBy, mapValues, sum } from 'es-toolkit';

export interface DeviceQuantity {
  kind: TotalKind;
  device: 'phone' | 'watch';
  /** The start of the hours that it covers. Two devices that recorded the same hours share it. */
  time: number;
  value: number;
}

type ReadingEvent = { kind: ReadingKind } & (
  { reading: HealthReading } | { deletedExternalId: string }
);

export interface FakeHealthData {
  quantities: DeviceQuantity[];
  sleepIntervals: TimeRange[];
  /** Append to it to add or delete a reading. An anchor is an index into it. */
  events: ReadingEvent[];
  bleedingDays: BleedingDay[];
}

function isInRange(time: number, { startTime, endTime }: TimeRange): boolean {
  return startTime <= time && time <= endTime;
}

/** Like the real stores, takes each stretch of time from one device, the watch first. */
function sumQuantities(quantities: DeviceQuantity[]): number {
  const quantitiesByTime = Object.values(groupBy(quantities, (quantity) => quantity.time));
  return sum(
    quantitiesByTime.map(
      (group) => (group.find(({ device }) => device === 'watch') ?? group[0])?.value ?? 0,
    ),
  );
}

export function createFakeHealthStore(data: Partial<FakeHealthData> = {}): HealthStore {
  const { quantities = [], sleepIntervals = [], events = [], bleedingDays = [] } = data;
  return {
    source: 'apple_health',
    isAvailable: () => Promise.resolve(true),
    requestAccess: () => Promise.resolve(true),
    readDailyTotals(kind, range) {
      const selected = quantities.filter(
        (quantity) => quantity.kind === kind && isInRange(quantity.time, range),
      );
      const totals = mapValues(
        groupBy(selected, ({ time }) => createEntryTime(time).localDate),
        sumQuantities,
      );
      return Promise.resolve(Object.entries(totals).map(([date, value]) => ({ date, value })));
    },
    readSleepIntervals: (range) =>
      Promise.resolve(sleepIntervals.filter(({ endTime }) => isInRange(endTime, range))),
    readChanges(kind, anchor, range) {
      const newEvents = events.slice(Number(anchor ?? 0)).filter((event) => event.kind === kind);
      const deletedIds = newEvents.flatMap((event) =>
        'reading' in event ? [] : event.deletedExternalId,
      );
      const readings = newEvents
        .flatMap((event) => ('reading' in event ? event.reading : []))
        .filter(
          ({ externalId, time }) => isInRange(time, range) && !deletedIds.includes(externalId),
        );
      const deletedExternalIds = anchor === null ? null : deletedIds;
      return Promise.resolve({ readings, deletedExternalIds, anchor: String(events.length) });
    },
    readMenstrualFlow: () => Promise.resolve(bleedingDays),
  };
}
