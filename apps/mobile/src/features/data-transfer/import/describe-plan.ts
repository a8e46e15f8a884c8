import {
  createEntryTime,
  isWritten,
  periodSchema,
  type ImportContent,
  type ImportOutcome,
  type PlannedRecord,
  type RecordType,
} from '@pcos/core';
import { groupBy, partition, sortBy } from 'es-toolkit';
import type { Formatter } from '../../../format/formatter';

export interface PlanRow {
  title: string;
  subtitle?: string;
  count?: number;
}

export type PlanSections = Record<
  'added' | 'merged' | 'skipped',
  { count: number; rows: PlanRow[] }
>;

const TYPE_LABELS: Partial<Record<RecordType, string>> = {
  profile: 'Profile and settings',
  period: 'Periods',
  pause: 'Pauses',
  meal: 'Meals',
  customFood: 'Your own foods',
  logEntry: 'Symptoms and other logs',
  customSymptom: 'Your own symptoms',
  supplement: 'Supplements and medicines',
  healthSample: 'Health app readings',
  labResult: 'Lab results',
  favourite: 'Favourites',
  pathPlan: 'Path plans',
  pathTask: 'Path activities',
  shoppingTick: 'Shopping list ticks',
};

const OUTCOME_NOTES: Record<ImportOutcome, string | undefined> = {
  added: undefined,
  restored: 'Deleted here earlier, and will come back',
  merged: 'Fills in a period that has no end here',
  replaced: 'Replaces what you have here',
  duplicate: 'Already here',
  conflict: 'Different here, so yours is kept',
};

const SOURCE_NAMES = {
  clue: 'Clue',
  flo: 'Flo',
  drip: 'drip',
  csv: 'your spreadsheet',
  health_store: 'Apple Health',
};

export function describeSource(content: ImportContent, { formatDate }: Formatter): string {
  if (content.kind === 'periods') return `From ${SOURCE_NAMES[content.source]}.`;
  return `From your export of ${formatDate(createEntryTime(content.exportedAt).localDate, 'longWithYear')}.`;
}

function listPeriodRows(records: PlannedRecord[], { formatDate }: Formatter): PlanRow[] {
  const periods = records.map(({ payload, outcome }) => ({
    ...periodSchema.parse(payload),
    outcome,
  }));
  return sortBy(periods, ['startDate'])
    .reverse()
    .map(({ startDate, endDate, outcome }) => ({
      title:
        endDate === null
          ? `From ${formatDate(startDate, 'shortWithYear')}`
          : `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'shortWithYear')}`,
      subtitle: OUTCOME_NOTES[outcome],
    }));
}

function listCountRows(records: PlannedRecord[]): PlanRow[] {
  const rows = records.map(({ recordType, outcome }) => ({
    title: TYPE_LABELS[recordType] ?? 'Other entries',
    subtitle: OUTCOME_NOTES[outcome],
  }));
  // Rows with a note come first, so that a restored entry is not hidden behind "Show more".
  const sortedRows = partition(rows, (row) => row.subtitle !== undefined).flat();
  const groups = Object.values(groupBy(sortedRows, (row) => `${row.title}/${row.subtitle ?? ''}`));
  return groups.flatMap((group) =>
    group.slice(0, 1).map((row) => ({ ...row, count: group.length })),
  );
}

/** Lists each period of a history, and counts the records of an export by type. */
export function describePlan(
  content: ImportContent,
  plan: PlannedRecord[],
  formatter: Formatter,
): PlanSections {
  const isMerged = ({ outcome }: PlannedRecord): boolean =>
    outcome === 'merged' || outcome === 'replaced';
  const describeSection = (records: PlannedRecord[]): PlanSections['added'] => ({
    count: records.length,
    rows: content.kind === 'periods' ? listPeriodRows(records, formatter) : listCountRows(records),
  });

  const skipped = describeSection(plan.filter((record) => !isWritten(record)));
  const unreadableRows = (content.kind === 'periods' ? content.skippedRows : []).map((row) => ({
    title: row.location,
    subtitle: row.reason,
  }));
  return {
    added: describeSection(plan.filter((record) => isWritten(record) && !isMerged(record))),
    merged: describeSection(plan.filter(isMerged)),
    skipped: {
      count: skipped.count + unreadableRows.length,
      rows: [...unreadableRows, ...skipped.rows],
    },
  };
}
