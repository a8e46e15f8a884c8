import { countRangeDays, getSymptomName, MAX_SEVERITY, type MedicineUse } from '@pcos/core';
import { uniqBy } from 'es-toolkit';
import { formatCount } from '../../format/format-count';
import type { Formatter } from '../../format/formatter';
import { formatLabValue } from '../labs';
import { TIME_OF_DAY_NAMES } from '../logs';
import { joinLeadingItems, type SectionContent, type SectionContext } from './report-document';

export function buildSymptomSection({ summary, formatter }: SectionContext): SectionContent {
  const { symptoms, observedDayCount, range } = summary;
  const coverage = `Checked in on ${observedDayCount} of ${countRangeDays(range)} days.`;
  const frequencies = symptoms.map(
    ({ symptomKey, dayCount }) =>
      `${getSymptomName(symptomKey)} on ${formatCount(dayCount, 'day')}`,
  );
  return {
    highlight: `${coverage} ${symptoms.length === 0 ? 'No symptoms logged.' : joinLeadingItems(frequencies)}`,
    note: `Counted over the days with a check-in; other days are unknown. Severity is self-rated from 1 (very mild) to ${MAX_SEVERITY}.`,
    columns: ['Symptom', 'Days', 'Average severity', 'Highest'],
    rows: symptoms.map(({ symptomKey, dayCount, meanSeverity, maxSeverity }) => [
      getSymptomName(symptomKey),
      `${dayCount} of ${observedDayCount}`,
      formatter.formatNumber(meanSeverity, 1),
      String(maxSeverity),
    ]),
  };
}

function describeSchedule({ timesOfDay }: MedicineUse): string {
  if (timesOfDay === null) return 'Not on the current list';
  return timesOfDay.map((timeOfDay) => TIME_OF_DAY_NAMES[timeOfDay]).join(', ') || 'As needed';
}

function describeUse({ dates }: MedicineUse, { formatDate }: Formatter): string {
  const [firstDate, lastDate] = [dates[0], dates.at(-1)];
  if (firstDate === undefined || lastDate === undefined) return 'Not logged';
  const first = formatDate(firstDate, 'shortWithYear');
  if (dates.length === 1) return first;
  return `${dates.length} days, ${first} to ${formatDate(lastDate, 'shortWithYear')}`;
}

export function buildMedicineSection({
  summary: { medicines },
  formatter,
}: SectionContext): SectionContent {
  const names = medicines.map(
    (medicine) =>
      `${`${medicine.name} ${medicine.dose}`.trim()} (${describeSchedule(medicine).toLowerCase()})`,
  );
  return {
    highlight: medicines.length === 0 ? 'None logged.' : joinLeadingItems(names),
    note: 'A day that is not logged may still have had a dose.',
    columns: ['Name', 'Dose', 'Taken', 'Logged'],
    rows: medicines.map((medicine) => [
      medicine.name,
      medicine.dose || 'Not recorded',
      describeSchedule(medicine),
      describeUse(medicine, formatter),
    ]),
  };
}

export function buildLabSection({
  summary: { labResults },
  formatter: { formatDate },
}: SectionContext): SectionContent {
  const latestResults = uniqBy(labResults, (result) => result.testName.toLowerCase()).map(
    (result) =>
      `${result.testName} ${formatLabValue(result)} (${formatDate(result.localDate, 'shortWithYear')})`,
  );
  return {
    highlight:
      labResults.length === 0 ? 'None logged in this time.' : joinLeadingItems(latestResults),
    note: "Typed in from the laboratory's report, with its own range. The app does not interpret them.",
    columns: ['Test', 'Result', "Laboratory's range", 'Date'],
    rows: labResults.map((result) => [
      result.testName,
      formatLabValue(result),
      result.referenceRange || 'Not recorded',
      formatDate(result.localDate, 'shortWithYear'),
    ]),
  };
}
