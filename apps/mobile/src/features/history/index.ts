export { DayEntries } from './day-entries';
export { HistoryScreen } from './history-screen';
