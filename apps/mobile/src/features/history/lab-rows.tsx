import type { LabResult } from '@pcos/core';
import { LabResultRow } from '../labs';
import type { HistoryRow } from './history-row';

export function listLabRows(results: LabResult[]): HistoryRow[] {
  return results.map((result) => ({
    key: result.id,
    kind: 'lab',
    marker: 'other',
    date: result.localDate,
    loggedAt: null,
    content: <LabResultRow result={result} />,
  }));
}
