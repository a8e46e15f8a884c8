export * from './plan-reminders';
