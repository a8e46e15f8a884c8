import type { LogEntry, Supplement } from '@pcos/core';
import { round } from 'es-toolkit';
import { createEntry, type DemoDay } from './demo-day';
import symptomProbabilities from './demo-symptoms.json';

const PERIOD_DAY_COUNT = 4;
const PREMENSTRUAL_DAY_COUNT = 7;
const HOURS_BY_TIME_OF_DAY = { morning: 8, midday: 13, evening: 19, bedtime: 22 };
const WATER_HOURS = [8, 11, 14, 17, 20];
const MOVEMENT_NAMES = ['Walking', 'Walking', 'Yoga', 'Strength training', 'Cycling', 'Swimming'];
const MEAN_WEIGHT_KG = 76;
const WEIGHT_DRIFT_KG = 2;
const WEIGHT_DRIFT_TIME_SCALE_MS = 120 * 24 * 60 * 60 * 1000;

function getCycleStage(day: DemoDay): 'duringPeriod' | 'beforePeriod' | 'otherwise' {
  if (day.cycleDay <= PERIOD_DAY_COUNT) return 'duringPeriod';
  return day.daysUntilNextPeriod <= PREMENSTRUAL_DAY_COUNT ? 'beforePeriod' : 'otherwise';
}

function generateSymptoms(day: DemoDay): LogEntry[] {
  const { random } = day;
  const stage = getCycleStage(day);
  const symptoms = symptomProbabilities.filter((symptom) => random.drawBoolean(symptom[stage]));
  if (symptoms.length === 0) return [{ ...createEntry(day, 21), type: 'no_symptoms' }];
  return symptoms.map(({ symptomKey }) => ({
    ...createEntry(day, 21),
    type: 'symptom',
    symptomKey,
    severity: random.drawInteger(1, 3) + (stage === 'otherwise' ? 0 : 1),
  }));
}

function generateWater(day: DemoDay): LogEntry[] {
  const { random, isToday } = day;
  const hours = isToday
    ? WATER_HOURS.slice(0, 2)
    : WATER_HOURS.filter(() => random.drawBoolean(0.8));
  return hours.map((hour) => ({
    ...createEntry(day, hour),
    type: 'water',
    volumeMl: random.drawElement([250, 500]),
  }));
}

function generateDoses(day: DemoDay, { id, name, dose, timesOfDay }: Supplement): LogEntry[] {
  return timesOfDay
    .filter((timeOfDay) => (day.isToday ? timeOfDay === 'morning' : day.random.drawBoolean(0.9)))
    .map((timeOfDay) => ({
      ...createEntry(day, HOURS_BY_TIME_OF_DAY[timeOfDay]),
      type: 'supplement',
      name,
      dose,
      supplementId: id,
      timeOfDay,
    }));
}

function generateWeight(day: DemoDay): LogEntry {
  const entry = createEntry(day, 7);
  const driftKg = WEIGHT_DRIFT_KG * Math.sin(entry.loggedAt / WEIGHT_DRIFT_TIME_SCALE_MS);
  const noiseKg = day.random.drawInteger(-4, 4) / 10;
  return { ...entry, type: 'weight', weightKg: round(MEAN_WEIGHT_KG + driftKg + noiseKg, 1) };
}

function generateMovement(day: DemoDay): LogEntry {
  return {
    ...createEntry(day, 17),
    type: 'movement',
    name: day.random.drawElement(MOVEMENT_NAMES),
    durationMinutes: day.random.drawElement([20, 30, 30, 45, 60]),
  };
}

/** Today has only a morning's entries, which leaves something to log. */
export function generateLogEntries(day: DemoDay, supplements: Supplement[]): LogEntry[] {
  const entries = [
    ...generateWater(day),
    ...supplements.flatMap((supplement) => generateDoses(day, supplement)),
  ];
  if (day.isToday) return entries;
  if (day.random.drawBoolean(0.85)) entries.push(...generateSymptoms(day));
  if (day.random.drawBoolean(0.2)) entries.push(generateWeight(day));
  if (day.random.drawBoolean(0.5)) entries.push(generateMovement(day));
  return entries;
}
