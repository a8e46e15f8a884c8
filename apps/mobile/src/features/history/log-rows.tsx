import { filterLogEntries, omitContradictedCheckIns, type LogEntry } from '@pcos/core';
import { groupBy, maxBy } from 'es-toolkit';
import type { ComponentType } from 'react';
import { getLogTab, LogEntryRow } from '../logs';
import { DoseGroupRow, WaterGroupRow } from './entry-group-row';
import type { HistoryRow } from './history-row';

function createLogRow(entry: LogEntry): HistoryRow {
  return {
    key: entry.id,
    kind: getLogTab(entry.type),
    marker: entry.type === 'symptom' ? 'symptom' : 'other',
    date: entry.localDate,
    loggedAt: entry.loggedAt,
    content: <LogEntryRow entry={entry} />,
  };
}

/** Returns one row for each date of `entries`, which are all of one type. */
function listGroupRows<Entry extends LogEntry>(
  entries: Entry[],
  GroupRow: ComponentType<{ entries: Entry[] }>,
): HistoryRow[] {
  return Object.values(groupBy(entries, (entry) => entry.localDate)).flatMap((dayEntries) => {
    const latestEntry = maxBy(dayEntries, (entry) => entry.loggedAt);
    if (latestEntry === undefined || dayEntries.length === 1) return dayEntries.map(createLogRow);
    return {
      ...createLogRow(latestEntry),
      key: `${latestEntry.type}/${latestEntry.localDate}`,
      content: <GroupRow entries={dayEntries} />,
    };
  });
}

/** Returns a row for each entry, except that a date's drinks share one, and so do its doses. */
export function listLogRows(entries: LogEntry[]): HistoryRow[] {
  const singleEntries = omitContradictedCheckIns(entries).filter(
    ({ type }) => type !== 'water' && type !== 'supplement',
  );
  return [
    ...singleEntries.map(createLogRow),
    ...listGroupRows(filterLogEntries(entries, 'water'), WaterGroupRow),
    ...listGroupRows(filterLogEntries(entries, 'supplement'), DoseGroupRow),
  ];
}
