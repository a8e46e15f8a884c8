import { addDays, FREE_HISTORY_DAY_COUNT, type DateRange } from '@pcos/core';
import { useState } from 'react';
import { useHasAccess } from '../../account/entitlements';
import { useToday } from '../../services/use-today';

export interface RangeOption {
  label: string;
  dayCount: number;
}

const FREE_OPTION = { label: '30 days', dayCount: FREE_HISTORY_DAY_COUNT };
const DEFAULT_MEMBER_OPTION = { label: '3 months', dayCount: 91 };
const DAYS_PER_CENTURY = 36_525;

export const RANGE_OPTIONS: RangeOption[] = [
  FREE_OPTION,
  DEFAULT_MEMBER_OPTION,
  { label: '6 months', dayCount: 183 },
  { label: '1 year', dayCount: 365 },
  { label: 'All time', dayCount: DAYS_PER_CENTURY },
];

export interface PatternRange {
  range: DateRange;
  option: RangeOption;
  isOptionLocked: (option: RangeOption) => boolean;
  selectOption: (option: RangeOption) => void;
}

export function usePatternRange(): PatternRange {
  const today = useToday();
  const hasFullHistory = useHasAccess('full_history');
  const [selectedOption, selectOption] = useState(DEFAULT_MEMBER_OPTION);
  const option = hasFullHistory ? selectedOption : FREE_OPTION;
  return {
    range: { startDate: addDays(today, 1 - option.dayCount), endDate: today },
    option,
    isOptionLocked: (candidate) => !hasFullHistory && candidate !== FREE_OPTION,
    selectOption,
  };
}
