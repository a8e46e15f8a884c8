import {
  comparePhaseRates,
  getSymptomName,
  getSymptomShare,
  listPhaseRates,
  MIN_COMPARED_DAY_COUNT,
  type DaySummary,
  type PhaseRate,
} from '@pcos/core';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { formatCount } from '../../format/format-count';
import type { ChartBar } from '../../ui/chart/chart-data';
import { PHASES } from '../cycle';
import { BarChart } from './bar-chart';
import { ChartCard } from './chart-card';
import { formatPercent, formatRate, formatSymptomInSentence, PHASE_PHRASES } from './wording';

/** A fifth label does not fit a small phone. The fifth rate is always the unknown phase. */
const MAX_BAR_COUNT = 4;
const MIN_STEADY_DAY_COUNT = 15;

function createBar(rate: PhaseRate): ChartBar {
  const { name, color } = PHASES[rate.phase];
  const { symptomDayCount, observedDayCount } = rate;
  // A percentage of a few days would look more certain than it is.
  const hasFewDays = observedDayCount < MIN_COMPARED_DAY_COUNT;
  return {
    label: name,
    caption: formatCount(observedDayCount, 'day'),
    value: getSymptomShare(rate),
    valueLabel: hasFewDays ? `${symptomDayCount} of ${observedDayCount}` : formatPercent(rate),
    color: rate.phase === 'unknown' ? 'textMuted' : color,
    isFaded: hasFewDays,
    tooltip: { title: name, text: formatRate(rate) },
  };
}

function describeRates(rates: PhaseRate[], symptom: string): string {
  const comparison = comparePhaseRates(rates);
  if (comparison.kind === 'highest') {
    const { rate } = comparison;
    const caveat =
      rate.observedDayCount < MIN_STEADY_DAY_COUNT ? ' With so few days, this may change.' : '';
    return `You logged ${symptom} most often ${PHASE_PHRASES[rate.phase]}: ${formatRate(rate)}.${caveat}`;
  }
  const total = formatRate({
    symptomDayCount: sumBy(rates, (rate) => rate.symptomDayCount),
    observedDayCount: sumBy(rates, (rate) => rate.observedDayCount),
  });
  return comparison.kind === 'similar'
    ? `You logged ${symptom} on ${total}, with no phase standing out.`
    : `You logged ${symptom} on ${total}. It takes more days in each phase to compare them.`;
}

export function PhaseCard(props: { days: DaySummary[]; symptomKey: string }): ReactNode {
  const rates = listPhaseRates(props.days, props.symptomKey);
  const chartedRates = rates.slice(0, MAX_BAR_COUNT);
  const omittedRate = rates[MAX_BAR_COUNT];
  const title = `${getSymptomName(props.symptomKey)} by cycle phase`;
  const footnote = rates.some((rate) => rate.phase === 'unknown')
    ? 'A phase is unclear before your first logged period, in a pause, and when a cycle is very long or hard to predict.'
    : undefined;
  return (
    <ChartCard
      title={title}
      subtitle="Share of logged days"
      finding={describeRates(chartedRates, formatSymptomInSentence(props.symptomKey))}
      footnote={
        omittedRate
          ? `Leaves out ${formatCount(omittedRate.observedDayCount, 'day')} with no clear phase.`
          : footnote
      }
    >
      <BarChart title={title} bars={chartedRates.map(createBar)} />
    </ChartCard>
  );
}
