import {
  hasWideWindow,
  type CycleStatus,
  type LengthRange,
  type PeriodPrediction,
} from '@pcos/core';
import type { Formatter } from '../../format/formatter';
import { PAUSE_NAMES } from './cycle-labels';

const PREGNANCY_TEST_ADVICE = 'If pregnancy is possible, take a test.';

export interface CycleSummary {
  headline: string;
  details: string[];
}

function formatLengthRange({ minDays, maxDays }: LengthRange): string {
  return minDays === maxDays ? `about ${minDays} days` : `${minDays} to ${maxDays} days`;
}

function describeCountdown(dayCount: number): string {
  if (dayCount === 0) return "That's today";
  return dayCount === 1 ? "That's tomorrow" : `In ${dayCount} days`;
}

/** A countdown inside a wide window would claim more certainty than the prediction has. */
function describeWindow(
  prediction: PeriodPrediction,
  daysUntilStart: number,
  { formatDate }: Formatter,
): string {
  const startText = formatDate(prediction.windowStartDate, 'short');
  const endText = formatDate(prediction.windowEndDate, 'short');
  return hasWideWindow(prediction)
    ? `A rough guide · likely ${startText} to ${endText}`
    : `${describeCountdown(daysUntilStart)} · most likely ${startText} to ${endText}`;
}

export function describeCycleStatus(status: CycleStatus, formatter: Formatter): CycleSummary {
  switch (status.kind) {
    case 'no_data':
      return {
        headline: 'No period logged yet',
        details: ['Add your last period, or your next when it comes, to see a prediction.'],
      };
    case 'paused':
      return {
        headline: 'Predictions are paused',
        details: [
          `${PAUSE_NAMES[status.pause.reason]} since ${formatter.formatDate(status.pause.startDate, 'shortWithYear')}`,
        ],
      };
    case 'awaiting_period':
      return {
        headline: 'Waiting for your next period',
        details: ['Your pause has ended. Log your next period to start predictions again.'],
      };
    case 'expected':
      return {
        headline: `Next period around ${formatter.formatDate(status.prediction.startDate, 'long')}`,
        details: [describeWindow(status.prediction, status.daysUntilStart, formatter)],
      };
    case 'due':
      return {
        headline: 'Your period could start any day',
        details: [
          `The likely range runs until ${formatter.formatDate(status.prediction.windowEndDate, 'long')}`,
        ],
      };
    case 'longer_than_usual':
      return {
        headline: 'A longer cycle than your usual',
        details: [`Yours have run ${formatLengthRange(status.ownRange)}.`, PREGNANCY_TEST_ADVICE],
      };
    case 'own_range':
      return {
        headline: `Your cycles run ${formatLengthRange(status.ownRange)}`,
        details: ['A single date would only be a guess. Log your next period when it comes.'],
      };
    case 'insufficient_history':
      return {
        headline: 'Still learning your cycle',
        details: ['Add earlier periods for a prediction of your own.', PREGNANCY_TEST_ADVICE],
      };
  }
}
