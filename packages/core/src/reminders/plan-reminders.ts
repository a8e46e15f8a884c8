import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { CycleStatus } from '../cycle';
import { timeOfDaySchema, type Supplement } from '../logs/supplement';
import { addDays, type CalendarDate } from '../time/calendar-date';
import { getMinuteOfDay, type EntryTime } from '../time/entry-time';

const MINUTES_PER_HOUR = 60;
const CYCLE_REMINDER_MINUTE_OF_DAY = 9 * MINUTES_PER_HOUR;

const minuteOfDaySchema = z
  .int()
  .min(0)
  .lt(24 * MINUTES_PER_HOUR);

export const reminderKindSchema = z.enum(['supplements', 'check_in', 'cycle']);
export type ReminderKind = z.infer<typeof reminderKindSchema>;

export const reminderSettingsSchema = z.object({
  enabledKinds: z.array(reminderKindSchema),
  checkInMinuteOfDay: minuteOfDaySchema,
  supplementMinutesOfDay: z.record(timeOfDaySchema, minuteOfDaySchema),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  enabledKinds: [],
  checkInMinuteOfDay: 20 * MINUTES_PER_HOUR,
  supplementMinutesOfDay: {
    morning: 8 * MINUTES_PER_HOUR,
    midday: 13 * MINUTES_PER_HOUR,
    evening: 19 * MINUTES_PER_HOUR,
    bedtime: 22 * MINUTES_PER_HOUR,
  },
};

/** A lock screen shows these to anyone, so they name no medicine, symptom or cycle. */
export const REMINDER_MESSAGES: Record<ReminderKind, string> = {
  supplements: "There's something on today's list.",
  check_in: 'Got a moment to check in?',
  cycle: "There's an update for you.",
};

export interface Reminder {
  kind: ReminderKind;
  /** In the phone's time zone. */
  minuteOfDay: number;
  /** `null` repeats every day. */
  date: CalendarDate | null;
}

interface ReminderInput {
  settings: ReminderSettings;
  supplements: readonly Supplement[];
  cycleStatus: CycleStatus;
  now: EntryTime;
}

/** Returns `null` without a predicted window, and once the morning before it has passed. */
export function getCycleReminderDate(
  cycleStatus: CycleStatus,
  now: EntryTime,
): CalendarDate | null {
  if (cycleStatus.kind !== 'expected') return null;
  const date = addDays(cycleStatus.prediction.windowStartDate, -1);
  if (date !== now.localDate) return date > now.localDate ? date : null;
  return CYCLE_REMINDER_MINUTE_OF_DAY > getMinuteOfDay(now) ? date : null;
}

/** Returns every reminder that should be scheduled now: at most six. */
export function planReminders({
  settings,
  supplements,
  cycleStatus,
  now,
}: ReminderInput): Reminder[] {
  const { enabledKinds, checkInMinuteOfDay, supplementMinutesOfDay } = settings;
  const timesOfDay = supplements.flatMap((supplement) => supplement.timesOfDay);
  const supplementMinutes = uniq(timesOfDay.map((timeOfDay) => supplementMinutesOfDay[timeOfDay]));
  const reminders = supplementMinutes.map((minuteOfDay): Reminder => ({
    kind: 'supplements',
    minuteOfDay,
    date: null,
  }));
  reminders.push({ kind: 'check_in', minuteOfDay: checkInMinuteOfDay, date: null });
  const cycleDate = getCycleReminderDate(cycleStatus, now);
  if (cycleDate !== null) {
    reminders.push({ kind: 'cycle', minuteOfDay: CYCLE_REMINDER_MINUTE_OF_DAY, date: cycleDate });
  }
  return reminders.filter((reminder) => enabledKinds.includes(reminder.kind));
}
