import type { RowKind } from './history-row';

export interface FilterOption {
  filter: RowKind | 'all';
  name: string;
  /** Completes "No … on this day". */
  noun: string;
}

export const ALL_ENTRIES: FilterOption = { filter: 'all', name: 'All', noun: 'entries' };

export const FILTER_OPTIONS: FilterOption[] = [
  ALL_ENTRIES,
  { filter: 'meal', name: 'Meals', noun: 'meals' },
  { filter: 'symptom', name: 'Symptoms', noun: 'symptoms' },
  { filter: 'period', name: 'Periods', noun: 'period' },
  { filter: 'weight', name: 'Weight', noun: 'weight' },
  { filter: 'water', name: 'Water', noun: 'water' },
  { filter: 'supplement', name: 'Supplements', noun: 'supplements' },
  { filter: 'movement', name: 'Movement', noun: 'movement' },
  { filter: 'lab', name: 'Lab results', noun: 'lab results' },
];
