import { REMINDER_MESSAGES, reminderKindSchema, type Reminder } from '@pcos/core';
import { Mutex } from 'es-toolkit';
import * as ExpoNotifications from 'expo-notifications';
import type { Notifications } from '../services/notifications';
import { getReminderDate, getReminderTime } from './reminder-trigger';

const CHANNEL_ID = 'reminders';
const { DAILY, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
const scheduleMutex = new Mutex();

// Android needs the channel before its permission prompt. On iOS this does nothing.
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  const { kind } = reminder;
  const date = getReminderDate(reminder);
  await ExpoNotifications.scheduleNotificationAsync({
    content: { title: 'Reminder', body: REMINDER_MESSAGES[kind], sound: true, data: { kind } },
    trigger: date
      ? { type: DATE, date, channelId: CHANNEL_ID }
      : { type: DAILY, ...getReminderTime(reminder), channelId: CHANNEL_ID },
  });
}

ExpoNotifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

export const notifications: Notifications = {
  hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,

  async requestPermission() {
    await createChannel();
    return (await ExpoNotifications.requestPermissionsAsync()).granted;
  },

  async scheduleReminders(reminders) {
    await scheduleMutex.acquire();
    try {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      for (const reminder of reminders) await scheduleReminder(reminder);
    } finally {
      scheduleMutex.release();
    }
  },

  subscribeToTaps(listener) {
    function reportTap(response: ExpoNotifications.NotificationResponse | null): void {
      const kind = reminderKindSchema.safeParse(response?.notification.request.content.data?.kind);
      ExpoNotifications.clearLastNotificationResponse();
      if (kind.success) listener(kind.data);
    }

    reportTap(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
