import type { CalendarDate } from '@pcos/core';
import { router } from 'expo-router';
import { openLabResult } from '../labs';
import { openLogSheet } from '../logs';
import type { RowKind } from './history-row';

export function openNewEntry(kind: RowKind, date: CalendarDate): void {
  if (kind === 'meal') router.push({ pathname: '/meal/capture', params: { date } });
  else if (kind === 'lab') openLabResult({ date });
  else openLogSheet({ tab: kind, date });
}
