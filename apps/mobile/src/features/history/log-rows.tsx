import { filterLogEntries, omitContradictedCheckIns, type LogEntry } from '@pcos/core';
import { groupBy } from 'es-toolkit';
import { getLogTab, LogEntryRow } from '../logs';
import type { HistoryRow } from './history-row';
import { WaterRow } from './water-row';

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

function listWaterRows(entries: LogEntry[]): HistoryRow[] {
  const entriesByDate = groupBy(filterLogEntries(entries, 'water'), (entry) => entry.localDate);
  return Object.entries(entriesByDate).flatMap(([date, dayEntries]): HistoryRow[] => {
    if (dayEntries.length === 1) return dayEntries.map(createLogRow);
    const loggedAt = Math.max(...dayEntries.map((entry) => entry.loggedAt));
    const content = <WaterRow entries={dayEntries} />;
    return [{ key: `water/${date}`, kind: 'water', marker: 'other', date, loggedAt, content }];
  });
}

/** Returns a row for each entry, except that the water of one date shares a row. */
export function listLogRows(entries: LogEntry[]): HistoryRow[] {
  const singleEntries = omitContradictedCheckIns(entries).filter(({ type }) => type !== 'water');
  return [...singleEntries.map(createLogRow), ...listWaterRows(entries)];
}
