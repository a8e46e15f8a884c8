import { groupBy, maxBy, orderBy } from 'es-toolkit';
import type { LogEntry, LogEntryOf } from './log-entry';

export interface SymptomUsage {
  symptomKey: string;
  lastSeverity: number;
}

/** Returns the symptoms in `entries`, most used first; of equally used ones, the latest first. */
export function rankSymptoms(entries: readonly LogEntryOf<'symptom'>[]): SymptomUsage[] {
  const usages = Object.values(groupBy(entries, (entry) => entry.symptomKey)).flatMap((group) => {
    const latest = maxBy(group, (entry) => entry.loggedAt);
    return latest ? [{ latest, entryCount: group.length, loggedAt: latest.loggedAt }] : [];
  });
  return orderBy(usages, ['entryCount', 'loggedAt'], ['desc', 'desc']).map(({ latest }) => ({
    symptomKey: latest.symptomKey,
    lastSeverity: latest.severity,
  }));
}

/**
 * Drops "No symptoms" from every date that has a symptom. One phone never stores both, but two
 * offline phones can.
 */
export function omitContradictedCheckIns(entries: readonly LogEntry[]): LogEntry[] {
  const symptomDates = new Set(
    entries.filter((entry) => entry.type === 'symptom').map((entry) => entry.localDate),
  );
  return entries.filter(
    (entry) => entry.type !== 'no_symptoms' || !symptomDates.has(entry.localDate),
  );
}
