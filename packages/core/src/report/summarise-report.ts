import { groupBy, maxBy, orderBy, sortBy, uniq } from 'es-toolkit';
import { listCycles, type Cycle, type CycleRecords, type Pause } from '../cycle';
import type { LabResult } from '../labs';
import { filterLogEntries, type LogEntry, type Supplement, type TimeOfDay } from '../logs';
import {
  listObservedDays,
  listSymptomFrequencies,
  summariseDays,
  type DaySummary,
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

export interface ReportSummary {
  range: DateRange;
  /** Every cycle that overlaps the range, of any length, latest first. */
  cycles: Cycle[];
  /** The cycle with the most days, the open one included. */
  longestCycle: Cycle | null;
  pauses: Pause[];
  observedDayCount: number;
  symptoms: SymptomFrequency[];
  medicines: MedicineUse[];
  /** Latest first. */
  labResults: LabResult[];
  days: DaySummary[];
  mealCount: number;
}

function getMedicineKey({ name, dose }: Pick<Supplement, 'name' | 'dose'>): string {
  return JSON.stringify([name.toLowerCase(), dose.toLowerCase().replace(/\s/g, '')]);
}

function listMedicines(entries: LogEntry[], supplements: readonly Supplement[]): MedicineUse[] {
  const uses = [
    ...supplements.map(({ name, dose, timesOfDay }) => ({ name, dose, timesOfDay, dates: [] })),
    ...filterLogEntries(entries, 'supplement').map(({ name, dose, localDate }) => ({
      name,
      dose,
      timesOfDay: null,
      dates: [localDate],
    })),
  ];
  const medicines = Object.values(groupBy<MedicineUse, string>(uses, getMedicineKey)).flatMap(
    (group) => {
      const dates = uniq(group.flatMap((use) => use.dates)).sort();
      return group.slice(0, 1).map((firstUse) => ({ ...firstUse, dates }));
    },
  );
  return sortBy(medicines, [({ name }) => name.toLowerCase(), ({ dates }) => dates[0] ?? '']);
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
    days: summariseDays({ logEntries, meals, healthSamples }, []),
    mealCount: meals.length,
  };
}
