import * as HealthKit from '@kingstinct/react-native-healthkit';
import { createEntryTime, type HealthReading, type TimeRange } from '@pcos/core';
import type { HealthStore, ReadingChanges } from '../services/health-store';
import { formatWorkoutName, mapHealthKitFlow, mapHealthKitSleep } from './health-mapping';

const NO_LIMIT = 0;
const SECONDS_PER_MINUTE = 60;
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const FLOW = 'HKCategoryTypeIdentifierMenstrualFlow';
const WEIGHT = 'HKQuantityTypeIdentifierBodyMass';
// Without a unit, HealthKit answers in the one that the user prefers.
const TOTALS = {
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  active_energy: { identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal' },
} as const;

interface AnchoredPage {
  readings: HealthReading[];
  deletedSamples: readonly { uuid: string }[];
  newAnchor: string;
}

function createFilter({ startTime, endTime }: TimeRange): HealthKit.FilterForSamples {
  return { date: { startDate: new Date(startTime), endDate: new Date(endTime) } };
}

async function readWeights(
  options: HealthKit.WorkoutQueryOptionsWithAnchor,
): Promise<AnchoredPage> {
  const page = await HealthKit.queryQuantitySamplesWithAnchor(WEIGHT, { ...options, unit: 'kg' });
  const readings = page.samples.map(({ uuid, startDate, quantity }) => ({
    externalId: uuid,
    time: startDate.getTime(),
    value: quantity,
    name: '',
  }));
  return { ...page, readings };
}

async function readWorkouts(
  options: HealthKit.WorkoutQueryOptionsWithAnchor,
): Promise<AnchoredPage> {
  const page = await HealthKit.queryWorkoutSamplesWithAnchor(options);
  const readings = page.workouts.map((workout) => {
    const { uuid, startDate, duration, workoutActivityType } = workout.toJSON();
    workout.dispose();
    const name = formatWorkoutName(HealthKit.WorkoutActivityType[workoutActivityType]);
    return {
      externalId: uuid,
      time: startDate.getTime(),
      value: duration.quantity / SECONDS_PER_MINUTE,
      name,
    };
  });
  return { ...page, readings };
}

export const healthKitStore: HealthStore = {
  source: 'apple_health',
  isAvailable: () => HealthKit.isHealthDataAvailableAsync(),

  requestAccess: () =>
    HealthKit.requestAuthorization({
      toRead: [
        TOTALS.steps.identifier,
        TOTALS.active_energy.identifier,
        SLEEP,
        WEIGHT,
        'HKWorkoutTypeIdentifier',
      ],
    }),

  async readDailyTotals(kind, range) {
    const { identifier, unit } = TOTALS[kind];
    const days = await HealthKit.queryStatisticsCollectionForQuantity(
      identifier,
      ['cumulativeSum'],
      new Date(range.startTime),
      { day: 1 },
      { filter: createFilter(range), unit },
    );
    return days.flatMap(({ startDate, sumQuantity }) =>
      startDate && sumQuantity
        ? { date: createEntryTime(startDate.getTime()).localDate, value: sumQuantity.quantity }
        : [],
    );
  },

  readSleepIntervals: async (range) =>
    mapHealthKitSleep(
      await HealthKit.queryCategorySamples(SLEEP, { filter: createFilter(range), limit: NO_LIMIT }),
    ),

  // With no limit, one page holds every change. With no end date, the anchor skips no sample.
  async readChanges(kind, anchor, { startTime }): Promise<ReadingChanges> {
    const filter = { date: { startDate: new Date(startTime) } };
    const options = { filter, limit: NO_LIMIT, anchor: anchor ?? undefined };
    const page = await (kind === 'weight' ? readWeights(options) : readWorkouts(options));
    const deletedExternalIds = anchor === null ? null : page.deletedSamples.map(({ uuid }) => uuid);
    return { readings: page.readings, deletedExternalIds, anchor: page.newAnchor };
  },

  async readMenstrualFlow() {
    await HealthKit.requestAuthorization({ toRead: [FLOW] });
    return mapHealthKitFlow(await HealthKit.queryCategorySamples(FLOW, { limit: NO_LIMIT }));
  },
};
