import type { Notifications } from '@pcos/mobile/src/services/notifications';
import { noop } from 'es-toolkit';

/** A page cannot schedule a notification, so the schedule is printed to the console. */
export const browserNotifications: Notifications = {
  hasPermission: () => Promise.resolve(true),
  requestPermission: () => Promise.resolve(true),
  scheduleReminders(reminders) {
    if (reminders.length > 0) console.table(reminders);
    return Promise.resolve();
  },
  subscribeToTaps: () => noop,
};
