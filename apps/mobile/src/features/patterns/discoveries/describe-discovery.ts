import {
  getShareDifference,
  getSymptomName,
  type Association,
  type Contrast,
  type Discovery,
  type Factor,
  type SymptomRate,
} from '@pcos/core';
import { formatCount } from '../../../format/format-count';
import { PHASES } from '../../cycle';
import { describeAverage, METRIC_LABELS, MINUTES_PER_HOUR } from '../metric-labels';
import {
  formatDateRange,
  formatRate,
  formatSymptomInSentence,
  PHASE_PHRASES,
  type UnitFormatter,
} from '../pattern-text';

export interface LabelledRate extends SymptomRate {
  label: string;
}

export interface DiscoveryText {
  title: string;
  /** The counts behind the title. Empty for an average. */
  rates: LabelledRate[];
  note: string;
}

function describeThreshold(factor: Factor & { kind: 'metric' }, formatter: UnitFormatter): string {
  const { metric, threshold } = factor;
  const { name, formatValue } = METRIC_LABELS[metric];
  const valueText = formatValue(threshold, formatter);
  switch (metric) {
    case 'sleepMinutes':
      return `${formatter.formatNumber(threshold / MINUTES_PER_HOUR, 1)} or more hours of sleep`;
    case 'steps':
      return `${valueText} or more steps`;
    case 'mealScore':
      return `an average meal score of ${valueText} or more`;
    case 'fibreG':
    case 'addedSugarG':
      return `${valueText} or more of ${name.toLowerCase()} per meal`;
    default:
      return `${valueText} or more of ${name.toLowerCase()}`;
  }
}

function describeCondition({ factor, lagDays }: Association, formatter: UnitFormatter): string {
  if (factor.kind === 'phase') return PHASE_PHRASES[factor.phase];
  const subject = factor.kind === 'supplement' ? factor.name : describeThreshold(factor, formatter);
  // Sleep belongs to the day of waking, which already follows it.
  if (factor.kind === 'metric' && factor.metric === 'sleepMinutes') {
    return lagDays === 0 ? `after ${subject}` : `on the second day after ${subject}`;
  }
  return lagDays === 0 ? `on days with ${subject}` : `the day after ${subject}`;
}

function getGroupLabels(factor: Factor, formatter: UnitFormatter): [string, string] {
  switch (factor.kind) {
    case 'phase':
      return [PHASES[factor.phase].name, 'Other phases'];
    case 'supplement':
      return [`With ${factor.name}`, 'Without it'];
    case 'metric': {
      const valueText = METRIC_LABELS[factor.metric].formatValue(factor.threshold, formatter);
      return [`${valueText} or more`, `Under ${valueText}`];
    }
  }
}

export function labelContrast(
  contrast: Contrast,
  factor: Factor,
  formatter: UnitFormatter,
): LabelledRate[] {
  const [withLabel, withoutLabel] = getGroupLabels(factor, formatter);
  return [
    { label: withLabel, ...contrast.withFactor },
    { label: withoutLabel, ...contrast.withoutFactor },
  ];
}

function describeAssociation(association: Association, formatter: UnitFormatter): DiscoveryText {
  const { factor, symptomKey } = association;
  const frequency = getShareDifference(association) > 0 ? 'more often' : 'less often';
  const condition = describeCondition(association, formatter);
  const advice = factor.kind === 'supplement' ? ' Ask your doctor before changing a medicine.' : '';
  return {
    title: `You logged ${formatSymptomInSentence(symptomKey)} ${frequency} ${condition}`,
    rates: labelContrast(association, factor, formatter),
    note: `A pattern in your logs, not proof of a cause.${advice}`,
  };
}

export function describeDiscovery(discovery: Discovery, formatter: UnitFormatter): DiscoveryText {
  const dates = formatDateRange(discovery, formatter);
  switch (discovery.kind) {
    case 'association':
      return describeAssociation(discovery, formatter);
    case 'top_symptom': {
      const { symptomKey, rate, runnersUp } = discovery;
      const isTied = runnersUp[0]?.symptomDayCount === rate.symptomDayCount;
      const rank = isTied ? 'among your most logged symptoms' : 'your most logged symptom';
      return {
        title: `${getSymptomName(symptomKey)} was ${rank}`,
        rates: [{ label: getSymptomName(symptomKey), ...rate }],
        note: `Check-ins, ${dates}`,
      };
    }
    case 'symptom_free_days': {
      const { observedDayCount, symptomDayCount } = discovery.rate;
      const rate = { observedDayCount, symptomDayCount: observedDayCount - symptomDayCount };
      return {
        title: `You had no symptoms on ${formatRate(rate)}`,
        rates: [{ label: 'No symptoms', ...rate }],
        note: `Check-ins, ${dates}`,
      };
    }
    case 'average':
      return {
        title: describeAverage(discovery.metric, discovery.mean, formatter),
        rates: [],
        note: `${formatCount(discovery.dayCount, 'logged day')}, ${dates}`,
      };
  }
}
