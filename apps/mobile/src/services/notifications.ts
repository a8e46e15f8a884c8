import type { Reminder, ReminderKind } from '@pcos/core';

export interface Notifications {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Replaces everything that is scheduled. Calls take effect in order. */
  scheduleReminders: (reminders: Reminder[]) => Promise<void>;
  /** Also reports the tap that launched the app, once. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: (kind: ReminderKind) => void) => () => void;
}
