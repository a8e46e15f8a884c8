import type { HealthSample } from '@pcos/core';
import { ImportedSampleRow } from '../health';
import type { HistoryRow } from './history-row';

/** Returns a row for each imported weight and workout. Daily totals have none. */
export function listImportedRows(samples: HealthSample[]): HistoryRow[] {
  return samples
    .filter(({ kind }) => kind === 'weight' || kind === 'workout')
    .map((sample) => ({
      key: sample.id,
      kind: sample.kind === 'weight' ? 'weight' : 'movement',
      marker: 'other',
      date: sample.localDate,
      loggedAt: sample.loggedAt,
      content: <ImportedSampleRow sample={sample} />,
    }));
}
