import {
  SHARED_PERIOD_COUNT,
  SHARED_SYMPTOM_DAY_COUNT,
  shareFieldSchema,
  type ShareField,
} from '@pcos/core';
import Activity from 'lucide-react-native/icons/activity';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Orbit from 'lucide-react-native/icons/orbit';
import type { IconSource } from '../../ui/icon';
import type { Tone } from '../../ui/tokens';

interface ShareFieldLabels {
  title: string;
  description: string;
  icon: IconSource;
  tone: Tone;
}

export const SHARE_FIELD_LABELS: Record<ShareField, ShareFieldLabels> = {
  periodDates: {
    title: 'Period dates',
    description: `Your last ${SHARED_PERIOD_COUNT} periods`,
    icon: Droplet,
    tone: 'menstrual',
  },
  nextPeriod: {
    title: 'Predicted next period',
    description: 'The estimate and its range',
    icon: CalendarClock,
    tone: 'meal',
  },
  phase: {
    title: 'Current phase',
    description: "Also shows when you're on your period",
    icon: Orbit,
    tone: 'primary',
  },
  symptoms: {
    title: 'Symptoms',
    description: `Names and severity from the last ${SHARED_SYMPTOM_DAY_COUNT} days`,
    icon: Activity,
    tone: 'luteal',
  },
};

export function describeShareFields(shareFields: readonly ShareField[]): string {
  const titles = shareFieldSchema.options
    .filter((field) => shareFields.includes(field))
    .map((field) => SHARE_FIELD_LABELS[field].title.toLowerCase());
  return titles.length === 0 ? 'Nothing shared yet' : `Sees ${titles.join(', ')}`;
}
