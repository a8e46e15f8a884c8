import { expect, it } from 'vitest';
import {
  formatWorkoutName,
  mapHealthConnectSleep,
  mapHealthKitFlow,
  mapHealthKitSleep,
} from './health-mapping';

const ISO_RANGE = { startTime: '1970-01-01T00:00:01Z', endTime: '1970-01-01T00:00:02Z' };

it.each([
  [0, 0],
  [1, 1],
  [2, 0],
  [3, 1],
  [4, 1],
  [5, 1],
])('maps the HealthKit sleep value %i to %i intervals', (value, expectedCount) => {
  expect(mapHealthKitSleep([{ value, startDate: new Date(0), endDate: new Date(1) }])).toHaveLength(
    expectedCount,
  );
});

it.each([
  [1, 0],
  [2, 1],
  [3, 0],
  [4, 1],
  [5, 1],
  [6, 1],
])('maps the Health Connect sleep stage %i to %i intervals', (stage, expectedCount) => {
  expect(mapHealthConnectSleep([{ ...ISO_RANGE, stages: [{ ...ISO_RANGE, stage }] }])).toHaveLength(
    expectedCount,
  );
});

it('counts a Health Connect session without stages as asleep', () => {
  expect(mapHealthConnectSleep([ISO_RANGE])).toEqual([{ startTime: 1000, endTime: 2000 }]);
});

it('expands a flow sample that spans several days', () => {
  const sample = { value: 4, startDate: new Date(2026, 5, 1), endDate: new Date(2026, 5, 3) };

  expect(mapHealthKitFlow([sample])).toEqual([
    { date: '2026-06-01', flow: 'heavy' },
    { date: '2026-06-02', flow: 'heavy' },
  ]);
});

it('skips a day with no flow', () => {
  expect(mapHealthKitFlow([{ value: 5, startDate: new Date(0), endDate: new Date(0) }])).toEqual(
    [],
  );
});

it.each([
  ['traditionalStrengthTraining', 'Traditional strength training'],
  ['ROCK_CLIMBING', 'Rock climbing'],
  ['OTHER_WORKOUT', 'Workout'],
  [undefined, 'Workout'],
])('names the workout %s "%s"', (constantName, expected) => {
  expect(formatWorkoutName(constantName)).toBe(expected);
});
