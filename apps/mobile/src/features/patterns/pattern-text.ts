import {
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

/** The formatter of the user's locale, with their units. */
export type UnitFormatter = Formatter & Pick<Settings, 'weightUnit' | 'volumeUnit'>;

export const PHASE_PHRASES: Record<CyclePhase, string> = {
  menstrual: 'during your period',
  follicular: 'in your likely follicular phase',
  ovulatory: 'around mid-cycle',
  luteal: 'in your likely luteal phase',
  unknown: 'on days with no clear phase',
};

export function useUnitFormatter(): UnitFormatter {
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
  const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const startText = formatter.formatDate(startDate, isOneYear ? 'short' : 'shortWithYear');
  return `${startText} to ${formatter.formatDate(endDate, 'shortWithYear')}`;
}
