import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../services/services';

const MONDAY = 2;

export function getDeviceLocale(): DeviceLocale {
  const [{ languageCode, regionCode, measurementSystem }] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  // Built from its parts, because the system's tag can carry extensions that select a calendar.
  const languageTag = [languageCode ?? 'en', regionCode].filter(Boolean).join('-');
  return {
    languageTag,
    // expo-localization numbers Sunday as 1.
    firstWeekday: (firstWeekday ?? MONDAY) - 1,
    uses24HourClock: uses24hourClock ?? true,
    usesUsUnits: measurementSystem === 'us',
  };
}
