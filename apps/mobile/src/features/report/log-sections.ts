import {
  countRangeDays,
  getSeverityName,
  getSymptomName,
  MAX_SEVERITY,
  type CalendarDate,
  type LabResult,
  type MedicineUse,
} from '@pcos/core';
import { compact, sortBy, uniqBy, upperFirst } from 'es-toolkit';
import { formatCount } from '../../format/format-count';
import { formatLabValue } from '../labs';
import { TIME_OF_DAY_NAMES } from '../logs';
import type { SectionContent, SectionContext } from './report-document';

const NOTHING_LOGGED = 'None logged in this time.';

function describeCheckIns({
  observedDayCount,
  symptoms,
  range,
}: SectionContext['summary']): string {
  if (observedDayCount === 0) return 'No check-ins in this time.';
  const coverage = `Checked in on ${observedDayCount} of ${countRangeDays(range)} days`;
  return symptoms.length === 0 ? `${coverage}, with no symptoms.` : `${coverage}.`;
}

export function buildSymptomSection({ summary, formatter }: SectionContext): SectionContent {
  const { symptoms, observedDayCount } = summary;
  const { formatNumber } = formatter;
  const formatShare = (dayCount: number): string =>
    `${dayCount} of ${observedDayCount} (${formatNumber((100 * dayCount) / observedDayCount)}%)`;
  const scale = `1 (${getSeverityName(1)}) to ${MAX_SEVERITY} (${getSeverityName(MAX_SEVERITY)})`;
  return {
    overview: {
      finding: describeCheckIns(summary),
      facts: symptoms.map(({ symptomKey, dayCount, meanSeverity }) => ({
        label: getSymptomName(symptomKey),
        value: formatCount(dayCount, 'day'),
        detail: `mean severity ${formatNumber(meanSeverity, 1)}/${MAX_SEVERITY}`,
      })),
    },
    table: {
      note: `Counted over the days with a check-in; other days are unknown. Severity is self-rated from ${scale.toLowerCase()}.`,
      columns: ['Symptom', 'Mean severity', 'Highest severity', 'Days'],
      rows: symptoms.map(({ symptomKey, dayCount, meanSeverity, maxSeverity }) => ({
        cells: [
          getSymptomName(symptomKey),
          formatNumber(meanSeverity, 1),
          String(maxSeverity),
          formatShare(dayCount),
        ],
        barFraction: dayCount / observedDayCount,
      })),
    },
  };
}

function describeSchedule({ timesOfDay }: MedicineUse): string {
  if (timesOfDay === null) return 'not on the current list';
  const names = timesOfDay.map((timeOfDay) => TIME_OF_DAY_NAMES[timeOfDay].toLowerCase());
  return names.join(', ') || 'as needed';
}

function describeMedicines(medicines: MedicineUse[]): string {
  if (medicines.length === 0) return NOTHING_LOGGED;
  const savedCount = medicines.filter(({ timesOfDay }) => timesOfDay !== null).length;
  const otherCount = medicines.length - savedCount;
  const savedText = `${savedCount === 0 ? 'None' : savedCount} on the current list`;
  return otherCount === 0
    ? `${savedText}.`
    : `${savedText}, and ${formatCount(otherCount, 'other')} logged in this time.`;
}

export function buildMedicineSection({ summary, formatter }: SectionContext): SectionContent {
  const { medicines, range } = summary;
  const formatLogDate = (date: CalendarDate | undefined): string =>
    date === undefined ? 'Not logged' : formatter.formatDate(date, 'shortWithYear');
  return {
    overview: {
      finding: describeMedicines(medicines),
      facts: medicines.map((medicine) => ({
        value: medicine.name,
        detail: compact([medicine.dose, describeSchedule(medicine)]).join(', '),
      })),
    },
    table: {
      note: 'The schedule is the current one. A day that is not logged may still have had a dose.',
      columns: ['Name and dose', 'Schedule', 'Days logged', 'First logged', 'Last logged'],
      rows: medicines.map((medicine) => ({
        cells: [
          compact([medicine.name, medicine.dose]).join(', '),
          upperFirst(describeSchedule(medicine)),
          `${medicine.dates.length} of ${countRangeDays(range)}`,
          formatLogDate(medicine.dates[0]),
          formatLogDate(medicine.dates.at(-1)),
        ],
      })),
    },
  };
}

function describeLabResults(labResults: LabResult[], testCount: number): string {
  if (labResults.length === 0) return NOTHING_LOGGED;
  const countText = formatCount(labResults.length, 'result');
  return testCount < labResults.length ? `${countText}; the latest of each test:` : `${countText}.`;
}

export function buildLabSection({ summary, formatter }: SectionContext): SectionContent {
  const { labResults } = summary;
  const formatResultDate = ({ localDate }: LabResult): string =>
    formatter.formatDate(localDate, 'shortWithYear');
  const latestResults = uniqBy(labResults, ({ testName }) => testName.toLowerCase());
  return {
    overview: {
      finding: describeLabResults(labResults, latestResults.length),
      facts: latestResults.map((result) => ({
        label: result.testName,
        value: formatLabValue(result),
        detail: compact([
          formatResultDate(result),
          result.referenceRange && `range ${result.referenceRange}`,
        ]).join(', '),
      })),
    },
    table: {
      note: "Typed in from the laboratory's report, with its own range. The app does not interpret them.",
      columns: ['Test', 'Result', "Laboratory's range", 'Date'],
      rows: sortBy(labResults, [({ testName }) => testName.toLowerCase()]).map((result) => ({
        cells: [
          result.testName,
          formatLabValue(result),
          result.referenceRange || 'Not recorded',
          formatResultDate(result),
        ],
      })),
    },
  };
}
