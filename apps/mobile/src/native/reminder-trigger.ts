import type { Reminder } from '@pcos/core';

const MINUTES_PER_HOUR = 60;

export function getReminderTime({ minuteOfDay }: Reminder): { hour: number; minute: number } {
  return {
    hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minute: minuteOfDay % MINUTES_PER_HOUR,
  };
}

/** Returns when a reminder on one date is due in the phone's time zone; `null` for a daily one. */
export function getReminderDate(reminder: Reminder): Date | null {
  if (reminder.date === null) return null;
  const { hour, minute } = getReminderTime(reminder);
  const date = new Date(`${reminder.date}T12:00:00`);
  date.setHours(hour, minute);
  return date;
}
