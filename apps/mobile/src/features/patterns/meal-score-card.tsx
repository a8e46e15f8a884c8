import {
  averageMealScore,
  MAX_SEVERITY,
  MIN_COMPARED_DAY_COUNT,
  type DaySummary,
  type MealScoreGroup,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { formatCount } from '../../format/format-count';
import type { ChartBar } from '../../ui/chart/chart-data';
import { ProgressBar } from '../../ui/progress-bar';
import { BarChart } from './bar-chart';
import { ChartCard } from './chart-card';
import { formatSymptomInSentence } from './pattern-text';

const MIN_SCORE_DIFFERENCE = 5;

const ABSENT = { label: 'None', minSeverity: 0, maxSeverity: 0 };
const PRESENT = { minSeverity: 1, maxSeverity: MAX_SEVERITY };
const SEVERITY_GROUPS = [
  ABSENT,
  { label: 'Mild', minSeverity: 1, maxSeverity: 2 },
  { label: 'Moderate', minSeverity: 3, maxSeverity: 3 },
  { label: 'Strong', minSeverity: 4, maxSeverity: MAX_SEVERITY },
];

function createBar(label: string, { dayCount, meanScore }: MealScoreGroup): ChartBar {
  const caption = formatCount(dayCount, 'day');
  const valueLabel = meanScore === null ? '' : String(Math.round(meanScore));
  const text = meanScore === null ? 'No days with a meal' : `Score ${valueLabel} over ${caption}`;
  return {
    label,
    caption,
    valueLabel,
    value: meanScore,
    color: label === ABSENT.label ? 'follicular' : 'luteal',
    isFaded: dayCount < MIN_COMPARED_DAY_COUNT,
    tooltip: { title: label, text },
  };
}

function describeScores(present: MealScoreGroup, absent: MealScoreGroup, symptom: string): string {
  const presentDays = `${formatCount(present.dayCount, 'day')} with ${symptom}`;
  const hasFewDays = Math.min(present.dayCount, absent.dayCount) < MIN_COMPARED_DAY_COUNT;
  if (present.meanScore === null || absent.meanScore === null || hasFewDays) {
    return `You logged meals on ${presentDays} and ${absent.dayCount} without, too few to compare yet.`;
  }
  const [presentScore, absentScore] = [Math.round(present.meanScore), Math.round(absent.meanScore)];
  const presentText = `on days with ${symptom} (${presentScore})`;
  if (Math.abs(presentScore - absentScore) < MIN_SCORE_DIFFERENCE) {
    return `Your meals scored about the same ${presentText} as without (${absentScore}).`;
  }
  const direction = presentScore > absentScore ? 'higher' : 'lower';
  return `Your meals scored ${direction} ${presentText} than without (${absentScore}). A gap like this can be chance.`;
}

export function MealScoreCard(props: { days: DaySummary[]; symptomKey: string }): ReactNode {
  const { days, symptomKey } = props;
  const symptom = formatSymptomInSentence(symptomKey);
  const title = `Meal score and ${symptom}`;
  const present = averageMealScore(days, symptomKey, PRESENT);
  const absent = averageMealScore(days, symptomKey, ABSENT);
  const dayCount = present.dayCount + absent.dayCount;
  if (dayCount < MIN_COMPARED_DAY_COUNT) {
    const progress = `${dayCount} of ${MIN_COMPARED_DAY_COUNT} days so far`;
    return (
      <ChartCard
        title={title}
        finding="Log a meal on the days you check in, and this chart will appear."
        footnote={progress}
      >
        <ProgressBar label={progress} progress={dayCount / MIN_COMPARED_DAY_COUNT} />
      </ChartCard>
    );
  }

  const bars = SEVERITY_GROUPS.map((group) =>
    createBar(group.label, averageMealScore(days, symptomKey, group)),
  );
  return (
    <ChartCard
      title={title}
      subtitle="Average score, by the day's severity"
      finding={describeScores(present, absent, symptom)}
      footnote="Mild is a severity of 1 or 2, and Strong is 4 or 5."
    >
      <BarChart title={title} bars={bars} />
    </ChartCard>
  );
}
