export { RemindersScreen } from './reminders-screen';
export { useReminders } from './use-reminders';
