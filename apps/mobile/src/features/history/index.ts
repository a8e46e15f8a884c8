export { DayEntries } from './day-entries';
