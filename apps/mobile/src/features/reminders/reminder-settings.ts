import {
  DEFAULT_REMINDER_SETTINGS,
  reminderSettingsSchema,
  type ReminderSettings,
} from '@pcos/core';
import type { LocalValue } from '../../storage/local-values';

/** Kept per phone, like the permission that it needs. */
export const REMINDER_SETTINGS: LocalValue<ReminderSettings> = {
  key: 'reminderSettings',
  schema: reminderSettingsSchema,
  defaultValue: DEFAULT_REMINDER_SETTINGS,
};
