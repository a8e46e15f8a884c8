import {
  comparePhaseRates,
  getSymptomName,
  KNOWN_PHASES,
  listPhaseRates,
  sumSymptomRates,
  type DaySummary,
  type PhaseRate,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { formatCount } from '../../format/format-count';
import { PHASES } from '../cycle';
import { BarChart } from './bar-chart';
import { ChartCard } from './chart-card';
import { createRateBars } from './create-rate-bars';
import { formatRate, formatSymptomInSentence, PHASE_PHRASES } from './pattern-text';

const MIN_STABLE_DAY_COUNT = 15;

/** A fifth label does not fit a small phone, so the unknown phase takes only a spare position. */
function selectChartedRates(rates: PhaseRate[]): PhaseRate[] {
  const hasUnknownPhase = rates.some(({ phase }) => phase === 'unknown');
  if (hasUnknownPhase) return rates.slice(0, KNOWN_PHASES.length);
  return KNOWN_PHASES.map(
    (phase) =>
      rates.find((rate) => rate.phase === phase) ?? {
        phase,
        symptomDayCount: 0,
        observedDayCount: 0,
      },
  );
}

function describeRates(rates: PhaseRate[], symptom: string): string {
  const comparison = comparePhaseRates(rates);
  if (comparison.kind === 'highest') {
    const { rate } = comparison;
    const caveat =
      rate.observedDayCount < MIN_STABLE_DAY_COUNT ? ' With so few days, this may change.' : '';
    return `You logged ${symptom} most often ${PHASE_PHRASES[rate.phase]}: ${formatRate(rate)}.${caveat}`;
  }
  const total = formatRate(sumSymptomRates(rates));
  return comparison.kind === 'similar'
    ? `You logged ${symptom} on ${total}, with no phase clearly standing out.`
    : `You logged ${symptom} on ${total}. It takes more days in each phase to compare them.`;
}

function describeUnknownPhase(rates: PhaseRate[]): string | undefined {
  const unknownRate = rates.find(({ phase }) => phase === 'unknown');
  if (unknownRate === undefined) return undefined;
  return rates.length > KNOWN_PHASES.length
    ? `Leaves out ${formatCount(unknownRate.observedDayCount, 'day')} with no clear phase.`
    : 'A phase is unclear before your first logged period, in a pause, and when a cycle is very long or hard to predict.';
}

export function PhaseCard(props: { days: DaySummary[]; symptomKey: string }): ReactNode {
  const rates = listPhaseRates(props.days, props.symptomKey);
  const chartedRates = selectChartedRates(rates);
  const bars = createRateBars(
    chartedRates.map((rate) => {
      const { name, color } = PHASES[rate.phase];
      return { ...rate, label: name, color };
    }),
  );
  const title = `${getSymptomName(props.symptomKey)} by cycle phase`;
  return (
    <ChartCard
      title={title}
      subtitle="Share of logged days"
      finding={describeRates(chartedRates, formatSymptomInSentence(props.symptomKey))}
      footnote={describeUnknownPhase(rates)}
    >
      <BarChart title={title} bars={bars} />
    </ChartCard>
  );
}
