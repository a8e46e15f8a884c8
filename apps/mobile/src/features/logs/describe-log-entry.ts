import {
  formatVolume,
  formatWeight,
  getSeverityName,
  getSymptomName,
  type LogEntry,
  type Settings,
} from '@pcos/core';
import type { Formatter } from '../../format/formatter';

interface LogEntryDescription {
  title: string;
  /** Empty when the title says everything. */
  detail: string;
}

export function describeLogEntry(
  entry: LogEntry,
  { weightUnit, volumeUnit, hideWeight }: Settings,
  { formatNumber }: Formatter,
): LogEntryDescription {
  switch (entry.type) {
    case 'symptom':
      return { title: getSymptomName(entry.symptomKey), detail: getSeverityName(entry.severity) };
    case 'no_symptoms':
      return { title: 'No symptoms', detail: '' };
    case 'weight': {
      const detail = hideWeight ? 'Hidden' : formatWeight(entry.weightKg, weightUnit, formatNumber);
      return { title: 'Weight', detail };
    }
    case 'water':
      return { title: 'Water', detail: formatVolume(entry.volumeMl, volumeUnit, formatNumber) };
    case 'supplement':
      return { title: entry.name, detail: entry.dose };
    case 'movement':
      return { title: entry.name, detail: `${formatNumber(entry.durationMinutes)} min` };
  }
}
