import {
  countDaysBetween,
  getSymptomName,
  getSymptomShare,
  type CyclePhase,
  type DateRange,
  type Settings,
  type SymptomRate,
} from '@pcos/core';
import { useSettings } from '../../account/settings-context';
import { formatCount } from '../../format/format-count';
import { useFormatter, type Formatter } from '../../format/formatter';

/** What turns a value into the user's words: their locale and their units. */
export type Wording = Formatter & Pick<Settings, 'weightUnit' | 'volumeUnit'>;

const MAX_DAY_COUNT_WITHOUT_YEAR = 183;

export const PHASE_PHRASES: Record<CyclePhase, string> = {
  menstrual: 'during your period',
  follicular: 'in your likely follicular phase',
  ovulatory: 'around mid-cycle',
  luteal: 'in your likely luteal phase',
  unknown: 'on days with no clear phase',
};

export function useWording(): Wording {
  const { weightUnit, volumeUnit } = useSettings();
  return { ...useFormatter(), weightUnit, volumeUnit };
}

/** Returns the name for the middle of a sentence: "low mood", but "IBS". */
export function formatSymptomInSentence(symptomKey: string): string {
  return getSymptomName(symptomKey).replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
}

export function formatRate({ symptomDayCount, observedDayCount }: SymptomRate): string {
  return `${symptomDayCount} of ${formatCount(observedDayCount, 'day')}`;
}

export function formatPercent(rate: SymptomRate): string {
  return `${Math.round(100 * getSymptomShare(rate))}%`;
}

export function formatDateRange({ startDate, endDate }: DateRange, formatter: Formatter): string {
  const isShort = countDaysBetween(startDate, endDate) <= MAX_DAY_COUNT_WITHOUT_YEAR;
  const startText = formatter.formatDate(startDate, isShort ? 'short' : 'shortWithYear');
  return `${startText} to ${formatter.formatDate(endDate, 'shortWithYear')}`;
}
