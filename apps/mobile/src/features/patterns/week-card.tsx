import { getSymptomName, listWeekRates, sumSymptomRates, type DaySummary } from '@pcos/core';
import type { ReactNode } from 'react';
import { useFormatter } from '../../format/formatter';
import { BarChart } from './bar-chart';
import { ChartCard } from './chart-card';
import { createRateBars } from './create-rate-bars';
import { formatRate, formatSymptomInSentence } from './pattern-text';

const WEEK_COUNT = 4;

/** Replaces the chart by phase when no observed day has a known phase. */
export function WeekCard(props: { days: DaySummary[]; symptomKey: string }): ReactNode {
  const { days, symptomKey } = props;
  const { formatDate } = useFormatter();
  const rates = listWeekRates(days, symptomKey, WEEK_COUNT);
  const bars = createRateBars(
    rates.map((rate) => ({ ...rate, label: formatDate(rate.startDate, 'short'), color: 'luteal' })),
  );
  const title = `${getSymptomName(symptomKey)} by week`;
  const total = formatRate(sumSymptomRates(rates));
  return (
    <ChartCard
      title={title}
      subtitle="Share of logged days, in the week from each date"
      finding={`You logged ${formatSymptomInSentence(symptomKey)} on ${total} in these four weeks.`}
      footnote="These days have no clear cycle phase. Phases often become clear when your next period is logged, except in a pause or a very long cycle."
    >
      <BarChart title={title} bars={bars} />
    </ChartCard>
  );
}
