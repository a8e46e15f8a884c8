import { getSymptomShare, MIN_COMPARED_DAY_COUNT, type SymptomRate } from '@pcos/core';
import { formatCount } from '../../format/format-count';
import type { ChartBar } from '../../ui/chart/chart-data';
import { formatPercent, formatRate } from './pattern-text';

export type RateGroup = SymptomRate & Pick<ChartBar, 'label' | 'color'>;

function hasFewDays({ observedDayCount }: SymptomRate): boolean {
  return observedDayCount > 0 && observedDayCount < MIN_COMPARED_DAY_COUNT;
}

/** Labels every bar with counts if one has few days, whose percentage would look too certain. */
export function createRateBars(groups: readonly RateGroup[]): ChartBar[] {
  const isShowingCounts = groups.some(hasFewDays);
  return groups.map((group) => {
    const { label, color, symptomDayCount, observedDayCount } = group;
    const isEmpty = observedDayCount === 0;
    const valueLabel = isShowingCounts
      ? `${symptomDayCount} of ${observedDayCount}`
      : formatPercent(group);
    return {
      label,
      color,
      caption: formatCount(observedDayCount, 'day'),
      value: isEmpty ? null : getSymptomShare(group),
      valueLabel: isEmpty ? '' : valueLabel,
      isFaded: hasFewDays(group),
      tooltip: { title: label, text: isEmpty ? 'No days logged' : formatRate(group) },
    };
  });
}
