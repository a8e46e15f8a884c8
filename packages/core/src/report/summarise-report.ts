import { groupBy, maxBy, mean, orderBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import { listCycles, type Cycle, type CycleRecords, type Pause } from '../cycle';
import type { LabResult } from '../labs';
import { filterLogEntries, type LogEntry, type Supplement, type TimeOfDay } from '../logs';
import { NUTRIENT_KEYS, sumNutrients, type Meal, type NutrientKey } from '../meals';
import {
  listMetricValues,
  listObservedDays,
  listSymptomFrequencies,
  summariseDays,
  type PatternRecords,
  type SymptomFrequency,
} from '../patterns';
import { isDateInRange, type CalendarDate, type DateRange } from '../time/calendar-date';

export interface ReportRecords extends CycleRecords, PatternRecords {
  supplements: readonly Supplement[];
  labResults: readonly LabResult[];
}

export interface MedicineUse {
  name: string;
  dose: string;
  /** `null` when it is not on the saved list at this dose. */
  timesOfDay: TimeOfDay[] | null;
  /** The dates in the range on which it was logged, oldest first. */
  dates: CalendarDate[];
}

export interface NutrientMean {
  key: NutrientKey;
  meanAmount: number;
  /** The meals in which the nutrient is known for every food. */
  mealCount: number;
}

export interface ReportSummary {
  range: DateRange;
  /** Every cycle that overlaps the range, of any length, latest first. */
  cycles: Cycle[];
  /** The cycle with the most days, the open one included. */
  longestCycle: Cycle | null;
  pauses: Pause[];
  observedDayCount: number;
  symptoms: SymptomFrequency[];
  /** Those on the saved list first. */
  medicines: MedicineUse[];
  /** Latest first. */
  labResults: LabResult[];
  /** The last reading of each day in kg, oldest first. */
  weights: { date: CalendarDate; value: number }[];
  mealCount: number;
  mealDayCount: number;
  /** Omits a nutrient that is known for no meal. */
  nutrientMeans: NutrientMean[];
}

function getMedicineKey({ name, dose }: Pick<Supplement, 'name' | 'dose'>): string {
  return JSON.stringify([name.toLowerCase(), dose.toLowerCase().replace(/\s/g, '')]);
}

function listMedicines(entries: LogEntry[], supplements: readonly Supplement[]): MedicineUse[] {
  const loggedDoses = filterLogEntries(entries, 'supplement');
  const loggedDosesByKey = groupBy(loggedDoses, getMedicineKey);
  const savedUses = supplements.map(({ name, dose, timesOfDay }) => ({ name, dose, timesOfDay }));
  const loggedUses = loggedDoses.map(({ name, dose }) => ({ name, dose, timesOfDay: null }));
  const medicines = uniqBy([...savedUses, ...loggedUses], getMedicineKey).map((use) => {
    const dates = (loggedDosesByKey[getMedicineKey(use)] ?? []).map(({ localDate }) => localDate);
    return { ...use, dates: uniq(dates).sort() };
  });
  return sortBy(medicines, [
    ({ timesOfDay }) => timesOfDay === null,
    ({ name }) => name.toLowerCase(),
    ({ dates }) => dates[0] ?? '',
  ]);
}

function listNutrientMeans(meals: Meal[]): NutrientMean[] {
  const totals = meals.map((meal) => sumNutrients(meal.items));
  return NUTRIENT_KEYS.flatMap((key) => {
    const amounts = totals
      .filter(({ incompleteKeys }) => !incompleteKeys.includes(key))
      .map((total) => total.amounts[key]);
    return amounts.length > 0 ? { key, meanAmount: mean(amounts), mealCount: amounts.length } : [];
  });
}

export function summariseReport(records: ReportRecords, range: DateRange): ReportSummary {
  const filterByRange = <Dated extends { localDate: CalendarDate }>(
    items: readonly Dated[],
  ): Dated[] => items.filter((item) => isDateInRange(item.localDate, range));
  const logEntries = filterByRange(records.logEntries);
  const meals = filterByRange(records.meals).filter((meal) => meal.isConfirmed);
  const healthSamples = filterByRange(records.healthSamples);

  const cycles = listCycles(records)
    .filter(
      ({ startDate, nextStartDate }) =>
        startDate <= range.endDate && (nextStartDate === null || nextStartDate > range.startDate),
    )
    .reverse();
  const pauses = records.pauses.filter(
    ({ startDate, endDate }) =>
      startDate <= range.endDate && (endDate ?? range.endDate) >= range.startDate,
  );
  const observedDays = listObservedDays(logEntries);
  const days = summariseDays({ logEntries, meals: [], healthSamples }, []);

  return {
    range,
    cycles,
    longestCycle: maxBy(cycles, (cycle) => cycle.elapsedDayCount) ?? null,
    pauses: sortBy(pauses, ['startDate']),
    observedDayCount: observedDays.length,
    symptoms: listSymptomFrequencies(observedDays),
    medicines: listMedicines(logEntries, records.supplements),
    labResults: orderBy(
      filterByRange(records.labResults),
      ['localDate', 'testName'],
      ['desc', 'asc'],
    ),
    weights: listMetricValues(days, 'weightKg'),
    mealCount: meals.length,
    mealDayCount: uniq(meals.map(({ localDate }) => localDate)).length,
    nutrientMeans: listNutrientMeans(meals),
  };
}
