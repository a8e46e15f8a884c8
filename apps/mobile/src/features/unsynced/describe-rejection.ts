import {
  getWaterLimitMessage,
  logEntrySchema,
  mealSchema,
  periodSchema,
  type RejectionReason,
  type Settings,
  type WritableRecordType,
} from '@pcos/core';
import type { Href } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Formatter } from '../../format/formatter';
import type { Rejection } from '../../sync/rejections';
import type { IconSource } from '../../ui/icon';
import type { Tone } from '../../ui/tokens';
import { describeLogEntry, getLogTab, LOG_TABS } from '../logs';

interface RejectedEntry {
  title: string;
  details: string[];
  icon: IconSource;
  tone: Tone;
  /** An editor that opens the rejected values, where the record type has one. */
  editorHref?: Href;
}

const RECORD_NAMES: Partial<Record<WritableRecordType, string>> = {
  labResult: 'A lab result',
  healthSample: 'Imported health data',
  profile: 'Your profile',
  customFood: 'One of your foods',
  customSymptom: 'One of your symptoms',
  supplement: 'Your supplement list',
  pause: 'A pause in your cycle',
  pathPlan: 'Your Path',
  pathTask: 'A task in your Path',
  shoppingTick: 'Your shopping list',
};

export function describeReason(reason: RejectionReason, { volumeUnit }: Settings): string {
  switch (reason) {
    case 'future_date':
      return "It's dated in the future. Check your phone's date and time, then correct it.";
    case 'period_overlap':
      return 'It overlaps another period, perhaps one logged on another phone. Change its dates, or discard it.';
    case 'water_limit':
      return `${getWaterLimitMessage(volumeUnit)}, and this goes over. Another phone may have added some.`;
    case 'invalid_payload':
      return "Something in it can't be stored. Check what you typed, then save it again.";
  }
}

function listNames(payload: Rejection['payload']): string[] {
  return typeof payload?.name === 'string' ? [payload.name] : [];
}

export function describeRejectedEntry(
  { recordType, recordId, payload }: Rejection,
  settings: Settings,
  formatter: Formatter,
): RejectedEntry {
  const formatDate = (date: string): string => formatter.formatDate(date, 'shortWithYear');
  const entry = recordType === 'logEntry' && logEntrySchema.safeParse(payload).data;
  if (entry) {
    const tab = getLogTab(entry.type);
    const { title, detail } = describeLogEntry(entry, settings, formatter);
    const details = [formatDate(entry.localDate), formatter.formatTime(entry), detail];
    return { ...LOG_TABS[tab], title, details, editorHref: `/log?tab=${tab}&recordId=${recordId}` };
  }
  const period = recordType === 'period' && periodSchema.safeParse(payload).data;
  if (period) {
    const { startDate, endDate } = period;
    const dates =
      endDate === null
        ? `From ${formatDate(startDate)}`
        : `${formatDate(startDate)} to ${formatDate(endDate)}`;
    const editorHref = `/log?tab=period&recordId=${recordId}`;
    return { ...LOG_TABS.period, title: 'Period', details: [dates], editorHref };
  }
  const meal = recordType === 'meal' && mealSchema.safeParse(payload).data;
  if (meal) {
    return {
      title: meal.items.map((item) => item.name).join(', ') || 'Meal photo',
      details: [formatDate(meal.localDate), formatter.formatTime(meal)],
      icon: Utensils,
      tone: 'meal',
      editorHref: `/meal/${recordId}`,
    };
  }
  return {
    title: RECORD_NAMES[recordType] ?? 'A change you made',
    details: listNames(payload),
    icon: CircleAlert,
    tone: 'meal',
  };
}
